import * as z from 'zod';

import { APPROVAL_METHODS } from '../enums.js';
import { INPUT_LIMITS } from '../inputLimits.js';
import {
  createTextSchema,
  expectedAmountSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
} from './fields.js';

export const quoteFields = { validUntil: localDateSchema.optional() };

export const createQuoteSchema = queuedCreateSchema.extend({ ...quoteFields, orderId: idSchema });

export const sendQuoteSchema = z.object({ expectedTotal: expectedAmountSchema });

export const approvalSchema = z.object({
  approvedByName: createTextSchema({ requiredMessage: 'Enter who approved it.' }),
  approvalMethod: z.enum(APPROVAL_METHODS, 'Choose how it was approved.'),
  declinedLineIds: z
    .array(idSchema)
    .max(INPUT_LIMITS.linesPerOrder)
    .transform((lineIds) => [...new Set(lineIds)]),
});

/** Has either a draft's new `validUntil`, or the customer's answer in `status`. */
export const updateQuoteSchema = queuedEditSchema
  .extend({
    ...quoteFields,
    status: z.enum(['accepted', 'rejected'], 'Choose accepted or rejected.').optional(),
    approvedByName: makeOptional(approvalSchema.shape.approvedByName),
    approvalMethod: makeOptional(approvalSchema.shape.approvalMethod),
    declinedLineIds: approvalSchema.shape.declinedLineIds.default([]),
    expectedTotal: expectedAmountSchema,
  })
  .refine(({ validUntil, status }) => Boolean(validUntil) !== Boolean(status), {
    path: ['status'],
    error: 'Give either an answer or a validity date.',
  })
  .refine(({ status, declinedLineIds }) => status === 'accepted' || declinedLineIds.length === 0, {
    path: ['declinedLineIds'],
    error: 'Lines can only be declined on an accepted quote.',
  });
