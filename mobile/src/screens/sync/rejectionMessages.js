import { canHoldOrder } from '@hoistbook/domain';

import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { hasParentEntry } from '../../store/entryLinks';
import { OPERATIONS } from '../../store/operations';
import { selectEditedRecord } from '../../store/outboxSelectors';
import { selectOrder, selectVehicleByPlate } from '../../store/recordSelectors';
import { selectCompanyId, selectMemberName, selectUserId } from '../../store/sessionSelectors';
import { selectEntryRecord } from '../../sync/entrySubject';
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

const DECLINED_LINE_MESSAGE = 'The customer declined this line, so it’s no longer on the order.';

/** True for a hold on an order that is now ready or closed. */
export function selectIsHoldBlocked(state, { type, payload }) {
  const order = type === 'updateOrder' && payload.holdReason && selectOrder(state, payload.id);
  return Boolean(order) && !canHoldOrder(order);
}

function selectIsLineDeclined(state, { payload: { orderId, id } }) {
  const order = orderId && selectOrder(state, orderId);
  return (
    Boolean(order) &&
    order.quotes.some((quote) => quote.declinedLineIds?.includes(id)) &&
    !order.lines.some((line) => line.id === id)
  );
}

function describeWinner(state, entry) {
  const winnerId = entry.companyId === selectCompanyId(state) && entry.rejection.details.winnerId;
  const isRemoved = Boolean(entry.isLostEdit) && !selectEditedRecord(state, entry);
  if (winnerId === selectUserId(state)) {
    return `You ${isRemoved ? 'removed' : 'changed'} this later on another phone.`;
  }
  const winnerName = winnerId ? selectMemberName(state, winnerId) : 'Someone else';
  return isRemoved ? `${winnerName} removed this after you changed it.` : `${winnerName} changed this after you did.`;
}

function describeConflict(state, entry) {
  const record = selectEntryRecord(state, entry);
  if (entry.type === 'changeStatus' && record) {
    return `Someone else changed this order. Its status is now ${ORDER_STATUS_DISPLAY[record.status].label}.`;
  }
  if (selectIsHoldBlocked(state, entry)) {
    return `Another phone moved this order to ${ORDER_STATUS_DISPLAY[record.status].label}, so it isn’t on hold.`;
  }
  if (OPERATIONS[entry.type].kind === 'delete') {
    return 'It wasn’t deleted, because it has changes that you hadn’t seen.';
  }
  return selectIsLineDeclined(state, entry) ? DECLINED_LINE_MESSAGE : describeWinner(state, entry);
}

function describeMissingRecord(state, entry) {
  if (selectIsLineDeclined(state, entry)) {
    return DECLINED_LINE_MESSAGE;
  }
  return !entry.rejection.details.mayBeHidden && (MISSING_PARENT_MESSAGES[entry.type] ?? 'It was deleted.');
}

/** An approval has an `expectedTotal`, and a write-off an `expectedBalanceDue`. */
function describeChangedAmount(state, entry) {
  const { expectedTotal, expectedBalanceDue } = entry.payload;
  const amountText = formatMoney(expectedTotal ?? expectedBalanceDue, selectEntryCompany(state, entry).currency);
  return expectedTotal
    ? `The customer saw ${amountText}, but the lines changed on another phone. Discard this, then record the approval again from the order.`
    : `The balance was ${amountText}, but changed on another phone. Discard this, then check what’s still due on the order.`;
}

/** Each function returns a message that is more specific than the code's general one, or a falsy value. */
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
  total_changed: describeChangedAmount,
  not_found: describeMissingRecord,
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
