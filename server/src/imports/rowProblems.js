// A problem is `{ code, message }`. The app shows the message, so it is in the user's words.

import { IMPORT_FIELD_LABELS } from '@hoistbook/domain';

const MAX_QUOTED_LENGTH = 60;

const EXCLUSION_MESSAGES = {
  no_name: 'It has no customer name.',
  not_a_record: 'It looks like a heading, total, date or footnote, not a customer.',
  extra_cells: 'It has more cells than the header, so its values may be in the wrong columns.',
  unknown_customer: 'It has no name, and no customer has its Customer ID. Import the customers first.',
  ambiguous_customer: 'Several customers could be this one. Add a phone number to say which.',
};

function quoteValue(value) {
  const text = String(value);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text}”`;
}

export function reportProblem(row, code, message) {
  row.problems.push({ code, message });
}

/** Reports a `value` that is not imported, although the rest of `row` is. */
export function reportOmittedValue(row, { code, fieldName, value, reason }) {
  const label = IMPORT_FIELD_LABELS[fieldName];
  const subject = typeof value === 'boolean' ? label : `${label} ${quoteValue(value)}`;
  reportProblem(row, code, `${subject} is left out. ${reason}`);
}

/** Leaves all of `row` out. `code` is a key of EXCLUSION_MESSAGES. */
export function excludeRow(row, code) {
  row.isLeftOut = true;
  reportProblem(row, code, EXCLUSION_MESSAGES[code]);
}
