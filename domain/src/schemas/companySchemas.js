import * as z from 'zod';

import { isValidTimeZone } from '../dates.js';
import { displayNameSchema } from './accountSchemas.js';
import {
  addressSchema,
  amountSchema,
  createIntegerSchema,
  createRateSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  longTextSchema,
  makeOptional,
  phoneSchema,
  queuedEditSchema,
  shortTextSchema,
  taxRateSchema,
} from './fields.js';

export const COMPANY_DEFAULTS = {
  currency: 'USD',
  timeZone: 'UTC',
  distanceUnit: 'mi',
  paperSize: 'letter',
  laborRate: '0.00',
  laborTaxRate: '0',
  partTaxRate: '0',
  taxLabel: 'Tax',
  quoteValidityDays: 14,
};

export const MAX_LOGO_BYTES = 1024 * 1024;

export function buildLogoStorageKey(companyId, logoId) {
  return `${companyId}/logos/${logoId}`;
}

export const COUNTER_FIELD_NAMES = ['nextQuoteNo', 'nextReceiptNo', 'nextCreditNo', 'nextOrderNo'];

function isValidLocale(locale) {
  try {
    Intl.getCanonicalLocales(locale);
    return true;
  } catch {
    return false;
  }
}

const counterSchema = createIntegerSchema({ min: 1, max: 999_999_999 });

const detailFields = {
  name: createTextSchema({ requiredMessage: 'Enter the shop’s name.' }),
  taxId: makeOptional(shortTextSchema),
  registrationNumber: makeOptional(shortTextSchema),
  address: makeOptional(addressSchema),
  phone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  currency: z
    .string('Choose a currency.')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Choose a currency.'),
  locale: makeOptional(shortTextSchema.refine(isValidLocale, 'Choose a region.')),
  timeZone: shortTextSchema.refine(isValidTimeZone, 'Choose a time zone.'),
  distanceUnit: z.enum(['mi', 'km'], 'Choose miles or kilometers.'),
  paperSize: z.enum(['letter', 'a4'], 'Choose Letter or A4.'),
  laborRate: amountSchema,
  laborTaxRate: taxRateSchema,
  partTaxRate: taxRateSchema,
  partsMarkupRate: createRateSchema({ maxPercent: 1000 }),
  suppliesRate: createRateSchema({ maxPercent: 100 }),
  suppliesCap: makeOptional(amountSchema),
  taxLabel: createTextSchema({ requiredMessage: 'Enter the tax’s name, like Tax or VAT.' }),
  quoteValidityDays: createIntegerSchema({ min: 1, max: 365 }),
  quoteTerms: makeOptional(longTextSchema),
  receiptTerms: makeOptional(longTextSchema),
};

export const createCompanySchema = z
  .object({ ...detailFields, id: idSchema, displayName: displayNameSchema })
  .partial()
  .extend({ name: detailFields.name });

export const companyFields = {
  ...detailFields,
  ...Object.fromEntries(COUNTER_FIELD_NAMES.map((fieldName) => [fieldName, counterSchema])),
};

export const updateCompanySchema = queuedEditSchema.extend(companyFields).partial();

/** Returns a message for each counter that `changes` would lower, because a number must never be used twice. */
export function getLoweredCounterErrors(company, changes) {
  const loweredNames = COUNTER_FIELD_NAMES.filter((name) => changes[name] < company[name]);
  return Object.fromEntries(loweredNames.map((name) => [name, `Numbers only go up. Enter ${company[name]} or more.`]));
}
