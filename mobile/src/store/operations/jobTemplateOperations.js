import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({
  recordType: 'jobTemplate',
  tableName: 'jobTemplates',
  url: '/job-templates',
});

export const jobTemplateOperations = {
  createJobTemplate: operations.create,
  updateJobTemplate: operations.update,
  deleteJobTemplate: operations.delete,
  countJobTemplateUse: {
    kind: 'action',
    tableName: 'jobTemplates',
    getRecordId: ({ id }) => id,
    buildRequest: ({ id }) => ({ method: 'POST', url: `/job-templates/${id}/uses` }),
    applyWrite(editor, { id, useCount }) {
      const template = editor.getRecord('jobTemplates', id);
      if (template) {
        editor.putRecord('jobTemplates', { ...template, useCount: Math.max(template.useCount, useCount) });
      }
    },
  },
};

/** The payload's `useCount` is the one after this use, so that the phone counts it only once. */
export function buildTemplateUseWrite({ id, useCount }) {
  return { type: 'countJobTemplateUse', payload: { id, useCount: useCount + 1 } };
}
