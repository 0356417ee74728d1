import * as z from 'zod';

import { isValidTimeZone } from '../dates.js';
import { displayNameSchema } from './accountSchemas.js';
import {
  addressSchema,
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  longTextSchema,
  makeOptional,
  phoneSchema,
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

const companyFields = {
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
  timeZone: shortTextSchema.refine(isValidTimeZone, 'Choose a time zone.'),
  distanceUnit: z.enum(['mi', 'km'], 'Choose miles or kilometers.'),
  paperSize: z.enum(['letter', 'a4'], 'Choose Letter or A4.'),
  laborRate: amountSchema,
  laborTaxRate: taxRateSchema,
  partTaxRate: taxRateSchema,
  taxLabel: createTextSchema({ requiredMessage: 'Enter the tax’s name, like Tax or VAT.' }),
  quoteValidityDays: createIntegerSchema({ min: 1, max: 365 }),
  quoteTerms: makeOptional(longTextSchema),
  receiptTerms: makeOptional(longTextSchema),
};

export const createCompanySchema = z
  .object({ ...companyFields, id: idSchema, displayName: displayNameSchema })
  .partial()
  .extend({ name: companyFields.name });
