import * as z from 'zod';

import {
  addressSchema,
  createIntegerSchema,
  createTextSchema,
  emailSchema,
  longTextSchema,
  makeOptional,
  phoneSchema,
  queuedCreateSchema,
  queuedEditSchema,
  shortTextSchema,
} from './fields.js';

export const customerFields = {
  name: createTextSchema({ requiredMessage: 'Enter the customer’s name.' }),
  phone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  address: makeOptional(addressSchema),
  taxId: makeOptional(shortTextSchema),
  notes: makeOptional(longTextSchema),
  isTaxExempt: z.boolean().optional(),
  paymentTermDays: makeOptional(createIntegerSchema({ min: 0, max: 365 })),
};

export const createCustomerSchema = queuedCreateSchema.extend(customerFields);

export const updateCustomerSchema = queuedEditSchema.extend(customerFields).partial();
