import { INPUT_LIMITS } from '../inputLimits.js';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  shortTextSchema,
  timestampSchema,
} from './fields.js';
import { mileageConfirmationFields, mileageSchema } from './vehicleSchemas.js';

export const orderFields = {
  customerId: idSchema,
  complaint: createTextSchema({
    maxLength: INPUT_LIMITS.longTextLength,
    requiredMessage: 'Say what the vehicle is in for.',
  }),
  intakeMileage: makeOptional(mileageSchema),
  assignedTo: makeOptional(idSchema),
  promisedAt: makeOptional(timestampSchema),
  bookedFor: makeOptional(timestampSchema),
  arrivedAt: makeOptional(timestampSchema),
  holdReason: makeOptional(shortTextSchema),
  holdUntil: makeOptional(localDateSchema),
  purchaseOrderNumber: makeOptional(shortTextSchema),
  exitMileage: makeOptional(mileageSchema),
};

export const createOrderSchema = queuedCreateSchema.extend({
  ...orderFields,
  ...mileageConfirmationFields,
  vehicleId: idSchema,
});

export const updateOrderSchema = queuedEditSchema.extend({ ...orderFields, ...mileageConfirmationFields }).partial();
