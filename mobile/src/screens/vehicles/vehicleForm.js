import { omitFields, queuedCreateSchema, vehicleFields } from '@hoistbook/domain';

import { selectVehicleByPlate } from '../../store/recordSelectors';
import { createFieldError } from '../../utils/AppError';
import { formatVehicleName } from '../../utils/textFormat';

export const vehicleFormSchema = queuedCreateSchema.extend(omitFields(vehicleFields, ['customerId']));

export const VEHICLE_FIELD_NAMES = ['plate', 'make', 'model', 'year', 'color', 'vin'];

/** Throws an error for the plate field when a vehicle other than `id` has `plate`. */
export function assertPlateIsUnique(state, { id, plate }) {
  const existingVehicle = selectVehicleByPlate(state, plate);
  if (existingVehicle && existingVehicle.id !== id) {
    throw createFieldError('plate', `Another vehicle already has this plate: ${formatVehicleName(existingVehicle)}.`);
  }
}
