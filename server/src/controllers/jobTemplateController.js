import { randomUUID } from 'node:crypto';

import { buildNewRecord, buildTemplateLine, hasPermission } from '@hoistbook/domain';

import * as jobTemplateModel from '../models/jobTemplateModel.js';
import * as syncModel from '../models/syncModel.js';
import { requireRecord } from '../utils/assertions.js';
import { buildPage } from '../utils/pagination.js';
import { assertDeletionIsCurrent, editRecord } from './conflicts.js';

function completeLines(company, template) {
  return { ...template, lines: template.lines.map((line) => buildTemplateLine(company, line)) };
}

export async function findVisibleJobTemplate({ db, companyId, role }, templateId) {
  return hasPermission(role, 'manageOrders')
    ? jobTemplateModel.findJobTemplate(db, { companyId, templateId })
    : undefined;
}

export async function getJobTemplate(context) {
  return requireRecord(await findVisibleJobTemplate(context, context.params.id), 'jobTemplate', context.params.id);
}

export async function listJobTemplates({ db, companyId, query: { cursor, pageSize } }) {
  const templates = await jobTemplateModel.listJobTemplates(db, { companyId, cursor, rowCount: pageSize + 1 });
  return buildPage(templates, pageSize, ({ name, id }) => [name, id]);
}

export async function createJobTemplate({ db, companyId, company, body, writtenAt, syncVersion }) {
  const template = buildNewRecord('jobTemplate', { id: randomUUID(), ...body }, writtenAt);
  await jobTemplateModel.insertJobTemplate(db, completeLines(company, { ...template, companyId, syncVersion }));
  return template.id;
}

export async function updateJobTemplate(context) {
  const { db, company, syncVersion } = context;
  const template = await getJobTemplate(context);
  return editRecord(context, { recordType: 'jobTemplate', record: template }, (changes) =>
    jobTemplateModel.updateJobTemplate(db, completeLines(company, { ...template, ...changes, syncVersion })),
  );
}

export async function deleteJobTemplate(context) {
  const { db, companyId, params, syncVersion } = context;
  assertDeletionIsCurrent(context, { recordType: 'jobTemplate', record: await getJobTemplate(context) });
  await jobTemplateModel.deleteJobTemplate(db, { companyId, templateId: params.id });
  await syncModel.insertTombstones(db, { companyId, recordType: 'jobTemplate', recordIds: [params.id], syncVersion });
}

/** A missing template is no error, because another phone can delete it while this write waits. */
export async function countJobTemplateUse({ db, companyId, params, syncVersion }) {
  await jobTemplateModel.incrementUseCount(db, { companyId, templateId: params.id, syncVersion });
  return params.id;
}
