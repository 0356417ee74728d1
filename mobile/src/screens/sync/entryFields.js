// A field has a `label` and `formatValue(value, company, state)`. One that the user typed also has `input`:
// the TextField's `kind` and `multiline`, `formatText(value)`, and `parseText(text, previousValue)`.

import { parseTypedInteger, parseTypedPercent } from '@hoistbook/domain';

import {
  APPROVAL_METHOD_LABELS,
  LINE_KIND_LABELS,
  PART_CONDITION_LABELS,
  PAYMENT_METHOD_LABELS,
} from '../../constants/labels';
import { selectCustomer } from '../../store/recordSelectors';
import { selectMemberName } from '../../store/sessionSelectors';
import { formatDate, formatDayAndTime, parseLocalDate } from '../../utils/dateFormat';
import {
  formatCount,
  formatDecimalInput,
  formatMileage,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPercentInput,
  parseDecimalInput,
  parseQuantityInput,
} from '../../utils/numberFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { describeLineExtras } from '../lines/lineDisplay';

function defineTypedField(label, input, formatValue = String) {
  return { label, formatValue, input: { formatText: String, parseText: (text) => text, ...input } };
}

function defineMileageField(label) {
  const formatValue = (mileage, company) => formatMileage(mileage, company.distanceUnit);
  return defineTypedField(label, { kind: 'integer', parseText: (text) => parseTypedInteger(text) }, formatValue);
}

const formatAmount = (amount, company) => formatMoney(amount, company.currency);

/** The decimal keypad has no minus sign, so a refund is typed as a positive amount. */
function defineAmountField(label) {
  const input = {
    kind: 'decimal',
    formatText: (amount) => formatDecimalInput(amount.replace('-', '')),
    parseText: (text, previousAmount) => `${previousAmount?.startsWith('-') ? '-' : ''}${parseDecimalInput(text)}`,
  };
  return defineTypedField(label, input, formatAmount);
}

function defineRateField(label) {
  const parseText = (text) => parseTypedPercent(text) || '0';
  const input = { kind: 'decimal', suffix: '%', formatText: formatPercentInput, parseText };
  return defineTypedField(label, input, formatPercent);
}

const defineFlagField = (label) => ({ label, formatValue: (isSet) => (isSet ? 'Yes' : 'No') });
const formatLocalDate = (localDate) => formatDate(parseLocalDate(localDate));
const QUANTITY_INPUT = { kind: 'decimal', formatText: formatDecimalInput, parseText: parseQuantityInput };
const formatInstant = (instant) => capitalizeText(formatDayAndTime(instant));

function formatJobLines(lines, company) {
  const formatLine = (line) =>
    joinDetails(
      `${line.description}: ${formatNumber(line.qty)} × ${formatAmount(line.unitPrice, company)}`,
      describeLineExtras(line, company.currency),
      line.unitCost && `cost ${formatAmount(line.unitCost, company)}`,
    );
  return lines.map(formatLine).join('\n');
}

/** The payload fields in screen order. A test requires one for each editable field; null hides a field. */
export const ENTRY_FIELDS = {
  name: defineTypedField('Name', { kind: 'name' }),
  phone: defineTypedField('Phone', { kind: 'phone' }),
  email: defineTypedField('Email', { kind: 'email' }),
  address: defineTypedField('Address', { kind: 'name' }),
  taxId: defineTypedField('Tax ID', { kind: 'code' }),
  notes: defineTypedField('Notes', { multiline: true }),
  isTaxExempt: defineFlagField('Tax exempt'),
  paymentTermDays: defineTypedField('Days to pay', { kind: 'integer' }),

  hasPlate: null,
  plate: defineTypedField('Plate', { kind: 'code' }),
  make: defineTypedField('Make', { kind: 'name' }),
  model: defineTypedField('Model', { kind: 'name' }),
  year: defineTypedField('Year', { kind: 'integer' }),
  color: defineTypedField('Color', { kind: 'name' }),
  vin: defineTypedField('VIN', { kind: 'code' }),
  mileage: defineMileageField('Mileage'),

  title: defineTypedField('Title'),
  dueAt: { label: 'Due', formatValue: formatInstant },
  done: defineFlagField('Done'),

  orderId: null,
  customerId: {
    label: 'Customer',
    formatValue: (customerId, company, state) => selectCustomer(state, customerId)?.name,
  },
  complaint: defineTypedField('What’s wrong?', { multiline: true }),
  intakeMileage: defineMileageField('Mileage'),
  assignedTo: { label: 'Assigned to', formatValue: (userId, company, state) => selectMemberName(state, userId) },
  promisedAt: { label: 'Promised for', formatValue: formatInstant },
  bookedFor: { label: 'Booked for', formatValue: formatInstant },
  arrivedAt: { label: 'Arrived', formatValue: formatInstant },
  holdReason: defineTypedField('On hold'),
  holdUntil: { label: 'On hold until', formatValue: formatLocalDate },
  purchaseOrderNumber: defineTypedField('PO number', { kind: 'code' }),
  exitMileage: defineMileageField('Mileage out'),
  overrideReason: { label: 'Reason', formatValue: String },

  jobName: defineTypedField('Job'),
  description: defineTypedField('Description'),
  kind: { label: 'Type', formatValue: (kind) => LINE_KIND_LABELS[kind] },
  qty: defineTypedField('Quantity', QUANTITY_INPUT, formatNumber),
  unitPrice: defineAmountField('Unit price'),
  listUnitPrice: { label: 'Before discount', formatValue: formatAmount },
  taxRate: defineRateField('Tax'),
  hasFlatPrice: { label: 'Flat price', formatValue: (isFlat) => isFlat && 'Yes' },
  hasOwnPrice: null,
  hasOwnTaxRate: null,
  partNumber: defineTypedField('Part number', { kind: 'code' }),
  partCondition: { label: 'Condition', formatValue: (condition) => PART_CONDITION_LABELS[condition] },
  unitCost: defineAmountField('Cost'),
  lines: { label: 'Lines', formatValue: formatJobLines },

  text: defineTypedField('Note', { multiline: true }),
  caption: defineTypedField('Caption'),
  isCustomerVisible: defineFlagField('Show to customer'),

  validUntil: { label: 'Valid until', formatValue: formatLocalDate },
  approvedByName: { label: 'Approved by', formatValue: String },
  approvalMethod: { label: 'How', formatValue: (method) => APPROVAL_METHOD_LABELS[method] },
  approvalContact: { label: 'Contacted at', formatValue: String },
  approvedAt: { label: 'Approved', formatValue: formatDayAndTime },
  signaturePath: { label: 'Signature', formatValue: () => 'Signed' },
  declinedLineIds: { label: 'Declined', formatValue: (ids) => ids.length > 0 && formatCount(ids.length, 'line') },
  amount: defineAmountField('Amount'),
  reason: defineTypedField('Reason'),
  reference: defineTypedField('Reference'),
  paidAt: { label: 'Paid', formatValue: formatInstant },
  paymentMethod: { label: 'Method', formatValue: (method) => PAYMENT_METHOD_LABELS[method] },

  registrationNumber: defineTypedField('Registration number', { kind: 'code' }),
  currency: defineTypedField('Currency', { kind: 'code' }),
  locale: { label: 'Region', formatValue: String },
  timeZone: { label: 'Time zone', formatValue: (timeZone) => timeZone.replaceAll('_', ' ') },
  distanceUnit: { label: 'Distance', formatValue: String },
  paperSize: { label: 'Paper size', formatValue: capitalizeText },
  laborRate: defineAmountField('Labor rate'),
  laborTaxRate: defineRateField('Tax on labor'),
  partTaxRate: defineRateField('Tax on parts'),
  partsMarkupRate: defineRateField('Parts markup'),
  suppliesRate: defineRateField('Shop supplies'),
  suppliesCap: defineAmountField('Supplies limit'),
  taxLabel: defineTypedField('Tax name'),
  quoteValidityDays: defineTypedField('Days a quote is valid', { kind: 'integer' }),
  quoteTerms: defineTypedField('Quote terms', { multiline: true }),
  receiptTerms: defineTypedField('Receipt terms', { multiline: true }),
  nextQuoteNo: defineTypedField('Next quote', { kind: 'integer' }),
  nextReceiptNo: defineTypedField('Next receipt', { kind: 'integer' }),
  nextCreditNo: defineTypedField('Next credit note', { kind: 'integer' }),
  nextOrderNo: defineTypedField('Next order', { kind: 'integer' }),
};
