import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import {
  amountSchema,
  createDecimalSchema,
  createTextSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  shortTextSchema,
  taxRateSchema,
  timestampSchema,
} from './fields.js';

export const lineFields = {
  kind: z.enum(['part', 'labor'], 'Choose part or labor.'),
  description: createTextSchema({ maxLength: INPUT_LIMITS.descriptionLength, requiredMessage: 'Enter a description.' }),
  qty: createDecimalSchema({
    min: '0.001',
    max: INPUT_LIMITS.qty,
    decimalCount: 3,
    messages: {
      invalid: 'Enter a number, like 1.5.',
      decimals: 'Use at most three decimals.',
      min: 'Enter more than 0.',
    },
  }),
  unitPrice: amountSchema,
  listUnitPrice: makeOptional(amountSchema),
  taxRate: taxRateSchema.optional(),
  jobName: makeOptional(shortTextSchema),
  partNumber: makeOptional(shortTextSchema),
  partCondition: makeOptional(z.enum(['new', 'used', 'rebuilt'], 'Choose new, used or rebuilt.')),
  unitCost: makeOptional(amountSchema),
};

/** Lines are sorted by `createdAt`, so a restored line sends its original one. */
export const createLineSchema = queuedCreateSchema.extend({ ...lineFields, createdAt: timestampSchema.optional() });

export const updateLineSchema = queuedEditSchema.extend(lineFields).partial();

export const discountSchema = z.object({
  discountRate: createDecimalSchema({
    min: 0,
    max: 1,
    decimalCount: 4,
    messages: {
      invalid: 'Enter a percent, like 10.',
      decimals: 'Use at most two decimals.',
      max: 'Enter 100% or less.',
    },
  }),
});
