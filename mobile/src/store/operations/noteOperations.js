import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({
  arrayName: 'notes',
  getUrl: () => '/notes',
  getDefaults: ({ userId }) => ({ authorId: userId }),
});

export const noteOperations = {
  createNote: operations.create,
  updateNote: operations.update,
  deleteNote: operations.delete,
};
