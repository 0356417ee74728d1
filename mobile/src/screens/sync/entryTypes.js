import {
  cancellationFeeSchema,
  createCreditSchema,
  createCustomerSchema,
  createJobTemplateSchema,
  createLineSchema,
  createNoteSchema,
  createOrderSchema,
  createPaymentSchema,
  createReminderSchema,
  createVehicleSchema,
  isRefund,
  moveOverpaymentSchema,
  updateCompanySchema,
  updateMediaSchema,
} from '@hoistbook/domain';

import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { findOperationType, OPERATIONS } from '../../store/operations';

const CUSTOMER = { icon: 'account-outline', schema: createCustomerSchema };
const VEHICLE = { icon: 'car-outline', schema: createVehicleSchema };
const ORDER = { icon: 'clipboard-text-outline', schema: createOrderSchema };
const LINE = { icon: 'wrench-outline', schema: createLineSchema };
const JOB_TEMPLATE = { icon: 'bookmark-outline', schema: createJobTemplateSchema };
const NOTE = { icon: 'note-text-outline', schema: createNoteSchema };
const QUOTE = { icon: 'file-document-outline' };
const PAYMENT = { icon: 'cash', schema: createPaymentSchema };
const CREDIT = { icon: 'receipt-text-minus-outline', schema: createCreditSchema };
const REMINDER = { icon: 'bell-outline', schema: createReminderSchema };
const COMPANY = { icon: 'storefront-outline', schema: updateCompanySchema };

/** The user's words for each type of OPERATIONS. `schema` validates an edit of the entry's typed values. */
export const ENTRY_TYPES = {
  createCustomer: { ...CUSTOMER, getTitle: () => 'New customer' },
  updateCustomer: { ...CUSTOMER, getTitle: () => 'Customer edited' },
  deleteCustomer: { ...CUSTOMER, getTitle: () => 'Customer deleted' },
  createVehicle: { ...VEHICLE, getTitle: () => 'New vehicle' },
  updateVehicle: { ...VEHICLE, getTitle: () => 'Vehicle edited' },
  deleteVehicle: { ...VEHICLE, getTitle: () => 'Vehicle deleted' },
  createOrder: { ...ORDER, getTitle: () => 'New order' },
  updateOrder: { ...ORDER, getTitle: () => 'Order details edited' },
  deleteOrder: { ...ORDER, getTitle: () => 'Order deleted' },
  changeStatus: { ...ORDER, getTitle: ({ status }) => `Moved to ${ORDER_STATUS_DISPLAY[status].label}` },
  reportFoundWork: { icon: 'flag-outline', getTitle: () => 'Found more work' },
  clearFoundWork: { icon: 'flag-outline', getTitle: () => 'Found work cleared' },
  createLine: { ...LINE, getTitle: ({ kind }) => (kind === 'labor' ? 'Labor added' : 'Part added') },
  updateLine: { ...LINE, getTitle: () => 'Line edited' },
  deleteLine: { ...LINE, getTitle: () => 'Line removed' },
  createJobTemplate: { ...JOB_TEMPLATE, getTitle: () => 'New saved job' },
  updateJobTemplate: { ...JOB_TEMPLATE, getTitle: () => 'Saved job edited' },
  deleteJobTemplate: { ...JOB_TEMPLATE, getTitle: () => 'Saved job deleted' },
  countJobTemplateUse: { ...JOB_TEMPLATE, getTitle: () => 'Saved job used' },
  createNote: { ...NOTE, getTitle: () => 'New note' },
  updateNote: { ...NOTE, getTitle: () => 'Note edited' },
  deleteNote: { ...NOTE, getTitle: () => 'Note deleted' },
  createQuote: { ...QUOTE, getTitle: () => 'New quote' },
  updateQuote: { ...QUOTE, getTitle: () => 'Quote edited' },
  discardDraft: { ...QUOTE, getTitle: () => 'Draft quote discarded' },
  dismissDeclinedLines: {
    ...QUOTE,
    getTitle: ({ isDismissed }) => (isDismissed ? 'Declined work dismissed' : 'Declined work offered again'),
  },
  answerQuote: { ...QUOTE, getTitle: ({ status }) => (status === 'accepted' ? 'Quote approved' : 'Quote rejected') },
  createPayment: { ...PAYMENT, getTitle: (payment) => (isRefund(payment) ? 'Refund' : 'Payment') },
  moveOverpayment: { icon: 'swap-horizontal', schema: moveOverpaymentSchema, getTitle: () => 'Overpayment used' },
  voidPayment: { ...PAYMENT, getTitle: () => 'Payment voided' },
  updateMedia: { icon: 'camera-outline', schema: updateMediaSchema, getTitle: () => 'Photo or video edited' },
  createCredit: { ...CREDIT, getTitle: () => 'Price lowered' },
  voidCredit: { ...CREDIT, getTitle: () => 'Credit voided' },
  setCancellationFee: { icon: 'cash-lock', schema: cancellationFeeSchema, getTitle: () => 'Cancellation fee' },
  deleteMedia: {
    icon: 'camera-outline',
    getTitle: ({ kind }) => (kind === 'video' ? 'Video deleted' : 'Photo deleted'),
  },
  createReminder: { ...REMINDER, getTitle: () => 'New reminder' },
  updateReminder: { ...REMINDER, getTitle: () => 'Reminder edited' },
  deleteReminder: { ...REMINDER, getTitle: () => 'Reminder deleted' },
  dismissLostEdit: { icon: 'check', getTitle: () => 'Replaced change reviewed' },
  updateCompany: { ...COMPANY, getTitle: () => 'Business details edited' },
  setLogo: { ...COMPANY, getTitle: () => 'New logo' },
  removeLogo: { ...COMPANY, getTitle: () => 'Logo removed' },
};

/** A lost edit of a deleted record is restored by a create, but its user made an edit. */
export function getEntryTitle({ type, payload, isLostEdit }) {
  const titleType = isLostEdit ? findOperationType(OPERATIONS[type].recordType, 'update') : type;
  return ENTRY_TYPES[titleType].getTitle(payload);
}
