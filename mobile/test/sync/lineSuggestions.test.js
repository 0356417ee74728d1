import { addLine, createOrder, createShop } from '../../../dev/testing/factories';
import { selectMatchingSuggestions } from '../../src/screens/lines/lineSuggestionSelectors';
import { buildDeleteItemWrite } from '../../src/sync/queueWrites';
import { openStore, queueOffline } from '../support/syncedStore';

async function createOrderWithLine({ client }, lineFields) {
  return addLine(client, await createOrder(client), lineFields);
}

const listSuggestions = ({ store }, query) => selectMatchingSuggestions(store.getState(), query);

test('a line is suggested by its part number', async () => {
  const shop = await createShop();
  await createOrderWithLine(shop, { description: 'State inspection' });
  await createOrderWithLine(shop, { description: 'Tire disposal', qty: '4', partNumber: 'TD-44' });

  expect(listSuggestions(await openStore(shop), 'td44')).toMatchObject([{ description: 'Tire disposal', qty: '4' }]);
});

test('a line is suggested with its own tax rate', async () => {
  const shop = await createShop({ partTaxRate: '0.0825' });
  await createOrderWithLine(shop, { description: 'State inspection', taxRate: '0' });

  expect(listSuggestions(await openStore(shop), 'inspect')).toMatchObject([{ taxRate: '0', hasOwnTaxRate: true }]);
});

test('the price of a line that was removed offline is not suggested', async () => {
  const shop = await createShop();
  await createOrderWithLine(shop, { unitPrice: '50.00' });
  const { lines } = await createOrderWithLine(shop, { unitPrice: '5000.00' });
  const app = await openStore(shop);

  await queueOffline(app, buildDeleteItemWrite('deleteLine', lines[0]));

  expect(listSuggestions(app, 'pads')).toMatchObject([{ unitPrice: '50.00' }]);
});
