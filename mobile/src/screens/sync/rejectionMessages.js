import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { hasParentEntry } from '../../store/entryLinks';
import { OPERATIONS } from '../../store/operations';
import { selectOrder, selectVehicleByPlate } from '../../store/recordSelectors';
import { selectCompanyId, selectMemberName, selectUserId } from '../../store/sessionSelectors';
import { getErrorMessage } from '../../utils/AppError';
import { formatMileage, formatMoney } from '../../utils/numberFormat';
import { formatVehicleName } from '../../utils/textFormat';
import { selectEntryCompany } from './entryValues';

const MISSING_PARENT_MESSAGES = {
  createVehicle: 'The customer was deleted.',
  createOrder: 'The vehicle or its customer was deleted.',
  createLine: 'The order was deleted.',
  createNote: 'The order was deleted.',
  createPayment: 'The order was deleted.',
  createReminder: 'The order or customer that it links to was deleted.',
};

function describeWinner(state, winnerId, action) {
  if (winnerId === selectUserId(state)) {
    return `You ${action} this later on another phone.`;
  }
  return `${winnerId ? selectMemberName(state, winnerId) : 'Someone else'} ${action} this after you ${action === 'changed' ? 'did' : 'changed it'}.`;
}

function describeConflict(state, { companyId, type, payload, rejection: { details } }) {
  const { kind } = OPERATIONS[type];
  const order = type === 'changeStatus' && selectOrder(state, payload.orderId);
  if (order) {
    return `Someone else changed this order. Its status is now ${ORDER_STATUS_DISPLAY[order.status].label}.`;
  }
  if (kind === 'delete') {
    return 'It wasn’t deleted, because it has changes that you hadn’t seen.';
  }
  const winnerId = companyId === selectCompanyId(state) && details.winnerId;
  return describeWinner(state, winnerId, kind === 'create' ? 'removed' : 'changed');
}

/** Each function can return a message that says more than the code's general one. */
const DESCRIBERS_BY_CODE = {
  conflict: describeConflict,
  forbidden: (state, entry) =>
    entry.rejection.details.reason === 'not_member' &&
    'You’re no longer on this shop’s team. If they invite you again, retry to send this.',
  duplicate_id: (state, { type }) =>
    type === 'createLine' && 'There’s nothing to undo. This line is still on the order, as another phone saved it.',
  duplicate_plate(state, { payload }) {
    const vehicle = selectVehicleByPlate(state, payload.plate);
    return vehicle && `Another vehicle already has this plate: ${formatVehicleName(vehicle)}.`;
  },
  mileage_lower(state, entry) {
    const mileage = formatMileage(
      entry.rejection.details.recordedMileage,
      selectEntryCompany(state, entry).distanceUnit,
    );
    return `The mileage is lower than the last one recorded, ${mileage}.`;
  },
  total_changed(state, entry) {
    const approvedTotal = formatMoney(entry.payload.expectedTotal, selectEntryCompany(state, entry).currency);
    return `The customer saw ${approvedTotal}, but the lines changed on another phone. Discard this, then record the approval again from the order.`;
  },
  not_found: (state, { type }) => MISSING_PARENT_MESSAGES[type],
  limit: () => 'The shop’s plan has ended. This syncs as soon as the plan is renewed.',
  internal: () => 'The server couldn’t save this. Retry in a few minutes.',
};

/** True when the entry was rejected because an earlier change has not synced. */
export function selectIsBlockedByParent(state, entry) {
  return (entry.rejection.code === 'not_found' || entry.type === 'changeStatus') && hasParentEntry(state.outbox, entry);
}

export function selectRejectionMessage(state, entry) {
  if (selectIsBlockedByParent(state, entry)) {
    return 'This follows as soon as the change above syncs.';
  }
  return DESCRIBERS_BY_CODE[entry.rejection.code]?.(state, entry) || getErrorMessage(entry.rejection);
}
