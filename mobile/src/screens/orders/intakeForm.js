import { createOrderSchema, parseTypedInteger } from '@hoistbook/domain';

export const intakeSchema = createOrderSchema.omit({ customerId: true, vehicleId: true });

export function parseIntakeValues(values) {
  return { ...values, intakeMileage: parseTypedInteger(values.intakeMileage) };
}
