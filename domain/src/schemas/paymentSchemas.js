import * as z from 'zod';

import { PAYMENT_METHODS } from '../enums.js';
import { INPUT_LIMITS } from '../inputLimits.js';
import {
  amountSchema,
  createAmountSchema,
  expectedAmountSchema,
  idSchema,
  makeOptional,
  queuedCreateSchema,
  queuedWriteSchema,
  reasonSchema,
  shortTextSchema,
  timestampSchema,
} from './fields.js';
import { orderFields } from './orderSchemas.js';

const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'Choose a payment method.');
const positiveAmountSchema = createAmountSchema({ min: '0.01', messages: { min: 'Enter an amount above 0.' } });
const paymentDetailFields = { reference: makeOptional(shortTextSchema), paidAt: makeOptional(timestampSchema) };

export const issueReceiptSchema = z.object({
  id: idSchema.optional(),
  orderId: idSchema,
  paymentMethod: paymentMethodSchema,
  amountPaid: amountSchema,
  paymentId: idSchema.optional(),
  expectedTotal: expectedAmountSchema,
  expectedBalanceDue: expectedAmountSchema,
});

/** What the customer hands over when a receipt is issued, which can be nothing, and the order's handover fields. */
export const receiptTenderSchema = z.object({
  paymentMethod: paymentMethodSchema,
  amount: amountSchema,
  exitMileage: orderFields.exitMileage,
  purchaseOrderNumber: orderFields.purchaseOrderNumber,
});

/** The unsigned `amount` of a payment or refund. */
export const paymentTenderSchema = z.object({
  ...paymentDetailFields,
  paymentMethod: paymentMethodSchema,
  amount: positiveAmountSchema,
});

export const refundTenderSchema = paymentTenderSchema.extend({
  lowersPrice: z.boolean(),
  reason: makeOptional(reasonSchema),
});

export const voidReceiptSchema = z.object({ reason: reasonSchema });

/** A negative `amount` is a refund. */
export const createPaymentSchema = queuedCreateSchema.extend({
  ...paymentDetailFields,
  orderId: idSchema,
  paymentMethod: paymentMethodSchema,
  amount: createAmountSchema({ min: `-${INPUT_LIMITS.amount}` }).refine(
    (amount) => Number(amount) !== 0,
    'Enter an amount other than 0.',
  ),
});

/** `id` and `orderId` are those of the payment that receives `amount`. */
export const moveOverpaymentSchema = queuedCreateSchema.extend({
  orderId: idSchema,
  sourceOrderId: idSchema,
  sourcePaymentId: idSchema.optional(),
  amount: positiveAmountSchema,
});

export const creditSchema = z.object({ amount: positiveAmountSchema, reason: reasonSchema });

export const createCreditSchema = queuedCreateSchema.extend({
  ...creditSchema.shape,
  orderId: idSchema,
  expectedBalanceDue: expectedAmountSchema,
  // The credit of a refund is rejected without that refund, and is voided with it.
  refundId: idSchema.optional(),
});

/** An `amount` of 0 removes the fee. */
export const cancellationFeeSchema = queuedWriteSchema.extend({ amount: amountSchema });
