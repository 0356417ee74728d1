import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createCustomerSchema,
  updateLineSchema,
  createSessionSchema,
  getFieldErrors,
  timestampSchema,
  updateCustomerSchema,
  updateNoteSchema,
  updateVehicleSchema,
} from '../src/index.js';

const NEXT_YEAR = new Date().getFullYear() + 1;

const describeValue = (value) => (value.length > 30 ? `of ${value.length} characters` : JSON.stringify(value));

for (const [schema, fieldName, value, expected] of [
  [updateVehicleSchema, 'plate', ' mü ab  123 ', 'MÜ-AB-123'],
  [updateVehicleSchema, 'plate', 'ab – 123', 'AB-123'],
  [updateVehicleSchema, 'plate', '京A12345', '京A12345'],
  [updateVehicleSchema, 'vin', '2t3 w1rfv0 kw000000', '2T3W1RFV0KW000000'],
  [updateVehicleSchema, 'year', '1950', 1950],
  [updateVehicleSchema, 'year', NEXT_YEAR, NEXT_YEAR],
  [updateVehicleSchema, 'mileage', 0, 0],
  [updateCustomerSchema, 'phone', '  ', null],
  [updateCustomerSchema, 'name', 'n'.repeat(200), 'n'.repeat(200)],
  [updateNoteSchema, 'text', 'n'.repeat(5000), 'n'.repeat(5000)],
  [updateNoteSchema, 'text', 'Fixed 🔧', 'Fixed 🔧'],
  [createSessionSchema, 'email', ' Owner@Shop.example ', 'owner@shop.example'],
  [updateLineSchema, 'qty', '99999.999', '99999.999'],
  [updateLineSchema, 'qty', '1.500', '1.5'],
  [updateLineSchema, 'unitPrice', 0, '0.00'],
  [updateLineSchema, 'unitPrice', '999999999.99', '999999999.99'],
]) {
  test(`${fieldName} ${describeValue(value)} is accepted and normalized`, () => {
    assert.equal(schema.parse({ [fieldName]: value })[fieldName], expected);
  });
}

for (const [schema, fieldName, value, expectedMessage] of [
  [updateVehicleSchema, 'plate', '', 'Enter the plate.'],
  [updateVehicleSchema, 'plate', 'ABCDEF12345', 'A plate has 2 to 10 letters, digits or dashes.'],
  [updateVehicleSchema, 'plate', 'AB_123', 'A plate has 2 to 10 letters, digits or dashes.'],
  [updateVehicleSchema, 'vin', '2T3W1RFV0KW00000', 'A VIN has 17 characters. This has 16.'],
  [updateVehicleSchema, 'vin', '2T3W1RFVOKW000000', 'A VIN has only letters and digits, and no I, O or Q.'],
  [updateVehicleSchema, 'year', NEXT_YEAR + 1, 'Enter a year from 1950 to next year.'],
  [updateVehicleSchema, 'mileage', -1, 'Enter 0 or more.'],
  [updateVehicleSchema, 'mileage', '10.5', 'Enter a whole number.'],
  [createCustomerSchema, 'name', '   ', 'Enter the customer’s name.'],
  [createCustomerSchema, 'name', 'n'.repeat(201), 'Use at most 200 characters.'],
  [createCustomerSchema, 'name', 'a\0b', 'This has a character that can’t be saved. Type it again.'],
  [updateNoteSchema, 'text', 'n'.repeat(5001), 'Use at most 5,000 characters.'],
  [updateLineSchema, 'description', 'n'.repeat(1001), 'Use at most 1,000 characters.'],
  [updateLineSchema, 'qty', '0', 'Enter more than 0.'],
  [updateLineSchema, 'qty', '100000', 'Enter 99,999.999 or less.'],
  [updateLineSchema, 'qty', '1.0005', 'Use at most three decimals.'],
  [updateLineSchema, 'unitPrice', '-0.01', 'Enter 0 or more.'],
  [updateLineSchema, 'unitPrice', '1000000000', 'Enter 999,999,999.99 or less.'],
  [updateLineSchema, 'taxRate', '1.01', 'Enter 100% or less.'],
]) {
  test(`${fieldName} ${describeValue(value)} is rejected with its cause`, () => {
    assert.deepEqual(getFieldErrors(schema.safeParse({ [fieldName]: value }).error), { [fieldName]: expectedMessage });
  });
}

test('an edit leaves omitted fields out', () => {
  assert.deepEqual(updateCustomerSchema.parse({ name: 'Priya' }), { name: 'Priya' });
});

test('a timestamp with an offset is converted to UTC', () => {
  assert.equal(timestampSchema.parse('2027-03-01T23:30:00-08:00'), '2027-03-02T07:30:00.000Z');
});
