import { normalizeSearchValue } from '@hoistbook/domain';

import ActionSheet from '../../components/overlays/ActionSheet';
import {
  selectCustomer,
  selectCustomerVehicles,
  selectVehicleByPlate,
  selectVehicleOpenOrder,
} from '../../store/recordSelectors';
import { selectPendingReminders } from '../../store/reminderSelectors';
import { queueWrites } from '../../sync/queueWrites';
import { mergeIntoExistingVehicle } from '../../sync/resolveEntries';
import { formatOrderTitle, joinDetails } from '../../utils/textFormat';
import { showErrorToast, showWarningToast } from '../../utils/toast';

const areTextsEqual = (left, right) => normalizeSearchValue(left) === normalizeSearchValue(right);

/** True when `typedCustomer` has the name of `owner`, and nothing else but a phone number that `owner` can take. */
function isDuplicateCustomer(state, { typedCustomer, owner }) {
  const { id, name, phone, email, address, taxId, notes } = typedCustomer;
  const hasReminder = selectPendingReminders(state).some(({ customerId }) => customerId === id);
  const hasOtherData =
    email || address || taxId || notes || hasReminder || selectCustomerVehicles(state, id).length > 0;
  return (
    !hasOtherData && areTextsEqual(name, owner.name) && (!phone || !owner.phone || areTextsEqual(phone, owner.phone))
  );
}

function buildCustomerMergeWrites({ typedCustomer: { id, phone }, owner }) {
  const phoneWrites = phone && !owner.phone ? [{ type: 'updateCustomer', payload: { id: owner.id, phone } }] : [];
  return [...phoneWrites, { type: 'deleteCustomer', payload: { id } }];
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
        showWarningToast(`${vehicle.plate} is also on the board as ${formatOrderTitle(openOrder)}.`);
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
      await dispatch(queueWrites(buildCustomerMergeWrites({ typedCustomer, owner })));
    } else {
      const actions = [buildAction(owner, 'owner on file'), buildAction(typedCustomer, 'as you entered')];
      await openOverlay(ActionSheet, { title: `Who owns ${vehicle.plate}?`, actions });
    }
  },
};
