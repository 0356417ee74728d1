import { defineTable } from '../database/defineTable.js';

const jobTemplates = defineTable('job_templates', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    name: 'text',
    lines: 'json',
    useCount: 'integer',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
    syncVersion: 'integer',
  },
});

export const { insertRow: insertJobTemplate, updateRow: updateJobTemplate } = jobTemplates;

export function findJobTemplate(db, { companyId, templateId }) {
  return db.queryRow(
    `SELECT ${jobTemplates.selectList} FROM job_templates
     WHERE company_id = $1 AND id = $2`,
    [companyId, templateId],
  );
}

/** Lists by name. `cursor` is the `[name, id]` of the previous page's last row. */
export function listJobTemplates(db, { companyId, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${jobTemplates.selectList} FROM job_templates
     WHERE company_id = $1 AND (name, id) > ($2, $3)
     ORDER BY name, id LIMIT $4`,
    [companyId, ...(cursor ?? ['', null]), rowCount],
  );
}

export function listChangedJobTemplates(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${jobTemplates.selectList} FROM job_templates
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
}

export async function incrementUseCount(db, { companyId, templateId, syncVersion }) {
  await db.execute(
    `UPDATE job_templates SET use_count = use_count + 1, sync_version = $3
     WHERE company_id = $1 AND id = $2`,
    [companyId, templateId, syncVersion],
  );
}

export async function deleteJobTemplate(db, { companyId, templateId }) {
  await db.execute('DELETE FROM job_templates WHERE company_id = $1 AND id = $2', [companyId, templateId]);
}
