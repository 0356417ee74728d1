import { localDateSchema } from '@hoistbook/domain';
import * as z from 'zod';

/** Builds the query schema of a route that takes `startDate`, `endDate` and `otherFields`. */
export function createPeriodSchema(otherFields, dateSchema = localDateSchema) {
  return z
    .object({ startDate: dateSchema, endDate: dateSchema, ...otherFields })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      error: 'endDate is before startDate',
    });
}
