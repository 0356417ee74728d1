import { buildNewRecord, getOrderWriteTime } from '@hoistbook/domain';

import { addOrderItem, defineOrderChildOperations, defineOrderOperation } from './orderChildOperations';

const operations = defineOrderChildOperations({
  recordType: 'note',
  arrayName: 'notes',
  getUrl: () => '/notes',
});

function addNote(order, payload, { updatedAt, userId }) {
  const note = buildNewRecord('note', { ...payload, authorId: userId }, getOrderWriteTime(order, updatedAt));
  return addOrderItem(order, 'notes', note);
}

export const noteOperations = {
  createNote: defineOrderOperation({
    kind: 'create',
    recordType: 'note',
    buildRequest: operations.create.buildRequest,
    changeOrder: addNote,
  }),
  updateNote: operations.update,
  deleteNote: operations.delete,
};
