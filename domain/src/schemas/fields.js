import Big from 'big.js';
import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { roundAmount } from '../totals.js';

// The messages of these schemas appear beside form fields, so they are in the user's words.

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/u;
const DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;

const convertNumberToString = (value) => (typeof value === 'number' ? String(value) : value);
const convertBlankToNull = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
const formatLimit = (limit) => Number(limit).toLocaleString('en-US');
const hasSupportedYear = (isoText) => isoText >= '1970' && isoText < '3000';

/** Returns the first message for each invalid field of a ZodError. An error of the whole input has the key "body". */
export function getFieldErrors(zodError) {
  const fieldErrors = {};
  for (const issue of zodError.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return fieldErrors;
}

/** The field can be omitted. Null and blank text clear it. */
export function makeOptional(schema) {
  return z.preprocess(convertBlankToNull, schema.nullable()).optional();
}

export function createTextSchema({ maxLength = INPUT_LIMITS.nameLength, requiredMessage = 'Enter some text.' } = {}) {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, { error: () => `Use at most ${formatLimit(maxLength)} characters.` })
    .refine((text) => !UNSTORABLE_PATTERN.test(text), 'This has a character that can’t be saved. Type it again.');
}

/** Accepts a number or a decimal string, and outputs a decimal string without trailing zeros. */
export function createDecimalSchema({ min, max, decimalCount, messages }) {
  const numberSchema = z
    .string(messages.invalid)
    .trim()
    .regex(DECIMAL_PATTERN, { error: messages.invalid, abort: true })
    .refine((text) => new Big(text).round(decimalCount).eq(text), messages.decimals)
    .refine((text) => new Big(text).gte(min), { error: () => messages.min ?? `Enter ${formatLimit(min)} or more.` })
    .refine((text) => new Big(text).lte(max), { error: () => messages.max ?? `Enter ${formatLimit(max)} or less.` })
    .transform((text) => new Big(text).toFixed());
  return z.preprocess(convertNumberToString, numberSchema);
}

export function createIntegerSchema({ min, max, messages }) {
  const defaultMessages = { invalid: 'Enter a whole number.', decimals: 'Enter a whole number.' };
  return createDecimalSchema({ min, max, decimalCount: 0, messages: { ...defaultMessages, ...messages } }).transform(
    Number,
  );
}

export function createAmountSchema({ min = 0, max = INPUT_LIMITS.amount, messages } = {}) {
  const defaultMessages = { invalid: 'Enter an amount, like 49.90.', decimals: 'Prices have at most two decimals.' };
  return createDecimalSchema({ min, max, decimalCount: 2, messages: { ...defaultMessages, ...messages } }).transform(
    roundAmount,
  );
}

export const idSchema = z.guid('Choose one from the list.').toLowerCase();
export const shortTextSchema = createTextSchema();
export const addressSchema = createTextSchema({ maxLength: INPUT_LIMITS.descriptionLength });
export const longTextSchema = createTextSchema({ maxLength: INPUT_LIMITS.longTextLength });
export const reasonSchema = createTextSchema({
  maxLength: INPUT_LIMITS.descriptionLength,
  requiredMessage: 'Enter a reason.',
});

const EMAIL_MESSAGE = 'Enter an email like name@example.com.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const phoneSchema = createTextSchema({ maxLength: 50 }).regex(/\p{Nd}/u, 'Enter a phone number with digits.');

export const amountSchema = createAmountSchema();

/** A total or balance that the client displayed. It is compared and never stored. */
export const expectedAmountSchema = createAmountSchema({ min: '-1e18', max: '1e18' }).optional();

/** A rate is a fraction, which the user types as a percent. */
export function createRateSchema({ maxPercent }) {
  const messages = {
    invalid: 'Enter a percent, like 8.25.',
    decimals: 'Use at most four decimals.',
    max: `Enter ${maxPercent}% or less.`,
  };
  return createDecimalSchema({ min: 0, max: maxPercent / 100, decimalCount: 6, messages });
}

export const taxRateSchema = createRateSchema({ maxPercent: 100 });

/** Outputs UTC with milliseconds, so that timestamps can be compared as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .refine(hasSupportedYear, 'Choose a date and time.')
  .transform((text) => new Date(text).toISOString());

export const localDateSchema = z.iso.date('Choose a date.').refine(hasSupportedYear, 'Choose a date.');

/** Fields that every queued write accepts. */
export const queuedWriteSchema = z.object({ updatedAt: timestampSchema.optional() });

/** Fields that every queued create accepts. */
export const queuedCreateSchema = queuedWriteSchema.extend({ id: idSchema.optional() });

const fieldValuesSchema = z.record(z.string(), z.unknown());

/** Fields that every queued edit and delete accepts. `baseValues` are the record's values that the user saw. */
export const queuedEditSchema = queuedWriteSchema.extend({ baseValues: fieldValuesSchema.optional() });

/** For a delete that also deletes other records. `baseChildren` has the values of each one that the user saw, by id. */
export const queuedDeleteSchema = queuedEditSchema.extend({
  baseChildren: z.record(z.string(), fieldValuesSchema).optional(),
});
