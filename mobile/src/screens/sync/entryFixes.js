// A fix is an action that resolves a rejected entry. `isApplicable(entry, state)` selects it, and
// `applyFix({ entry, state, dispatch, openOverlay })` runs it.

import { findStatusBlocker, getLocalDate, getPreviousStatus } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import ActionSheet from '../../components/overlays/ActionSheet';
import { isCreate } from '../../store/entryLinks';
import { findOperationType, OPERATIONS } from '../../store/operations';
import { selectEditedRecord } from '../../store/outboxSelectors';
import { selectOrder, selectVehicle } from '../../store/recordSelectors';
import { selectActiveMembers, selectCompany, selectRole } from '../../store/sessionSelectors';
import { selectEntryRecord } from '../../sync/entrySubject';
import {
  applyEntryAgain,
  discardEntries,
  moveEntryToOrder,
  moveVehicleToCustomer,
  repeatStatusStep,
  reviseEntry,
} from '../../sync/resolveEntries';
import { restoreParents, selectMissingParentWrites } from '../../sync/restoreParents';
import { showErrorToast } from '../../utils/toast';
import CustomerPickerSheet from '../customers/CustomerPickerSheet';
import UpgradeSheet from '../plan/UpgradeSheet';
import { mergeVehicles } from './mergeVehicles';
import OrderPickerSheet from './OrderPickerSheet';
import { selectIsBlockedByParent, selectIsHoldBlocked } from './rejectionMessages';
import VehiclePickerSheet from './VehiclePickerSheet';

const ORDER_ITEM_TYPES = ['createLine', 'createNote', 'createPayment'];

/** False when sending the rejected `entry` again, with any values, would fail for the same reason. */
export function selectCanResend(state, entry) {
  const { code, details } = entry.rejection;
  if (code === 'conflict') {
    const record = isCreate(entry) ? selectEntryRecord(state, entry) : selectEditedRecord(state, entry);
    return Boolean(record) && !selectIsHoldBlocked(state, entry);
  }
  if (code === 'not_found') {
    return Boolean(details.mayBeHidden || selectEditedRecord(state, entry)) || selectIsBlockedByParent(state, entry);
  }
  const { orderId, expectedBalanceDue } = entry.payload;
  if (code === 'total_changed' && expectedBalanceDue) {
    return selectOrder(state, orderId)?.balanceDue === expectedBalanceDue;
  }
  return true;
}

/** Queues the loser of a conflict again, if it is an operation of `kind`. */
function defineRepeatFix(label, kind) {
  return {
    label,
    isApplicable: (entry, state) =>
      entry.rejection.code === 'conflict' && OPERATIONS[entry.type].kind === kind && selectCanResend(state, entry),
    applyFix: ({ entry, dispatch }) => dispatch(applyEntryAgain(entry)),
  };
}

const repeatDeletion = defineRepeatFix('Delete anyway', 'delete');

export const keepRecord = {
  label: 'Keep it',
  isApplicable: repeatDeletion.isApplicable,
  applyFix: ({ entry, dispatch }) => dispatch(discardEntries([entry])),
};

const isOrderItem = ({ type }) => OPERATIONS[type].tableName === 'orders';

const restoreEditedRecord = {
  label: 'Add it back with my change',
  isApplicable: (entry, state) =>
    entry.rejection.code === 'not_found' &&
    entry.baseRecord &&
    !selectEditedRecord(state, entry) &&
    (!isOrderItem(entry) || selectEntryRecord(state, entry)),
  applyFix({ entry, dispatch }) {
    const type = findOperationType(OPERATIONS[entry.type].recordType, 'create');
    // Quotes refer to a line by its id. The id of a deleted top-level record has a tombstone, and is not used again.
    const id = isOrderItem(entry) ? entry.payload.id : randomUUID();
    return dispatch(applyEntryAgain({ ...entry, type, payload: { ...entry.baseRecord, ...entry.payload, id } }));
  },
};

function defineRestoreFix(label, firstType) {
  return {
    label,
    isApplicable: (entry, state) =>
      entry.rejection.code === 'not_found' && selectMissingParentWrites(state, entry)[0]?.type === firstType,
    applyFix: ({ entry, dispatch }) => dispatch(restoreParents(entry)),
  };
}

const reapplyStatus = {
  label: 'Apply my change again',
  isApplicable({ type, payload, rejection }, state) {
    const order = type === 'changeStatus' && rejection.code === 'conflict' && selectOrder(state, payload.orderId);
    const today = getLocalDate(Date.now(), selectCompany(state).timeZone);
    const hasPassedStatus = order && payload.status === getPreviousStatus(order);
    return order && !hasPassedStatus && !findStatusBlocker({ ...payload, order, role: selectRole(state), today });
  },
  applyFix: ({ entry, state, dispatch }) =>
    dispatch(repeatStatusStep(entry, selectOrder(state, entry.payload.orderId).status)),
};

const confirmMileage = {
  label: 'Save the lower mileage',
  isApplicable: ({ rejection }) => rejection.code === 'mileage_lower',
  applyFix: ({ entry, dispatch }) => dispatch(reviseEntry(entry, { confirmLowerMileage: true })),
};

const changeAssignee = {
  label: 'Assign to someone else',
  isApplicable: ({ rejection }) => rejection.details.fieldErrors?.assignedTo,
  applyFix({ entry, state, dispatch, openOverlay }) {
    const assignees = [{ userId: null, displayName: 'No one' }, ...selectActiveMembers(state)];
    const actions = assignees.map(({ userId, displayName }) => ({
      icon: userId ? 'account-hard-hat-outline' : 'account-off-outline',
      label: displayName,
      onPress: () => dispatch(reviseEntry(entry, { assignedTo: userId })).catch(showErrorToast),
    }));
    return openOverlay(ActionSheet, { title: 'Assign to', actions });
  },
};

const followNewOwner = {
  label: 'Use the vehicle’s new owner',
  isApplicable({ type, payload }, state) {
    const vehicle = type === 'createOrder' && selectVehicle(state, payload.vehicleId);
    return vehicle && vehicle.customerId !== payload.customerId;
  },
  applyFix: ({ entry, state, dispatch }) =>
    dispatch(reviseEntry(entry, { customerId: selectVehicle(state, entry.payload.vehicleId).customerId })),
};

const changeVehicle = {
  label: 'Choose another vehicle',
  isApplicable: ({ type, rejection }) => type === 'createOrder' && rejection.code === 'not_found',
  async applyFix({ entry, dispatch, openOverlay }) {
    const vehicle = await openOverlay(VehiclePickerSheet);
    if (vehicle) {
      await dispatch(reviseEntry(entry, { vehicleId: vehicle.id, customerId: vehicle.customerId }));
    }
  },
};

const changeCustomer = {
  label: 'Choose another customer',
  isApplicable: ({ type, rejection }) => type === 'createVehicle' && rejection.code === 'not_found',
  async applyFix({ entry, dispatch, openOverlay }) {
    const customer = await openOverlay(CustomerPickerSheet, { title: 'Choose a customer' });
    if (customer) {
      await dispatch(moveVehicleToCustomer(entry, customer.id));
    }
  },
};

const changeOrder = {
  label: 'Move to another order',
  isApplicable: ({ type, rejection: { code, details } }) =>
    ORDER_ITEM_TYPES.includes(type) && (code === 'not_found' || code === 'order_locked' || details.fieldErrors?.lines),
  async applyFix({ entry, dispatch, openOverlay }) {
    const order = await openOverlay(OrderPickerSheet, { excludedOrderId: entry.payload.orderId });
    if (order) {
      await dispatch(moveEntryToOrder(entry, order.id));
    }
  },
};

const unlinkReminder = {
  label: 'Save without the link',
  isApplicable: ({ type, rejection }) => type === 'createReminder' && rejection.code === 'not_found',
  applyFix: ({ entry, dispatch }) => dispatch(reviseEntry(entry, { orderId: null, customerId: null, kind: null })),
};

const renewPlan = {
  label: 'Renew the plan',
  isApplicable: ({ rejection }) => rejection.code === 'limit',
  applyFix: ({ entry, openOverlay }) => openOverlay(UpgradeSheet, { limit: entry.rejection.details.limit }),
};

/** The first one that applies is the main action. */
const FIXES = [
  renewPlan,
  defineRepeatFix('Apply my change again', 'update'),
  defineRepeatFix(restoreEditedRecord.label, 'create'),
  restoreEditedRecord,
  keepRecord,
  repeatDeletion,
  reapplyStatus,
  mergeVehicles,
  confirmMileage,
  changeAssignee,
  followNewOwner,
  defineRestoreFix('Add the customer again', 'createCustomer'),
  defineRestoreFix('Add the vehicle again', 'createVehicle'),
  changeVehicle,
  changeCustomer,
  changeOrder,
  unlinkReminder,
];

export function selectEntryFixes(state, entry) {
  return selectIsBlockedByParent(state, entry) ? [] : FIXES.filter((fix) => fix.isApplicable(entry, state));
}
