import { act, waitFor } from '@testing-library/react-native';

import { createOrder, createShop } from '../../../dev/testing/factories';
import { fillFields, findHeading, findOrderScreen, openOrder, pressButton, pressText } from '../support/app';
import { createDateTimePicker } from '../support/dateTimePicker';

test('Reminder: one due in 2 minutes fires a notification that opens the linked order', async () => {
  const shop = await createShop();
  const dueDate = new Date(Date.now() + 2 * 60_000);
  const order = await createOrder(shop.client);
  const { notifications } = await openOrder(shop, order, { DateTimePicker: createDateTimePicker(dueDate) });
  await pressButton('Add reminder');
  await fillFields({ 'Remind me to': 'Order the rotors' });
  await pressText('Pick…');
  await pressButton('Save');
  await pressButton('Back');
  await findHeading('Shop board');
  await waitFor(async () => expect(await notifications.listScheduledAlerts()).toHaveLength(1));

  const [alert] = notifications.deliverDueAlerts(dueDate.getTime());
  await act(async () => notifications.pressAlert(alert));

  expect(alert).toMatchObject({ title: 'Order the rotors', dueAt: dueDate.toISOString() });
  expect(await findOrderScreen(1)).toBeVisible();
});
