import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({ recordType: 'note', arrayName: 'notes', getUrl: () => '/notes' });

export const noteOperations = {
  createNote: operations.create,
  updateNote: operations.update,
  deleteNote: operations.delete,
};
