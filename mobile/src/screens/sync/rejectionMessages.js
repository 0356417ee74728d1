import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { hasParentEntry } from '../../store/entryLinks';
import { selectOrder, selectVehicleByPlate } from '../../store/recordSelectors';
import { selectCompany } from '../../store/sessionSelectors';
import { getErrorMessage } from '../../utils/AppError';
import { formatMileage, formatMoney } from '../../utils/numberFormat';
import { formatVehicleName } from '../../utils/textFormat';

const MISSING_PARENT_MESSAGES = {
  createVehicle: 'The customer was deleted.',
  createOrder: 'The vehicle or its customer was deleted.',
  createLine: 'The order was deleted.',
  createNote: 'The order was deleted.',
  createPayment: 'The order was deleted.',
  createReminder: 'The order or customer that it links to was deleted.',
};

/** Each function can return a message that says more than the code's general one. */
const DESCRIBERS_BY_CODE = {
  conflict(state, { type, payload }) {
    const order = type === 'changeStatus' && selectOrder(state, payload.orderId);
    return order && `Someone else changed this order. Its status is now ${ORDER_STATUS_DISPLAY[order.status].label}.`;
  },
  duplicate_plate(state, { payload }) {
    const vehicle = selectVehicleByPlate(state, payload.plate);
    return vehicle && `Another vehicle already has this plate: ${formatVehicleName(vehicle)}.`;
  },
  mileage_lower(state, { rejection }) {
    const mileage = formatMileage(rejection.details.recordedMileage, selectCompany(state).distanceUnit);
    return `The mileage is lower than the last one recorded, ${mileage}.`;
  },
  total_changed(state, { payload }) {
    const approvedTotal = formatMoney(payload.expectedTotal, selectCompany(state).currency);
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
