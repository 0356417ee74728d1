import * as z from 'zod';

import { ORDER_STATUSES } from '../enums.js';
import { INPUT_LIMITS } from '../inputLimits.js';
import {
  amountSchema,
  createDecimalSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  queuedWriteSchema,
  reasonSchema,
  taxRateSchema,
  timestampSchema,
} from './fields.js';
import { mileageConfirmationFields, mileageSchema } from './vehicleSchemas.js';

export const orderFields = {
  complaint: createTextSchema({
    maxLength: INPUT_LIMITS.longTextLength,
    requiredMessage: 'Say what the vehicle is in for.',
  }),
  intakeMileage: makeOptional(mileageSchema),
  assignedTo: makeOptional(idSchema),
  promisedAt: makeOptional(timestampSchema),
};

export const createOrderSchema = queuedCreateSchema.extend({
  ...orderFields,
  ...mileageConfirmationFields,
  customerId: idSchema,
  vehicleId: idSchema,
});

export const updateOrderSchema = queuedEditSchema.extend({ ...orderFields, ...mileageConfirmationFields }).partial();

export const changeStatusSchema = queuedWriteSchema.extend({
  fromStatus: z.enum(ORDER_STATUSES),
  status: z.enum(ORDER_STATUSES),
  overrideReason: makeOptional(reasonSchema),
  // Set on a step that is queued together with an approval, so that it fails when the approval does.
  requiresApproval: z.boolean().optional(),
});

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
};

/** Lines are sorted by `createdAt`, so a restored line sends its original one. */
export const createLineSchema = queuedCreateSchema.extend({ ...lineFields, createdAt: timestampSchema.optional() });

export const updateLineSchema = queuedEditSchema.extend(lineFields).partial();

export const noteFields = {
  text: createTextSchema({ maxLength: INPUT_LIMITS.longTextLength, requiredMessage: 'Write the note.' }),
};

export const createNoteSchema = queuedCreateSchema.extend({ ...noteFields, orderId: idSchema });

export const updateNoteSchema = queuedEditSchema.extend(noteFields).partial();
