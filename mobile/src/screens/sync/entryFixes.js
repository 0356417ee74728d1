// A fix is a way forward for a rejected entry. `isApplicable(entry, state)` selects it, and
// `applyFix({ entry, state, dispatch, openOverlay })` runs it.

import { findStatusBlocker, getLocalDate, getPreviousStatus } from '@hoistbook/domain';

import ActionSheet from '../../components/overlays/ActionSheet';
import { isCreate } from '../../store/entryLinks';
import { OPERATIONS } from '../../store/operations';
import { selectEditedRecord } from '../../store/outboxSelectors';
import { selectOrder, selectVehicle } from '../../store/recordSelectors';
import { selectActiveMembers, selectCompany, selectRole } from '../../store/sessionSelectors';
import { selectEntryRecord } from '../../sync/entrySubject';
import {
  applyEntryAgain,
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
import { selectIsBlockedByParent } from './rejectionMessages';
import VehiclePickerSheet from './VehiclePickerSheet';

const ORDER_ITEM_TYPES = ['createLine', 'createNote', 'createPayment'];

const reapplyEdit = {
  label: 'Apply my change again',
  isApplicable: (entry, state) =>
    entry.rejection.code === 'conflict' &&
    OPERATIONS[entry.type].kind !== 'delete' &&
    (isCreate(entry) ? selectEntryRecord(state, entry) : selectEditedRecord(state, entry)),
  applyFix: ({ entry, dispatch }) => dispatch(applyEntryAgain(entry)),
};

const repeatDeletion = {
  label: 'Delete anyway',
  isApplicable: (entry, state) =>
    entry.rejection.code === 'conflict' && OPERATIONS[entry.type].kind === 'delete' && selectEditedRecord(state, entry),
  applyFix: reapplyEdit.applyFix,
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
  reapplyEdit,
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
