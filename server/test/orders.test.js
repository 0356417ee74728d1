import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createUser,
  createVehicle,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

function postOrder(client, vehicle, fields) {
  return client.post('/orders', {
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
    complaint: 'Noise',
    ...fields,
  });
}

async function getMileage(client, vehicle) {
  return (await readBody(client.get(`/vehicles/${vehicle.id}`))).mileage;
}

test('concurrent orders get consecutive numbers', async () => {
  const { client } = await createShop();

  const orders = await Promise.all([1, 2, 3, 4, 5].map(() => createOrder(client)));

  assert.deepEqual(orders.map((order) => order.number).sort(), [1, 2, 3, 4, 5]);
});

test('a refused order uses no number', async () => {
  const { client } = await createShop();
  const otherCustomer = await createCustomer(client);
  await postOrder(client, await createVehicle(client), { customerId: otherCustomer.id }).expect(422);

  const order = await createOrder(client);

  assert.equal(order.number, 1);
});

test('a queued order is opened at its updatedAt', async () => {
  const { client } = await createShop();

  const order = await createOrder(client, { updatedAt: '2026-05-02T10:00:00Z' });

  assert.equal(order.openedAt, '2026-05-02T10:00:00.000Z');
});

test('POST /orders returns 422 when the vehicle belongs to another customer', async () => {
  const { client } = await createShop();
  const otherCustomer = await createCustomer(client);

  const response = await postOrder(client, await createVehicle(client), { customerId: otherCustomer.id });

  assert.deepEqual(response.body.fieldErrors, { customerId: 'This vehicle belongs to another customer.' });
});

test('POST /orders returns 422 when the assignee is not a member', async () => {
  const { client } = await createShop();
  const { user } = await createUser();

  const response = await postOrder(client, await createVehicle(client), { assignedTo: user.id });

  assert.deepEqual(response.body.fieldErrors, { assignedTo: 'This person is not on the team.' });
});

test('POST /orders returns 409 for an unconfirmed lower mileage', async () => {
  const { client } = await createShop();

  const response = await postOrder(client, await createVehicle(client, { mileage: 5000 }), { intakeMileage: 4000 });

  assert.equal(response.body.code, 'mileage_lower');
});

test('the intake mileage becomes the vehicle’s mileage', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 5000 });

  await createOrder(client, { vehicle, intakeMileage: 6000 });

  assert.equal(await getMileage(client, vehicle), 6000);
});

test('correcting the newest order’s mileage corrects the vehicle', async () => {
  const { client } = await createShop();
  const order = await createOrder(client, { intakeMileage: 60000 });

  await readBody(client.patch(`/orders/${order.id}`, { intakeMileage: 6000, confirmLowerMileage: true }));

  assert.equal(await getMileage(client, order.vehicle), 6000);
});

test('correcting an older order’s mileage leaves the vehicle unchanged', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client);
  const olderOrder = await createOrder(client, { vehicle, intakeMileage: 5000 });
  await createOrder(client, { vehicle, intakeMileage: 9000 });

  await readBody(client.patch(`/orders/${olderOrder.id}`, { intakeMileage: 5500, confirmLowerMileage: true }));

  assert.equal(await getMileage(client, vehicle), 9000);
});

test('PATCH /orders/:id records only the changed fields in the timeline', async () => {
  const { client, user } = await createShop();
  const order = await createOrder(client);

  const { events } = await readBody(
    client.patch(`/orders/${order.id}`, { complaint: order.complaint, assignedTo: user.id }),
  );

  assert.deepEqual(events.at(-1).eventPayload, { assignedTo: user.id });
});

test('DELETE /orders/:id deletes an order without documents', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'diagnosing');

  await client.delete(`/orders/${order.id}`).expect(204);

  assert.equal((await client.get(`/orders/${order.id}`)).status, 404);
});

test('DELETE /orders/:id returns 409 for an order with a sent quote', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'awaiting_approval');

  assert.equal((await client.delete(`/orders/${order.id}`)).body.code, 'has_documents');
});

test('deleting an order returns its vehicle to the earlier mileage', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 50_000 });
  const order = await createOrder(client, { vehicle, intakeMileage: 180_000 });

  await readBody(client.delete(`/orders/${order.id}`));

  assert.equal((await readBody(client.get(`/vehicles/${vehicle.id}`))).mileage, 50_000);
});

test('deleting one of two check-ins with the same mileage keeps that mileage', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 50_000 });
  const order = await createOrder(client, { vehicle, intakeMileage: 60_000 });
  await createOrder(client, { vehicle, intakeMileage: 60_000 });

  await readBody(client.delete(`/orders/${order.id}`));

  assert.equal((await readBody(client.get(`/vehicles/${vehicle.id}`))).mileage, 60_000);
});

test('clearing the intake mileage returns the vehicle to the earlier mileage', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 62_000 });
  const order = await createOrder(client, { vehicle, intakeMileage: 620_000 });

  await readBody(client.patch(`/orders/${order.id}`, { intakeMileage: null }));

  assert.equal(await getMileage(client, vehicle), 62_000);
});

const MILEAGE_CORRECTIONS = [
  ['corrected', (client, url) => client.patch(url, { intakeMileage: 62_000, confirmLowerMileage: true }), 62_000],
  ['cleared', (client, url) => client.patch(url, { intakeMileage: null }), 50_000],
  ['deleted with its order', (client, url) => client.delete(url), 50_000],
];

for (const [description, sendCorrection, expectedMileage] of MILEAGE_CORRECTIONS) {
  test(`a mistyped mileage that was ${description} does not return when a later visit’s is cleared`, async () => {
    const { client } = await createShop();
    const vehicle = await createVehicle(client, { mileage: 50_000 });
    const order = await createOrder(client, { vehicle, intakeMileage: 620_000 });
    const laterOrder = await createOrder(client, { vehicle, intakeMileage: 63_000, confirmLowerMileage: true });
    await readBody(sendCorrection(client, `/orders/${order.id}`));

    await readBody(client.patch(`/orders/${laterOrder.id}`, { intakeMileage: null }));

    assert.equal(await getMileage(client, vehicle), expectedMileage);
  });
}

test('a mileage that two visits read returns after the first of them is deleted', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 50_000 });
  const firstOrder = await createOrder(client, { vehicle, intakeMileage: 60_000 });
  await createOrder(client, { vehicle, intakeMileage: 60_000 });
  const lastOrder = await createOrder(client, { vehicle, intakeMileage: 70_000 });
  await readBody(client.delete(`/orders/${firstOrder.id}`));

  await readBody(client.patch(`/orders/${lastOrder.id}`, { intakeMileage: null }));

  assert.equal(await getMileage(client, vehicle), 60_000);
});

test('clearing the mileage of a booking returns the one that was recorded before its arrival', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client, { mileage: 60_000 });
  const order = await createOrder(client, { vehicle, arrivedAt: null });
  await readBody(client.patch(`/vehicles/${vehicle.id}`, { mileage: 62_000 }));
  await readBody(client.patch(`/orders/${order.id}`, { arrivedAt: new Date(), intakeMileage: 620_000 }));

  await readBody(client.patch(`/orders/${order.id}`, { intakeMileage: null }));

  assert.equal(await getMileage(client, vehicle), 62_000);
});

test('a booking that arrives after a newer order sets the vehicle’s mileage', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client);
  const order = await createOrder(client, { vehicle, arrivedAt: null });
  await createOrder(client, { vehicle, intakeMileage: 61_000 });

  await readBody(client.patch(`/orders/${order.id}`, { arrivedAt: new Date(), intakeMileage: 62_000 }));

  assert.equal(await getMileage(client, vehicle), 62_000);
});

test('the exit mileage becomes the vehicle’s mileage', async () => {
  const { client } = await createShop();
  const order = await createOrder(client, { intakeMileage: 62_000 });

  await readBody(client.patch(`/orders/${order.id}`, { exitMileage: 62_012 }));

  assert.equal(await getMileage(client, order.vehicle), 62_012);
});
