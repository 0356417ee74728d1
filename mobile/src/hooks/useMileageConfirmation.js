import { isMileageImplausible, isMileageLower } from '@hoistbook/domain';

import { formatMileage } from '../utils/numberFormat';
import { useCompany } from './useCompany';
import { useConfirm } from './useConfirm';

/**
 * Returns `confirmMileage(mileage, vehicle)`, which asks when `mileage` is below the vehicle's recorded one, or far above
 * it. It resolves to the fields to add to the write, or to null when the user wants to correct the mileage.
 */
export function useMileageConfirmation() {
  const { distanceUnit } = useCompany();
  const askConfirmation = useConfirm();

  return async (mileage, vehicle) => {
    if (!vehicle) {
      return {};
    }
    const isLower = isMileageLower(mileage, vehicle);
    if (!isLower && !isMileageImplausible(mileage, vehicle, Date.now())) {
      return {};
    }
    const isConfirmed = await askConfirmation({
      title: isLower ? 'Lower mileage?' : 'That much higher?',
      message: `You entered ${formatMileage(mileage, distanceUnit)}, but the last recorded mileage is ${formatMileage(vehicle.mileage, distanceUnit)}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Correct it',
    });
    if (!isConfirmed) {
      return null;
    }
    return isLower ? { confirmLowerMileage: true } : {};
  };
}
