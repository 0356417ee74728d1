import { isMileageLower } from '@hoistbook/domain';

import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { selectVehicleByPlate } from '../../store/recordSelectors';
import { createFieldError } from '../../utils/AppError';
import { formatMileage } from '../../utils/numberFormat';
import { formatVehicleName } from '../../utils/textFormat';

export const VEHICLE_FIELD_NAMES = ['plate', 'make', 'model', 'year', 'color', 'vin'];

/** Throws an error for the plate field when a vehicle other than `id` has `plate`. */
export function assertPlateIsUnique(state, { id, plate }) {
  const existingVehicle = selectVehicleByPlate(state, plate);
  if (existingVehicle && existingVehicle.id !== id) {
    throw createFieldError('plate', `Another vehicle already has this plate: ${formatVehicleName(existingVehicle)}.`);
  }
}

/**
 * Returns `confirmMileage(mileage, vehicle)`, which asks when `mileage` is below the vehicle's recorded one.
 * It resolves to the fields to add to the write, or to null when the user wants to correct the mileage.
 */
export function useMileageConfirmation() {
  const { distanceUnit } = useCompany();
  const askConfirmation = useConfirm();

  return async (mileage, vehicle) => {
    if (!vehicle || !isMileageLower(mileage, vehicle)) {
      return {};
    }
    const isConfirmed = await askConfirmation({
      title: 'Lower mileage?',
      message: `You entered ${formatMileage(mileage, distanceUnit)}, but the last recorded mileage is ${formatMileage(vehicle.mileage, distanceUnit)}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Correct it',
    });
    return isConfirmed ? { confirmLowerMileage: true } : null;
  };
}
