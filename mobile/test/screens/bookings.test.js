import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createOrder, createShop, createVehicle } from '../../../dev/testing/factories';
import { fillFields, findOrderScreen, openBoard, pressButton, pressText, setOnline } from '../support/app';
import { pickReturningVehicle } from '../support/newOrder';
import { listServerRecords } from '../support/syncedStore';

test('a caller’s vehicle is booked offline without a plate or a date', async () => {
  const phone = await openBoard(await createShop());
  await setOnline(phone, false);
  await pressButton('New order');
  await pressText('New vehicle');
  await fillFields({ Make: 'Kia', Model: 'Soul', 'Customer name': 'Ana', 'What’s wrong?': 'Rattle' });

  await pressButton('No plate');
  await pressText('Not here yet');
  await pressButton('Book it');

  await pressButton('Back');
  await pressButton('Booked: 1');
  expect(screen.getByRole('button', { name: 'No plate' })).toHaveTextContent(/Kia SoulNo date/);
});

test('a booking is saved with its time and without the hidden mileage', async () => {
  const shop = await pickReturningVehicle();
  await fillFields({ Mileage: '5' });
  await pressText('Not here yet');
  await pressText(/^Tomorrow, 9\sAM$/);

  await pressButton('Book it');

  await findOrderScreen(1);
  const bookedFor = new Date(addDays(Date.now(), 1).setHours(9, 0, 0, 0)).toISOString();
  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ arrivedAt: null, bookedFor, intakeMileage: null }]);
});

test('an order that is started under Booked is a booking, and the board returns there', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123' });
  await openBoard(shop);
  await pressButton('Booked: 0');
  await pressButton('New order');
  await fillFields({ 'Plate, name or phone': 'ab1' });
  await pressText('AB-123');
  await fillFields({ 'What’s wrong?': 'Rattle' });

  await pressButton('Book it');

  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'AB-123' })).toHaveTextContent(/Booked/);
});

test('a vehicle that was booked without a plate gets it on arrival', async () => {
  const shop = await createShop();
  const vehicle = await createVehicle(shop.client, { hasPlate: false });
  await createOrder(shop.client, { vehicle, arrivedAt: null });
  await openBoard(shop);
  await pressButton('Booked: 1');
  await pressText('No plate');
  await pressButton('Arrived');

  await fillFields({ Plate: 'ab 123' });
  await pressButton('Check in');

  await waitFor(async () =>
    expect(await listServerRecords(shop, '/orders')).toMatchObject([
      { arrivedAt: expect.any(String), vehicle: { plate: 'AB-123', hasPlate: true } },
    ]),
  );
});
