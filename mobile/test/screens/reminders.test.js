import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeNotifications } from '../../../dev/notifications.fake';
import { createApiClient, readBody } from '../../../dev/testing/apiClient';
import {
  createCustomer,
  createOrder,
  createOrderInStatus,
  createReminder,
  createShop,
  createVehicle,
  issueReceipt,
} from '../../../dev/testing/factories';
import {
  fillFields,
  findHeading,
  findOrderScreen,
  launchApp,
  openBoard,
  openDrawerItem,
  openOrder,
  pressButton,
  pressText,
  setOnline,
} from '../support/app';
import { createSignedInPhone } from '../support/phone';
import { listServerRecords } from '../support/syncedStore';

const PAST_TIME = '2020-03-01T09:00:00.000Z';

async function openReminders(reminderFields, serviceOverrides) {
  const shop = await createShop();
  await createReminder(shop.client, reminderFields);
  const phone = await openBoard(shop, serviceOverrides);
  await openDrawerItem('Reminders');
  await findHeading('Reminders');
  return { shop, phone };
}

function expectServerReminders(shop, expectedReminders) {
  return waitFor(async () => expect(await listServerRecords(shop, '/reminders')).toMatchObject(expectedReminders));
}

describe('the list', () => {
  test.each([
    [PAST_TIME, 'Overdue: 1'],
    ['2090-03-01T09:00:00.000Z', 'Later: 1'],
  ])('a reminder due at %s is under "%s"', async (dueAt, expectedHeading) => {
    await openReminders({ dueAt });

    expect(await findHeading(expectedHeading)).toBeVisible();
  });

  test('its checkbox completes a reminder', async () => {
    const { shop } = await openReminders();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Call Marcus' }));

    await expectServerReminders(shop, [{ done: true }]);
  });

  test('its checkbox reopens a done reminder', async () => {
    const { shop } = await openReminders({ done: true });

    await pressText('Done');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Call Marcus' }));

    await expectServerReminders(shop, [{ done: false }]);
  });

  test('a future time reopens a done reminder, also offline', async () => {
    const { phone } = await openReminders({ done: true, dueAt: PAST_TIME });
    await setOnline(phone, false);
    await pressText('Done');
    await pressText('Call Marcus');
    await pressText('Edit reminder');

    await pressText('In a week');
    await pressButton('Save');

    expect(await screen.findByText('Pending · 1')).toBeVisible();
  });

  test('a postponed reminder is no longer overdue', async () => {
    await openReminders({ dueAt: PAST_TIME });

    await pressText('Call Marcus');
    await pressText('Postpone');
    await pressText(/^Tomorrow, 9\sAM$/);

    expect(await findHeading('Later: 1')).toBeVisible();
  });

  test('an edit made offline arrives after reconnecting', async () => {
    const { shop, phone } = await openReminders();
    await setOnline(phone, false);

    await pressText('Call Marcus');
    await pressText('Edit reminder');
    await fillFields({ 'Remind me to': 'Text Marcus' });
    await pressButton('Save');
    await screen.findByText('Pending sync');
    await setOnline(phone, true);

    await expectServerReminders(shop, [{ title: 'Text Marcus' }]);
  });

  test('a deleted reminder is deleted on the server', async () => {
    const { shop } = await openReminders();

    await pressText('Call Marcus');
    await pressText('Delete reminder');
    await pressButton('Delete');

    await expectServerReminders(shop, []);
  });

  test('with notifications denied, it links to the settings', async () => {
    const getPermission = async () => ({ granted: false, canAskAgain: false });
    const notifications = { ...createFakeNotifications(), getPermission, openSettings: jest.fn() };
    await openReminders({}, { notifications });

    await pressButton('Turn on');

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Call Marcus')).toBeVisible();
  });
});

test('the board’s bell counts only the reminders that are due', async () => {
  const shop = await createShop();
  await createReminder(shop.client, { dueAt: PAST_TIME });
  await createReminder(shop.client, { dueAt: PAST_TIME, done: true });
  await createReminder(shop.client);

  await openBoard(shop);

  expect(screen.getByRole('button', { name: 'Reminders due: 1' })).toBeVisible();
});

test('the reminder of an order also shows on its customer', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  await createReminder(shop.client, { orderId: order.id });
  await openOrder(shop, order);

  await pressText('Marcus Webb');
  await screen.findByText(/^Customer since/);

  expect(screen.getByText('Call Marcus')).toBeVisible();
});

describe('suggestions', () => {
  test('one tap on a sent quote adds a follow-up', async () => {
    const shop = await createShop();
    const order = await createOrderInStatus(shop.client, 'awaiting_approval');
    await openOrder(shop, order);

    await pressText('Q-000001');
    await pressText('Remind me to follow up');

    await expectServerReminders(shop, [{ kind: 'quoteFollowUp', orderId: order.id }]);
  });

  test('one tap after delivery adds the next service', async () => {
    const shop = await createShop();
    const order = await issueReceipt(shop.client, await createOrderInStatus(shop.client, 'ready'));
    await openOrder(shop, order);

    await pressButton('Mark delivered');
    await pressText('Remind me of the next service');

    await expectServerReminders(shop, [{ kind: 'nextService', orderId: order.id }]);
  });
});

test('a pressed alert without a link opens the reminder list from another drawer screen', async () => {
  const shop = await createShop();
  await createReminder(shop.client, { title: 'Order more coolant' });
  const phone = await openBoard(shop);
  await openDrawerItem('Customers');
  await findHeading('Customers');

  await act(async () => phone.notifications.pressAlert({ companyId: shop.company.id }));

  expect(await screen.findByText('Order more coolant')).toBeVisible();
});

describe('a pressed alert that launches the app', () => {
  test('opens the linked customer', async () => {
    const shop = await createShop();
    const customer = await createCustomer(shop.client);
    const phone = await createSignedInPhone(shop);

    phone.notifications.pressAlert({ companyId: shop.company.id, customerId: customer.id });
    launchApp(phone);

    expect(await screen.findByText(/^Customer since/)).toBeVisible();
  });

  test('opens the linked order in another of the user’s companies', async () => {
    const shop = await createShop({ plan: 'pro' });
    const { id: companyId } = await readBody(shop.client.post('/companies', { name: 'Second Shop' }));
    const order = await createOrder(createApiClient({ accessToken: shop.accessToken, companyId }));
    const phone = await createSignedInPhone(shop);

    phone.notifications.pressAlert({ companyId, orderId: order.id, customerId: order.customerId });
    launchApp(phone);

    expect(await findOrderScreen(1)).toBeVisible();
  });
});

describe('a reminder about a customer', () => {
  async function openNextServiceMenu() {
    const shop = await createShop();
    const { id: customerId } = await createCustomer(shop.client, { phone: '(217) 555-0188' });
    await createVehicle(shop.client, { customerId });
    await createReminder(shop.client, { title: 'Next service', kind: 'nextService', customerId });
    await openBoard(shop);
    await openDrawerItem('Reminders');
    await pressText('Next service');
  }

  test('calls them', async () => {
    await openNextServiceMenu();

    await pressText('Call Marcus Webb');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:2175550188');
  });

  test('texts them with a prefilled message', async () => {
    await openNextServiceMenu();

    await pressText('Text Marcus Webb');

    const message =
      'Hi, this is Test Motors. Your Toyota RAV4 is due for its next service. When would you like to bring it in?';
    expect(Linking.openURL).toHaveBeenLastCalledWith(`sms:2175550188&body=${encodeURIComponent(message)}`);
  });
});
