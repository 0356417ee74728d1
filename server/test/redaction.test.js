import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EMPTY_ORDER_CHILDREN } from '@hoistbook/domain';

import { redactCompany, redactCustomer, redactMember, redactOrder, redactVehicle } from '../src/utils/redaction.js';

const NEW_FIELD = { newField: 'secret' };

for (const redactRecord of [redactCompany, redactCustomer, redactMember, redactVehicle]) {
  test(`${redactRecord.name} hides a new field from staff`, () => {
    assert.equal(redactRecord({ id: 'a', searchText: '', ...NEW_FIELD }, 'staff').newField, undefined);
  });
}

test('redactOrder hides a new field of the order, of its children and of its events from staff', () => {
  const child = { ...NEW_FIELD, lines: [NEW_FIELD] };
  const children = Object.fromEntries(Object.keys(EMPTY_ORDER_CHILDREN).map((name) => [name, [child]]));
  const events = ['order_updated', 'new_event_type'].map((eventType) => ({ eventType, eventPayload: NEW_FIELD }));

  const order = redactOrder({ status: 'received', ...NEW_FIELD, ...children, events }, 'staff');

  assert.doesNotMatch(JSON.stringify(order), /secret|new_event_type/);
});
