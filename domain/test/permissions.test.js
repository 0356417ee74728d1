import assert from 'node:assert/strict';
import { test } from 'node:test';

import { canChangeAuthoredItem, hasPermission } from '../src/index.js';

const listRoles = (permission) => ['owner', 'manager', 'staff'].filter((role) => hasPermission(role, permission));

for (const permission of ['manageCompany', 'managePlan']) {
  test(`only the owner has ${permission}`, () => {
    assert.deepEqual(listRoles(permission), ['owner']);
  });
}

for (const permission of ['manageCustomers', 'manageOrders', 'manageDocuments', 'manageTeam', 'viewContactDetails']) {
  test(`the owner and managers have ${permission}`, () => {
    assert.deepEqual(listRoles(permission), ['owner', 'manager']);
  });
}

test('staff can change only the items that they authored', () => {
  assert.equal(canChangeAuthoredItem({ role: 'staff', userId: 'user-1' }, 'user-1'), true);
  assert.equal(canChangeAuthoredItem({ role: 'staff', userId: 'user-1' }, 'user-2'), false);
});

test('a manager can change an item of another author', () => {
  assert.equal(canChangeAuthoredItem({ role: 'manager', userId: 'user-1' }, 'user-2'), true);
});
