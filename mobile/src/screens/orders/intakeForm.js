import { createOrderSchema, isOrderBooked, omitFields, parseTypedInteger, pickFields } from '@hoistbook/domain';

import { buildTextValues } from '../../utils/formValues';

export const intakeSchema = createOrderSchema.omit({ customerId: true, vehicleId: true });

/** `order` is undefined for a new order. */
export function buildIntakeValues(order = {}) {
  return {
    ...buildTextValues(order, ['complaint', 'intakeMileage', 'purchaseOrderNumber']),
    ...pickFields(order, ['assignedTo', 'promisedAt', 'bookedFor']),
    isBooked: isOrderBooked(order),
  };
}

/** Leaves out the hidden field: the mileage of a booked vehicle, or the booked time of one that is here. */
export function parseIntakeValues(values) {
  return values.isBooked
    ? { ...omitFields(values, ['intakeMileage']), arrivedAt: null }
    : { ...omitFields(values, ['bookedFor']), intakeMileage: parseTypedInteger(values.intakeMileage) };
}
