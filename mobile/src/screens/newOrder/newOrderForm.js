// The New order form has the fields of an order, a vehicle and a customer. `vehicleId` and `customerId` are set when
// the user picks an existing record, and null while a new one is being typed.

import {
  createCustomerSchema,
  createOrderSchema,
  createVehicleSchema,
  isPhoneNumber,
  isPlatePlaceholder,
  normalizeSearchValue,
  parseOrderNumber,
  vehicleFields,
} from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { VEHICLE_MAKES } from '../../constants/vehicleMakes';
import { buildIntakeValues, intakeSchema } from '../orders/intakeForm';
import { buildVehicleValues, vehicleFormSchema } from '../vehicles/vehicleForm';

const newVehicleSchema = intakeSchema.extend(vehicleFormSchema.shape);
const newCustomerSchema = newVehicleSchema.extend(createCustomerSchema.shape);

export function getNewOrderSchema({ vehicleId, customerId }) {
  if (vehicleId) {
    return intakeSchema;
  }
  return customerId ? newVehicleSchema : newCustomerSchema;
}

export const EMPTY_VALUES = { ...buildVehicleValues(), name: '', phone: '', ...buildIntakeValues() };

/** Moves the search text to the field that it most likely belongs in. */
export function guessValuesFromQuery(query) {
  const text = query.trim();
  if (parseOrderNumber(text) !== null) {
    return {};
  }
  if (isPhoneNumber(text)) {
    return { phone: text };
  }
  if (isPlatePlaceholder(text)) {
    return { hasPlate: false };
  }
  if (/\p{Nd}/u.test(text)) {
    return vehicleFields.vin.safeParse(text).success ? { vin: text.toUpperCase() } : { plate: text.toUpperCase() };
  }
  const make = VEHICLE_MAKES.find((name) => normalizeSearchValue(name) === normalizeSearchValue(text));
  return make ? { make } : { name: text };
}

/** Returns the writes that create whichever of the customer and vehicle is new, and then the order. */
export function buildNewOrderWrites({ orderId, vehicleId, customerId, data }) {
  const input = { ...data, customerId: customerId ?? randomUUID(), vehicleId: vehicleId ?? randomUUID() };
  return [
    !customerId && { type: 'createCustomer', payload: createCustomerSchema.parse({ ...input, id: input.customerId }) },
    !vehicleId && { type: 'createVehicle', payload: createVehicleSchema.parse({ ...input, id: input.vehicleId }) },
    { type: 'createOrder', payload: createOrderSchema.parse({ ...input, id: orderId }) },
  ].filter(Boolean);
}
