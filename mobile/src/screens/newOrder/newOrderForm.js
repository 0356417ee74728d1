// The New order form has the fields of an order, a vehicle and a customer. `vehicleId` and `customerId` are set when
// the user picks an existing record, and null while a new one is being typed.

import { createCustomerSchema, createOrderSchema, createVehicleSchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { buildCreateLineWrite } from '../../store/operations/lineOperations';
import { buildTextValues } from '../../utils/formValues';
import { intakeSchema } from '../orders/intakeForm';
import { VEHICLE_FIELD_NAMES, vehicleFormSchema } from '../vehicles/vehicleForm';

const newVehicleSchema = intakeSchema.extend(vehicleFormSchema.shape);
const newCustomerSchema = newVehicleSchema.extend(createCustomerSchema.shape);

export function getNewOrderSchema({ vehicleId, customerId }) {
  if (vehicleId) {
    return intakeSchema;
  }
  return customerId ? newVehicleSchema : newCustomerSchema;
}

export const EMPTY_VALUES = {
  ...buildTextValues(undefined, [...VEHICLE_FIELD_NAMES, 'name', 'phone', 'complaint', 'intakeMileage']),
  assignedTo: null,
  promisedAt: null,
};

/** Moves the search text to the field that it most likely belongs in. */
export function guessValuesFromQuery(query) {
  const text = query.trim();
  if (/^[\d\s()+.-]+$/.test(text) && text.replace(/\D/g, '').length >= 9) {
    return { phone: text };
  }
  return /\d/.test(text) ? { plate: text.toUpperCase() } : { name: text };
}

/** Returns the writes that create whichever of the customer and vehicle is new, and then the order with `lines`. */
export function buildNewOrderWrites({ orderId, vehicleId, customerId, data, lines }) {
  const input = { ...data, customerId: customerId ?? randomUUID(), vehicleId: vehicleId ?? randomUUID() };
  return [
    !customerId && { type: 'createCustomer', payload: createCustomerSchema.parse({ ...input, id: input.customerId }) },
    !vehicleId && { type: 'createVehicle', payload: createVehicleSchema.parse({ ...input, id: input.vehicleId }) },
    { type: 'createOrder', payload: createOrderSchema.parse({ ...input, id: orderId }) },
    ...lines.map((line) => buildCreateLineWrite(orderId, line)),
  ].filter(Boolean);
}
