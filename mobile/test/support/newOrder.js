import { createShop, createVehicle } from '../../../dev/testing/factories';
import { fillFields, openBoard, pressButton, pressText } from './app';

export async function openNewOrder(shop, query) {
  await openBoard(shop);
  await pressButton('New order');
  await fillFields({ 'Plate, name or phone': query });
}

export async function pickReturningVehicle() {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: '8XPD917', mileage: 56902 });
  await openNewOrder(shop, 'xpd');
  await pressText('8XPD917');
  await fillFields({ 'What’s wrong?': 'Grinding noise' });
  return shop;
}
