import { createCustomer, createShop, createVehicle } from '../../../dev/testing/factories';
import { mergeVehicles } from '../../src/screens/sync/mergeVehicles';
import { buildCheckInWrites, openStore, queueOffline, reconnectAndSync } from '../support/syncedStore';

test.each([{ notes: 'Call first' }, { isTaxExempt: true }, { paymentTermDays: 30 }])(
  'merging a vehicle asks for its owner when the entered customer has the owner’s name and %j',
  async (customerFields) => {
    const shop = await createShop();
    const app = await openStore(shop);
    const writes = buildCheckInWrites({ plate: 'AB-123' });
    Object.assign(writes[0].payload, customerFields);
    await queueOffline(app, ...writes);
    const owner = await createCustomer(shop.client, { name: 'Priya Nair' });
    await createVehicle(shop.client, { plate: 'AB-123', customerId: owner.id });
    await reconnectAndSync(app);
    const state = app.store.getState();
    const openOverlay = jest.fn();

    await mergeVehicles.applyFix({ entry: state.outbox[0], state, dispatch: app.store.dispatch, openOverlay });

    expect(openOverlay).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ title: 'Who owns AB-123?' }));
  },
);
