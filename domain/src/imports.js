import { BYTES_PER_MEGABYTE } from './media.js';

export const IMPORT_LIMITS = {
  fileBytes: 10 * BYTES_PER_MEGABYTE,
  unzippedBytes: 100 * BYTES_PER_MEGABYTE,
  rowCount: 50_000,
};

export const IMPORT_LIMIT_MESSAGES = {
  fileBytes: 'This file is over the limit of 10 MB. Split it into smaller files.',
  unzippedBytes: 'This file is over the limit of 100 MB when unzipped. Save the sheet as CSV UTF-8.',
  rowCount: 'This file is over the limit of 50,000 rows. Split it into smaller files.',
};

/** The fields that a column mapping can name, with the words that users see. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  notes: 'Notes',
  taxId: 'Tax ID',
  isTaxExempt: 'Tax exempt',
  paymentTermDays: 'Payment terms',
  externalId: 'Customer ID',
  plate: 'Plate',
  vehicle: 'Year, make, model',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  vin: 'VIN',
  color: 'Color',
  mileage: 'Mileage',
};
