import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({ tableName: 'lostEdits', url: '/lost-edits' });

export const lostEditOperations = {
  dismissLostEdit: { ...operations.delete, kind: 'action' },
};
