import { isPlatePlaceholder, omitFields, queuedCreateSchema, vehicleFields } from '@hoistbook/domain';

import { buildTextValues } from '../../utils/formValues';

export const vehicleFormSchema = queuedCreateSchema.extend(omitFields(vehicleFields, ['customerId']));

/** Returns the values of VehicleFields. `vehicle` is undefined for a new one. */
export function buildVehicleValues(vehicle) {
  return {
    plate: vehicle?.hasPlate ? vehicle.plate : '',
    hasPlate: vehicle?.hasPlate ?? true,
    ...buildTextValues(vehicle, ['make', 'model', 'year', 'color', 'vin']),
  };
}

export function parseVehicleValues({ plate, ...values }) {
  return values.hasPlate && !isPlatePlaceholder(plate) ? { ...values, plate } : { ...values, hasPlate: false };
}
