import * as z from 'zod';

import { PAYMENT_METHODS } from '../enums.js';
import { INPUT_LIMITS } from '../inputLimits.js';
import {
  amountSchema,
  createAmountSchema,
  expectedAmountSchema,
  idSchema,
  queuedCreateSchema,
  reasonSchema,
} from './fields.js';

const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'Choose a payment method.');

export const issueReceiptSchema = z.object({
  id: idSchema.optional(),
  orderId: idSchema,
  paymentMethod: paymentMethodSchema,
  amountPaid: amountSchema,
  expectedTotal: expectedAmountSchema,
  expectedBalanceDue: expectedAmountSchema,
});

/** What the customer hands over when a receipt is issued. It can be nothing. */
export const receiptTenderSchema = z.object({ paymentMethod: paymentMethodSchema, amount: amountSchema });

/** The unsigned `amount` of a payment or refund. */
export const paymentTenderSchema = receiptTenderSchema.extend({
  amount: createAmountSchema({ min: '0.01', messages: { min: 'Enter an amount above 0.' } }),
});

export const voidReceiptSchema = z.object({ reason: reasonSchema });

/** A negative `amount` is a refund. */
export const createPaymentSchema = queuedCreateSchema.extend({
  orderId: idSchema,
  paymentMethod: paymentMethodSchema,
  amount: createAmountSchema({ min: `-${INPUT_LIMITS.amount}` }).refine(
    (amount) => Number(amount) !== 0,
    'Enter an amount other than 0.',
  ),
});
