import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  createCustomer,
  createOrder,
  createShop,
  createUser,
  createVehicle,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const getTimeHoursAgo = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();
const [CREATION_TIME, EARLIER_TIME, LATER_TIME] = [3, 2, 1].map(getTimeHoursAgo);

const listLostEdits = async ({ client }) => (await readBody(client.get('/sync'))).lostEdits;

async function createSharedCustomer() {
  const owner = await createShop();
  const manager = await addMember(owner, 'manager');
  const { id } = await createCustomer(owner.client, { notes: 'Base', updatedAt: CREATION_TIME });
  const baseValues = { notes: 'Base', phone: null };
  const editCustomer = ({ client }, fields) => client.patch(`/customers/${id}`, { baseValues, ...fields });
  return { owner, manager, id, editCustomer };
}

async function createSharedLine() {
  const owner = await createShop();
  const manager = await addMember(owner, 'manager');
  const order = await addLine(owner.client, await createOrder(owner.client, { updatedAt: CREATION_TIME }), {
    updatedAt: CREATION_TIME,
  });
  const baseValues = { unitPrice: '100.00', listUnitPrice: null };
  return { owner, manager, baseValues, path: `/orders/${order.id}/lines/${order.lines[0].id}` };
}

test('an earlier edit of another field is applied', async () => {
  const { owner, manager, editCustomer } = await createSharedCustomer();
  await readBody(editCustomer(owner, { notes: 'Fleet', updatedAt: LATER_TIME }));

  const { body } = await editCustomer(manager, { phone: '555-0100', updatedAt: EARLIER_TIME });

  assert.deepEqual([body.notes, body.phone], ['Fleet', '555-0100']);
});

test('an earlier edit of the same field returns 409 with the winner', async () => {
  const { owner, manager, editCustomer } = await createSharedCustomer();
  await readBody(editCustomer(owner, { notes: 'Fleet', updatedAt: LATER_TIME }));

  const { status, body } = await editCustomer(manager, { notes: 'Texts', updatedAt: EARLIER_TIME });

  assert.deepEqual([status, body.code, body.record.notes, body.winnerId], [409, 'conflict', 'Fleet', owner.user.id]);
});

test('an edit that loses one field still stores its other field', async () => {
  const { owner, manager, id, editCustomer } = await createSharedCustomer();
  await readBody(editCustomer(owner, { notes: 'Fleet', updatedAt: LATER_TIME }));

  const { body } = await editCustomer(manager, { notes: 'Texts', phone: '555-0100', updatedAt: EARLIER_TIME });

  assert.deepEqual(body.refusedFields, ['notes']);
  assert.equal((await readBody(owner.client.get(`/customers/${id}`))).phone, '555-0100');
});

test('repeating an edit that lost one field does not store its other field again', async () => {
  const { owner, manager, editCustomer } = await createSharedCustomer();
  const sendEdit = () =>
    editCustomer(manager, { notes: 'Texts', phone: '555-0100', updatedAt: EARLIER_TIME }).set(
      'Idempotency-Key',
      'edit',
    );
  await readBody(editCustomer(owner, { notes: 'Fleet', updatedAt: LATER_TIME }));
  await sendEdit();
  await readBody(editCustomer(owner, { phone: null, baseValues: { phone: '555-0100' } }));

  const { status, body } = await sendEdit();

  assert.deepEqual([status, body.record.phone], [409, null]);
});

test('two edits to the same value do not conflict', async () => {
  const { owner, manager, editCustomer } = await createSharedCustomer();
  await readBody(editCustomer(owner, { notes: 'Fleet', updatedAt: LATER_TIME }));

  const { status } = await editCustomer(manager, { notes: 'Fleet', updatedAt: EARLIER_TIME });

  assert.equal(status, 200);
});

async function overwriteManagersNotes() {
  const context = await createSharedCustomer();
  await readBody(context.editCustomer(context.manager, { notes: 'Texts', updatedAt: EARLIER_TIME }));
  await readBody(context.editCustomer(context.owner, { notes: 'Fleet', updatedAt: LATER_TIME }));
  return context;
}

test('a stored value that loses returns to its author through sync', async () => {
  const { manager, id } = await overwriteManagersNotes();

  const [{ recordType, recordId, lostValues }] = await listLostEdits(manager);

  assert.deepEqual([recordType, recordId, lostValues], ['customer', id, { notes: 'Texts' }]);
});

test('the winner gets no lost edit', async () => {
  const { owner } = await overwriteManagersNotes();

  assert.deepEqual(await listLostEdits(owner), []);
});

test('a dismissed lost edit leaves sync', async () => {
  const { manager } = await overwriteManagersNotes();
  const [{ id }] = await listLostEdits(manager);

  await readBody(manager.client.delete(`/lost-edits/${id}`));

  assert.deepEqual(await listLostEdits(manager), []);
});

test('only its author can dismiss a lost edit', async () => {
  const { owner, manager } = await overwriteManagersNotes();
  const [{ id }] = await listLostEdits(manager);

  await readBody(owner.client.delete(`/lost-edits/${id}`));

  assert.equal((await listLostEdits(manager)).length, 1);
});

test('a value that was replaced by someone who saw it is not a lost edit', async () => {
  const { owner, manager, editCustomer } = await createSharedCustomer();
  await readBody(editCustomer(manager, { notes: 'Texts' }));

  await readBody(editCustomer(owner, { notes: 'Fleet', baseValues: { notes: 'Texts' } }));

  assert.deepEqual(await listLostEdits(manager), []);
});

test('a user’s edit that loses to their other phone returns to the first phone', async () => {
  const { owner, editCustomer } = await createSharedCustomer();
  const secondSession = await createUser(owner.user.email);
  await readBody(editCustomer(owner, { notes: 'Texts' }));

  await readBody(editCustomer(secondSession, { notes: 'Fleet' }));

  assert.deepEqual([(await listLostEdits(owner)).length, (await listLostEdits(secondSession)).length], [1, 0]);
});

test('a discount that loses its price leaves no list price', async () => {
  const { owner, manager, baseValues, path } = await createSharedLine();
  await readBody(manager.client.patch(path, { unitPrice: '200.00', baseValues, updatedAt: LATER_TIME }));

  const discount = { unitPrice: '90.00', listUnitPrice: '100.00' };
  const { body } = await owner.client.patch(path, { ...discount, baseValues, updatedAt: EARLIER_TIME });

  assert.deepEqual([body.record.total, body.record.lines[0].listUnitPrice], ['200.00', null]);
});

test('deleting a line loses to a later edit of it', async () => {
  const { owner, manager, baseValues, path } = await createSharedLine();
  await readBody(manager.client.patch(path, { unitPrice: '200.00', baseValues, updatedAt: LATER_TIME }));

  const { body } = await owner.client.delete(path, { baseValues, updatedAt: EARLIER_TIME });

  assert.deepEqual([body.code, body.record.total], ['conflict', '200.00']);
});

test('deleting a customer is refused when it has a vehicle that the user has not seen', async () => {
  const { owner, manager, id } = await createSharedCustomer();
  await createVehicle(manager.client, { customerId: id, updatedAt: EARLIER_TIME });

  const { body } = await owner.client.delete(`/customers/${id}`, { baseValues: { notes: 'Base' }, baseChildren: {} });

  assert.equal(body.code, 'conflict');
});
