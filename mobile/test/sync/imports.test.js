import { createShop } from '../../../dev/testing/factories';
import { runImport } from '../../src/actions/importActions';
import { buildCustomerWrite, listServerRecords, openStore, queueOffline } from '../support/syncedStore';

test('an import does not start while a new customer of this phone cannot be sent', async () => {
  const shop = await createShop();
  const { phone, store } = await openStore(shop);
  await queueOffline({ phone, store }, buildCustomerWrite('Priya Nair'));
  phone.network.stubResponse('POST /customers', { status: 429, body: { code: 'rate_limited' } });
  phone.network.setOnline(true);

  const importPromise = store.dispatch(runImport({ file: { content: 'Name\nPriya Nair' } }));

  await expect(importPromise).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await listServerRecords(shop, '/customers')).toEqual([]);
});
