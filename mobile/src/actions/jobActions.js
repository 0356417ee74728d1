import { buildJobLines, buildTemplateLine, listChangedFieldNames, pickFields } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { buildTemplateUseWrite } from '../store/operations/jobTemplateOperations';
import { selectCompany } from '../store/sessionSelectors';
import { queueEdit, queueWrite } from '../sync/queueWrites';
import { addLines } from './lineActions';

/** Adds the lines of the saved job `template` to `order`, as a job. */
export function addSavedJob(pricing, order, template) {
  return addLines(order.id, buildJobLines(pricing, template, order.lines), [buildTemplateUseWrite(template)]);
}

/** Creates a saved job, or with `template` replaces that one's values. `lines` can be an order's. */
export function saveJobTemplate({ name, lines }, template) {
  return async (dispatch, getState) => {
    const company = selectCompany(getState());
    const values = { name, lines: lines.map((line) => buildTemplateLine(company, line)) };
    if (!template) {
      await dispatch(queueWrite('createJobTemplate', { id: randomUUID(), ...values }));
      return;
    }
    const data = pickFields(values, listChangedFieldNames('jobTemplate', template, values));
    await dispatch(queueEdit('updateJobTemplate', { ids: { id: template.id }, record: template, data }));
  };
}
