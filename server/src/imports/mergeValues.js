// Merges a row into its record. A record with `isStored` never changes, and each value that is not kept is reported.

import { INPUT_LIMITS, normalizeSearchValue } from '@hoistbook/domain';

import { extractDigits } from './cellText.js';
import { buildPhoneKey } from './customerIndex.js';
import { reportOmittedValue } from './rowProblems.js';

function reportDifference(row, record, fieldName, value) {
  const reason = record.isStored
    ? 'What’s already in Hoistbook stays as it is.'
    : `This row is merged with row ${record.rowNumber}, and only one fits.`;
  reportOmittedValue(row, { code: 'different_value', fieldName, value, reason });
}

function mergeFields(row, record, values, fieldNames) {
  for (const fieldName of fieldNames.filter((name) => values[name] !== undefined && values[name] !== record[name])) {
    const value = values[fieldName];
    if (!record.isStored && record[fieldName] === undefined) {
      record[fieldName] = value;
    } else if (normalizeSearchValue(String(record[fieldName] ?? '')) !== normalizeSearchValue(String(value))) {
      reportDifference(row, record, fieldName, value);
    }
  }
}

/** Appends `note`, which holds the `value` of `fieldName`, to the customer's notes. */
function appendNote(row, record, { fieldName, value, note }) {
  const notes = record.notes ? `${record.notes}\n${note}` : note;
  if (record.isStored) {
    reportDifference(row, record, fieldName, value);
  } else if (notes.length > INPUT_LIMITS.longTextLength) {
    reportOmittedValue(row, { code: 'invalid_value', fieldName, value, reason: 'The customer’s notes are full.' });
  } else {
    record.notes = notes;
  }
}

/** A customer has one phone and one email. Further ones go into the notes. */
function addContact(row, record, fieldName, value) {
  if (!record.isStored && record[fieldName] === undefined) {
    record[fieldName] = value;
  } else {
    appendNote(row, record, { fieldName, value, note: `Other ${fieldName}: ${value}` });
  }
}

export function mergeCustomerValues(row, record) {
  const { notes, phones, emails } = row.customer;
  mergeFields(row, record, row.customer, ['address', 'taxId', 'isTaxExempt', 'paymentTermDays']);

  const knownLines = record.notes?.split(/\r?\n/) ?? [];
  const note = notes
    ?.split('\n')
    .filter((line) => line === '' || !knownLines.includes(line))
    .join('\n')
    .trim();
  if (note) {
    appendNote(row, record, { fieldName: 'notes', value: note, note });
  }
  for (const phone of phones) {
    if (![record.phone, record.notes].some((text) => text && extractDigits(text).includes(buildPhoneKey(phone)))) {
      addContact(row, record, 'phone', phone);
    }
  }
  for (const email of emails) {
    if (record.email !== email && !record.notes?.includes(` ${email}`)) {
      addContact(row, record, 'email', email);
    }
  }
}

/** Of several visits, the one with the highest mileage is the latest. */
export function mergeVehicleValues(row, record, vehicle) {
  const { mileage } = vehicle;
  mergeFields(row, record, vehicle, ['plate', 'vin', 'year', 'make', 'model', 'color']);
  if (mileage === undefined || mileage <= (record.mileage ?? -1)) {
    return;
  }
  if (record.isStored) {
    reportDifference(row, record, 'mileage', mileage);
  } else {
    record.mileage = mileage;
  }
}
