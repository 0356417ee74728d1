import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { APPROVAL_METHODS } from '../quotes.js';
import {
  expectedAmountSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  queuedCreateSchema,
  queuedWriteSchema,
  shortTextSchema,
} from './fields.js';

export const createQuoteSchema = queuedCreateSchema.extend({
  orderId: idSchema,
  validUntil: localDateSchema.optional(),
});

export const sendQuoteSchema = z.object({ expectedTotal: expectedAmountSchema });

export const answerQuoteSchema = queuedWriteSchema.extend({
  status: z.enum(['accepted', 'rejected']),
  approvedByName: makeOptional(shortTextSchema),
  approvalMethod: makeOptional(z.enum(APPROVAL_METHODS, 'Choose how it was approved.')),
  declinedLineIds: z.array(idSchema).max(INPUT_LIMITS.linesPerOrder).default([]),
});
