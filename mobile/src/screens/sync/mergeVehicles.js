import { normalizeSearchValue, pickEditableFields } from '@hoistbook/domain';

import ActionSheet from '../../components/overlays/ActionSheet';
import {
  selectCustomer,
  selectCustomerVehicles,
  selectTables,
  selectVehicleByPlate,
  selectVehicleOpenOrder,
} from '../../store/recordSelectors';
import { listRecordsByField } from '../../store/recordTable';
import { queueWrites } from '../../sync/queueWrites';
import { mergeIntoExistingVehicle } from '../../sync/resolveEntries';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import { showErrorToast, showWarningToast } from '../../utils/toast';
import { describeSecondOrder } from '../orders/useSecondOrderNotice';

const areTextsEqual = (left, right) => normalizeSearchValue(left) === normalizeSearchValue(right);

/** True when `typedCustomer` has the name of `owner`, and nothing else but a phone number that `owner` can take. */
function isDuplicateCustomer(state, { typedCustomer, owner }) {
  const { name, phone, ...otherFields } = pickEditableFields('customer', typedCustomer);
  const hasOtherData =
    Object.values(otherFields).some(Boolean) || selectCustomerVehicles(state, typedCustomer.id).length > 0;
  return (
    !hasOtherData && areTextsEqual(name, owner.name) && (!phone || !owner.phone || areTextsEqual(phone, owner.phone))
  );
}

function buildCustomerMergeWrites(state, { typedCustomer: { id, phone }, owner }) {
  const phoneWrites = phone && !owner.phone ? [{ type: 'updateCustomer', payload: { id: owner.id, phone } }] : [];
  const reminderWrites = listRecordsByField(selectTables(state).reminders, 'customerId', id).map((reminder) => ({
    type: 'updateReminder',
    payload: { id: reminder.id, customerId: owner.id },
  }));
  return [...phoneWrites, ...reminderWrites, { type: 'deleteCustomer', payload: { id } }];
}

/** The fix for a new vehicle whose plate another phone added first. */
export const mergeVehicles = {
  label: 'Use the existing vehicle',
  isApplicable: ({ type, payload, rejection }, state) =>
    type === 'createVehicle' &&
    rejection.code === 'duplicate_plate' &&
    selectCustomer(state, selectVehicleByPlate(state, payload.plate)?.customerId),

  async applyFix({ entry, state, dispatch, openOverlay }) {
    const vehicle = selectVehicleByPlate(state, entry.payload.plate);
    const openOrder = selectVehicleOpenOrder(state, vehicle.id);
    const owner = selectCustomer(state, vehicle.customerId);
    const typedCustomer = selectCustomer(state, entry.payload.customerId) ?? owner;

    async function mergeWithOwner({ id: customerId }) {
      await dispatch(mergeIntoExistingVehicle(entry, { vehicle, customerId }));
      if (openOrder) {
        showWarningToast(describeSecondOrder(vehicle, openOrder));
      }
    }

    const buildAction = (customer, origin) => ({
      icon: 'account-outline',
      label: `${customer.name} (${origin})`,
      description: joinDetails(customer.phone, customer.email),
      onPress: () => mergeWithOwner(customer).catch(showErrorToast),
    });

    if (typedCustomer === owner) {
      await mergeWithOwner(owner);
    } else if (isDuplicateCustomer(state, { typedCustomer, owner })) {
      await mergeWithOwner(owner);
      await dispatch(queueWrites(buildCustomerMergeWrites(state, { typedCustomer, owner })));
    } else {
      const actions = [buildAction(owner, 'owner on file'), buildAction(typedCustomer, 'as you entered')];
      await openOverlay(ActionSheet, { title: `Who owns ${formatPlate(vehicle)}?`, actions });
    }
  },
};
