import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { normalizePrice } from '../totals.js';
import {
  amountSchema,
  createAmountSchema,
  createDecimalSchema,
  createTextSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  shortTextSchema,
  taxRateSchema,
  timestampSchema,
} from './fields.js';

const PRICE_DECIMALS_MESSAGE = 'Prices have at most two decimals.';

// 8 decimals can express any line amount at the largest quantity.
const unitPriceSchema = createDecimalSchema({
  min: 0,
  max: INPUT_LIMITS.amount,
  decimalCount: 8,
  messages: { invalid: 'Enter an amount, like 49.90.', decimals: PRICE_DECIMALS_MESSAGE },
}).transform(normalizePrice);

/** Only a discounted price, which comes with its `listUnitPrice`, can have more than 2 decimals. */
function limitPriceDecimals(schema) {
  const isValid = ({ unitPrice = '', listUnitPrice }) => Boolean(listUnitPrice) || !/\.\d{3}/.test(unitPrice);
  return schema.refine(isValid, { path: ['unitPrice'], error: PRICE_DECIMALS_MESSAGE });
}

const flagSchema = z.boolean('Choose yes or no.').optional();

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
  unitPrice: unitPriceSchema,
  listUnitPrice: makeOptional(amountSchema),
  taxRate: taxRateSchema.optional(),
  hasFlatPrice: flagSchema,
  hasOwnPrice: flagSchema,
  hasOwnTaxRate: flagSchema,
  jobName: makeOptional(shortTextSchema),
  partNumber: makeOptional(shortTextSchema),
  partCondition: makeOptional(z.enum(['new', 'used', 'rebuilt'], 'Choose new, used or rebuilt.')),
  unitCost: makeOptional(amountSchema),
};

/** Lines are sorted by `createdAt`, so a restored line sends its original one. */
export const createLineSchema = limitPriceDecimals(
  queuedCreateSchema.extend({ ...lineFields, createdAt: timestampSchema.optional() }),
);

export const updateLineSchema = limitPriceDecimals(queuedEditSchema.extend(lineFields).partial());

/** A line without a discount, as a user types it. */
export const typedLineSchema = z.object({ ...lineFields, unitPrice: amountSchema }).omit({ listUnitPrice: true });

/** `maxAmount` is the most that the lines can be discounted by. */
export function createAmountDiscountSchema(maxAmount) {
  return z.object({
    discountAmount: createAmountSchema({ max: maxAmount, messages: { max: 'That’s more than the price before tax.' } }),
  });
}

export const percentDiscountSchema = z.object({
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
