import { getFieldErrors } from '@hoistbook/domain';

import { ConflictError, NotFoundError, ValidationError } from './errors.js';

/** Returns `input` as parsed by `schema`, or throws a ValidationError. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(getFieldErrors(result.error));
  }
  return result.data;
}

/** Returns `record`, or throws a NotFoundError when it is undefined. */
export function requireRecord(record, recordType, id) {
  if (!record) {
    throw new NotFoundError(recordType, id);
  }
  return record;
}

/** Throws when the displayed `expectedAmount` is no longer `record[fieldName]`. `record` is `order` or its child. */
export function assertAmountUnchanged(record, fieldName, expectedAmount, order = record) {
  if (expectedAmount !== undefined && expectedAmount !== record[fieldName]) {
    const message = `${fieldName} of record ${record.id} is ${record[fieldName]}, expected ${expectedAmount}`;
    throw new ConflictError('total_changed', message, { record: order });
  }
}
