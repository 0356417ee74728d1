import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  addMember,
  answerQuote,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  issueReceipt,
} from '../../../dev/testing/factories';
import { createRevisedTireOrder } from '../../../dev/testing/quoteFactories';
import {
  fillFields,
  findHeading,
  openBoard,
  openOrder,
  pressButton,
  pressCheckbox,
  pressText,
  setOnline,
} from '../support/app';
import { listServerRecords } from '../support/syncedStore';
import { waitForServerOrder } from '../support/waitForServerOrder';

/** Opens the order of `createAssignedOrder(client, fields)` on its technician's phone. */
async function openAsTechnician(createAssignedOrder) {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  const order = await createAssignedOrder(shop.client, { assignedTo: technician.user.id });
  return { shop, order, phone: await openOrder(technician, order) };
}

async function openAsOwner(createOwnerOrder) {
  const shop = await createShop();
  const order = await createOwnerOrder(shop.client);
  return { shop, order, phone: await openOrder(shop, order) };
}

describe('a technician', () => {
  test('sees the approved quantity and what must wait, without prices', async () => {
    await openAsTechnician(createRevisedTireOrder);

    expect(await findHeading('Approved work')).toBeVisible();
    expect(screen.getByText('× 2')).toBeVisible();
    expect(screen.getByText('Not approved yet. Don’t start.')).toBeVisible();
    expect(screen.getByText('Tires, more than 2 · Alignment')).toBeVisible();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('sees that the customer rejected the quote', async () => {
    await openAsTechnician(async (client, fields) =>
      answerQuote(client, await createOrderInStatus(client, 'awaiting_approval', fields), { status: 'rejected' }),
    );

    expect(await screen.findByText('The customer said no. Don’t start.')).toBeVisible();
    expect(screen.queryByText(/Waiting for the customer/)).toBeNull();
  });

  test('reports found work offline, with a note and a photo for the customer', async () => {
    const context = await openAsTechnician((client, fields) => createOrderInStatus(client, 'diagnosing', fields));
    await setOnline(context.phone, false);

    await pressButton('Found more work');
    await fillFields({ 'What did you find?': 'Water pump is leaking' });
    await pressButton('Take photo');
    await screen.findByLabelText(/^Photo 1/);
    await pressCheckbox('Show to customer');
    await pressButton('Flag for a quote');

    await screen.findByText('A manager sends the quote next.');
    await setOnline(context.phone, true);
    await waitForServerOrder(context.shop.client, context.order, {
      foundWorkAt: expect.any(String),
      notes: [{ text: 'Water pump is leaking', isCustomerVisible: true }],
      media: [{ uploadState: 'done', isCustomerVisible: true }],
    });
  });

  test('puts the order on hold until tomorrow', async () => {
    const context = await openAsTechnician(createOrder);

    await pressButton('Waiting for parts');
    await pressText('Tomorrow');
    await pressButton('Put on hold');

    expect(await screen.findByText('On hold until tomorrow')).toBeVisible();
    await waitForServerOrder(context.shop.client, context.order, {
      holdReason: 'Waiting for parts',
      holdUntil: expect.any(String),
    });
  });
});

test('Clear removes the flag of found work', async () => {
  const context = await openAsOwner(async (client) =>
    readBody(client.post(`/orders/${(await createOrder(client)).id}/ready-for-quote`)),
  );

  await pressButton('Clear');

  await waitForServerOrder(context.shop.client, context.order, { foundWorkAt: null });
});

test('Resume ends a hold', async () => {
  const context = await openAsOwner((client) => createOrder(client, { holdReason: 'Paint', holdUntil: '2090-01-01' }));

  await pressButton('Resume');

  await waitForServerOrder(context.shop.client, context.order, { holdReason: null, holdUntil: null });
});

test('a photo from the footer gets a caption and Show to customer in the viewer', async () => {
  const context = await openAsOwner(createOrder);
  await pressButton('Take a photo');
  await pressButton('Photo 1, uploaded');

  await pressCheckbox('Show to customer');
  await pressButton('Add a caption');
  await fillFields({ 'What it shows': 'Scored rotor' });
  await pressButton('Save');

  await waitForServerOrder(context.shop.client, context.order, {
    media: [{ caption: 'Scored rotor', isCustomerVisible: true }],
  });
});

describe('a booked order', () => {
  async function openBooking(fields) {
    const shop = await createShop();
    const order = await addLine(shop.client, await createOrder(shop.client, { arrivedAt: null, ...fields }));
    await openBoard(shop);
    await pressText('Booked');
    await pressText(order.vehicle.plate);
    return { shop, order };
  }

  test('Arrived asks for the mileage and checks the vehicle in', async () => {
    const context = await openBooking();

    await pressButton('Arrived');
    await fillFields({ Mileage: '61,480' });
    await pressButton('Check in');

    expect(await screen.findByText('Order #1 · arrived today')).toBeVisible();
    await waitForServerOrder(context.shop.client, context.order, {
      arrivedAt: expect.any(String),
      intakeMileage: 61480,
    });
  });

  test('offers a quote, and no quick sale', async () => {
    await openBooking();

    expect(await screen.findByRole('button', { name: 'Create quote' })).toBeVisible();
    expect(screen.queryByText('Approve and take payment')).toBeNull();
  });

  test('shows a missed booking', async () => {
    await openBooking({ bookedFor: '2026-03-02T15:00:00.000Z' });

    expect(await screen.findByText(/^Missed the booking for Mar/)).toBeVisible();
  });
});

test('the order shows the customer’s notes and the balance of their other orders', async () => {
  await openAsOwner(async (client) => {
    const customer = await createCustomer(client, { notes: 'Texts only' });
    const vehicle = await createVehicle(client, { customerId: customer.id });
    const unpaidOrder = await issueReceipt(client, await createOrderInStatus(client, 'ready', { vehicle }), {
      amountPaid: '40.00',
    });
    await changeStatus(client, unpaidOrder, 'delivered');
    return createOrder(client, { vehicle });
  });

  expect(await screen.findByText('Owes $60.00 on 1 other order')).toBeVisible();
  expect(screen.getByText('Texts only')).toBeVisible();
});

describe('Edit order details', () => {
  async function openOrderDetails(orderFields) {
    const shop = await createShop();
    const order = await createOrder(shop.client, orderFields);
    await openBoard(shop);
    await pressButton('Search');
    await fillFields({ 'Plate, customer, phone or order number': 'marcus' });
    await pressText(order.vehicle.plate);
    await pressButton('Edit order details');
    return shop;
  }

  const expectServerOrder = (shop, expectedFields) =>
    waitFor(async () => expect(await listServerRecords(shop, '/orders')).toMatchObject([expectedFields]));

  test('changes the time of a missed booking', async () => {
    const shop = await openOrderDetails({ arrivedAt: null, bookedFor: '2020-01-01T09:00:00Z' });

    await pressText('Not sure yet');
    await pressButton('Save');

    await expectServerOrder(shop, { arrivedAt: null, bookedFor: null });
  });

  test('records the arrival of a booked vehicle that is here', async () => {
    const shop = await openOrderDetails({ arrivedAt: null });

    await pressText('Here now');
    await pressButton('Save');

    await expectServerOrder(shop, { arrivedAt: expect.any(String) });
  });

  test('takes a PO number behind More', async () => {
    const shop = await openOrderDetails();
    await pressButton(/^More$/);

    await fillFields({ 'PO number': 'PO-7731' });
    await pressButton('Save');

    await expectServerOrder(shop, { purchaseOrderNumber: 'PO-7731' });
  });
});
