import * as z from 'zod';

import { APPROVAL_METHODS } from '../enums.js';
import { INPUT_LIMITS } from '../inputLimits.js';
import { MAX_DOCUMENT_PHOTO_COUNT } from '../media.js';
import {
  amountSchema,
  createTextSchema,
  expectedAmountSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  queuedWriteSchema,
  taxRateSchema,
  timestampSchema,
} from './fields.js';
import { lineFields } from './lineSchemas.js';
import { mediaFields } from './mediaSchemas.js';

/** A signature is SVG path data, of M and L commands, in a box of `width` by `height`. */
export const SIGNATURE_FORMAT = { width: 300, height: 100, maxLength: 12_000 };

const SIGNATURE_MESSAGE = 'This signature can’t be saved. Clear it and sign again.';
const signatureSchema = z
  .string(SIGNATURE_MESSAGE)
  .max(SIGNATURE_FORMAT.maxLength, { error: SIGNATURE_MESSAGE, abort: true })
  .regex(/^(?=M)([ML] ?\d{1,3}(\.\d{1,2})?[ ,]\d{1,3}(\.\d{1,2})? ?)+$/, SIGNATURE_MESSAGE);

const lineIdsSchema = z
  .array(idSchema)
  .max(INPUT_LIMITS.linesPerOrder)
  .transform((lineIds) => [...new Set(lineIds)]);

/** What the customer saw of a draft's line. It is compared and never stored. */
export const expectedLineSchema = z
  .object(lineFields)
  .pick({ kind: true, description: true, qty: true, unitPrice: true, partCondition: true })
  .extend({ id: idSchema, taxRate: taxRateSchema });

/** A photo that the draft showed to the customer, and whose upload had not finished. */
const queuedPhotoSchema = z.object({ id: idSchema, caption: mediaFields.caption });

/** `validUntil` is edited on a draft, and `approvedAt` on an accepted quote. */
export const quoteFields = { validUntil: localDateSchema.optional(), approvedAt: timestampSchema.optional() };

export const createQuoteSchema = queuedCreateSchema.extend({ validUntil: quoteFields.validUntil, orderId: idSchema });

export const sendQuoteSchema = z.object({ expectedTotal: expectedAmountSchema });

export const approvalSchema = z.object({
  approvedByName: createTextSchema({ requiredMessage: 'Enter who approved it.' }),
  approvalMethod: z.enum(APPROVAL_METHODS, 'Choose how it was approved.'),
  approvalContact: makeOptional(createTextSchema({ maxLength: 254 })),
  signaturePath: makeOptional(signatureSchema),
  approvedAt: quoteFields.approvedAt,
  declinedLineIds: lineIdsSchema,
});

/** Has a draft's new `validUntil`, the customer's answer in `status`, or only the corrected `approvedAt` of an approval. */
export const updateQuoteSchema = queuedEditSchema
  .extend({
    ...quoteFields,
    ...approvalSchema.shape,
    status: z.enum(['accepted', 'rejected'], 'Choose accepted or rejected.').optional(),
    approvedByName: makeOptional(approvalSchema.shape.approvedByName),
    approvalMethod: makeOptional(approvalSchema.shape.approvalMethod),
    declinedLineIds: lineIdsSchema.default([]),
    expectedTotal: expectedAmountSchema,
    expectedLines: z.array(expectedLineSchema).max(INPUT_LIMITS.linesPerOrder).optional(),
    queuedPhotos: z.array(queuedPhotoSchema).max(MAX_DOCUMENT_PHOTO_COUNT).optional(),
  })
  .refine(({ validUntil, status, approvedAt }) => Boolean(validUntil) !== Boolean(status ?? approvedAt), {
    path: ['status'],
    error: 'Give either an answer or a validity date.',
  })
  .refine(({ status, declinedLineIds }) => status === 'accepted' || declinedLineIds.length === 0, {
    path: ['declinedLineIds'],
    error: 'Lines can only be declined on an accepted quote.',
  });

export const dismissDeclinedLinesSchema = queuedWriteSchema.extend({
  quoteId: idSchema,
  lineIds: lineIdsSchema,
  isDismissed: z.boolean('Choose yes or no.'),
});

export const diagnosisFeeSchema = z.object({ unitPrice: amountSchema });
