import { createOrderInStatus, createShop } from '../../../dev/testing/factories';
import { selectOrder, selectOrderCustomer, selectOrderVehicle } from '../../src/store/recordSelectors';
import { openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';

function getShownNames({ store }, orderId) {
  const order = selectOrder(store.getState(), orderId);
  return [selectOrderCustomer(store.getState(), order).name, selectOrderVehicle(store.getState(), order).plate];
}

/** Corrects the name and plate of a delivered order offline, and then queues the delete that `buildDelete` returns. */
async function renameAndDelete(buildDelete) {
  const shop = await createShop();
  const order = await createOrderInStatus(shop.client, 'delivered');
  const [app, otherApp] = [await openStore(shop), await openStore(shop)];
  await queueOffline(app, { type: 'updateCustomer', payload: { id: order.customerId, name: 'Marcus Webber' } });
  await queueOffline(app, { type: 'updateVehicle', payload: { id: order.vehicleId, plate: 'AB-124' } });
  await queueOffline(app, buildDelete(order));
  return { app, otherApp, orderId: order.id };
}

describe.each([
  ['customer', (order) => ({ type: 'deleteCustomer', payload: { id: order.customerId } })],
  ['vehicle', (order) => ({ type: 'deleteVehicle', payload: { id: order.vehicleId } })],
])('an order of a deleted %s shows the corrected name and plate', (recordType, buildDelete) => {
  test('while the delete waits', async () => {
    const { app, orderId } = await renameAndDelete(buildDelete);

    expect(getShownNames(app, orderId)).toEqual(['Marcus Webber', 'AB-124']);
  });

  test('on every phone after a sync', async () => {
    const { app, otherApp, orderId } = await renameAndDelete(buildDelete);

    await reconnectAndSync(app);
    await reconnectAndSync(otherApp);

    expect(getShownNames(app, orderId)).toEqual(['Marcus Webber', 'AB-124']);
    expect(getShownNames(otherApp, orderId)).toEqual(['Marcus Webber', 'AB-124']);
  });
});
