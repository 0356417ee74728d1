import { findSimilarVehicle, matchesName } from '@hoistbook/domain';
import { useStore } from 'react-redux';

import { useOverlay } from '../../context/OverlayContext';
import { selectCustomer, selectVehicle, selectVehicleByPlate, selectVehicles } from '../../store/recordSelectors';
import { createFieldError } from '../../utils/AppError';
import { formatVehicleName } from '../../utils/textFormat';
import MoveVehicleSheet from './MoveVehicleSheet';
import SimilarVehicleSheet from './SimilarVehicleSheet';

/** Throws an error for the plate field when a vehicle other than `id` has `plate`. */
function assertPlateIsUnique(state, { id, plate }) {
  const existingVehicle = selectVehicleByPlate(state, plate);
  if (existingVehicle && existingVehicle.id !== id) {
    throw createFieldError('plate', `Another vehicle already has this plate: ${formatVehicleName(existingVehicle)}.`);
  }
}

/** An unsaved `customer` whose name matches the owner's is taken to be the owner. */
function selectIsOwner(state, vehicle, customer) {
  const ownerName = selectCustomer(state, vehicle.customerId)?.name ?? '';
  return customer.isNew ? matchesName(ownerName, customer.name) : customer.id === vehicle.customerId;
}

/**
 * Returns `checkDuplicate({ id, plate, vin }, customer)` for the values that were typed for the vehicle `id`. It throws
 * for a plate that is taken, and asks about a similar vehicle. When the user chooses that one, it offers to move it to
 * the optional `customer`, and resolves to `{ existingVehicle }`. It resolves to `{}` when the typed values can be saved,
 * and to undefined when the user returns to the form.
 */
export function useDuplicateCheck() {
  const store = useStore();
  const openOverlay = useOverlay();

  return async ({ id, plate, vin }, customer) => {
    assertPlateIsUnique(store.getState(), { id, plate });
    const otherVehicles = selectVehicles(store.getState()).filter((vehicle) => vehicle.id !== id);
    const vehicle = findSimilarVehicle(otherVehicles, { plate, vin });
    if (!vehicle) {
      return {};
    }
    const isNewPlate = !id && !findSimilarVehicle(otherVehicles, { plate });
    const result = await openOverlay(SimilarVehicleSheet, {
      vehicle,
      hasSameVin: Boolean(vin) && vehicle.vin === vin,
      newPlate: isNewPlate ? plate : undefined,
    });
    if (result?.existingVehicle && customer && !selectIsOwner(store.getState(), vehicle, customer)) {
      await openOverlay(MoveVehicleSheet, { vehicle: selectVehicle(store.getState(), vehicle.id), customer });
    }
    return result;
  };
}
