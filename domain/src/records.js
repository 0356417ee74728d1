// The fields that a user can edit are those of the record's schema. Everything that copies or compares them reads this.

import { COMPANY_DEFAULTS, companyFields } from './schemas/companySchemas.js';
import { customerFields } from './schemas/customerSchemas.js';
import { jobTemplateFields } from './schemas/jobTemplateSchemas.js';
import { lineFields } from './schemas/lineSchemas.js';
import { mediaFields } from './schemas/mediaSchemas.js';
import { noteFields } from './schemas/noteSchemas.js';
import { orderFields } from './schemas/orderSchemas.js';
import { quoteFields } from './schemas/quoteSchemas.js';
import { reminderFields } from './schemas/reminderSchemas.js';
import { vehicleFields } from './schemas/vehicleSchemas.js';

/** `defaults` has a new record's values that are not null, and its fields that users do not edit. */
const RECORD_TYPES = {
  company: { fields: companyFields, defaults: COMPANY_DEFAULTS },
  customer: { fields: customerFields, defaults: { isTaxExempt: false } },
  vehicle: { fields: vehicleFields, defaults: { hasPlate: true, lastVisitAt: null, declinedLines: [] } },
  order: {
    fields: orderFields,
    defaults: {
      number: null,
      customerId: null,
      vehicleId: null,
      status: 'received',
      statusBeforeCancel: null,
      foundWorkAt: null,
      foundWorkBy: null,
      hasRemovedSupplies: false,
      cancellationFee: null,
      previousDeliveryAt: null,
      closedAt: null,
    },
  },
  line: {
    fields: lineFields,
    defaults: { orderId: null, hasFlatPrice: false, hasOwnPrice: false, hasOwnTaxRate: false, isShopSupplies: false },
  },
  jobTemplate: { fields: jobTemplateFields, defaults: { useCount: 0 } },
  note: { fields: noteFields, defaults: { orderId: null, authorId: null, isCustomerVisible: false } },
  media: { fields: mediaFields, defaults: { isCustomerVisible: false } },
  quote: {
    fields: quoteFields,
    defaults: {
      orderId: null,
      status: 'draft',
      number: null,
      suppliesRate: '0',
      snapshot: null,
      sentAt: null,
      approvedByName: null,
      approvalMethod: null,
      approvalContact: null,
      signaturePath: null,
      approvedAt: null,
      declinedLineIds: [],
      dismissedLineIds: [],
    },
  },
  reminder: { fields: reminderFields, defaults: { done: false, kind: null, createdBy: null } },
};

export function listEditableFieldNames(recordType) {
  return Object.keys(RECORD_TYPES[recordType].fields);
}

/** A field that `record` lacks is null in the result. */
export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName] ?? null]));
}

/** A field that `record` lacks is absent from the result. */
export function pickDefinedFields(record, fieldNames) {
  const definedNames = fieldNames.filter((fieldName) => record[fieldName] !== undefined);
  return pickFields(record, definedNames);
}

export function omitFields(record, fieldNames) {
  return Object.fromEntries(Object.entries(record).filter(([fieldName]) => !fieldNames.includes(fieldName)));
}

/** Returns the editable fields of `values`, which is a record or the body of a write. */
export function pickEditableFields(recordType, values) {
  return pickDefinedFields(values, listEditableFieldNames(recordType));
}

/** Compares two values of a field. A missing value equals null. */
export function areValuesEqual(left = null, right = null) {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the record that a create of `values` at `writtenAt` adds. */
export function buildNewRecord(recordType, values, writtenAt) {
  const defaults = { ...pickFields({}, listEditableFieldNames(recordType)), ...RECORD_TYPES[recordType].defaults };
  const givenValues = pickDefinedFields(values, Object.keys(defaults));
  return { id: values.id, ...defaults, ...givenValues, createdAt: writtenAt, updatedAt: writtenAt };
}
