import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { omitFields, pickEditableFields } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { createCustomer, createShop, createVehicle } from '../../dev/testing/factories.js';
import { importFile } from '../../dev/testing/importFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

describe('Hoistbook’s own exports', async () => {
  const source = await createShop();
  for (const [customerFields, ...vehicles] of [
    [
      {
        name: '=Lake; "Roofing", Inc.',
        phone: '+1 217 555 0170',
        taxId: '012345',
        isTaxExempt: true,
        paymentTermDays: 30,
      },
      { plate: '12E345', make: 'Saab', model: '9-3', year: 2008, mileage: 123456, vin: '4S4BRBCC0C3000001' },
      { plate: 'MAR-2019', make: 'Land Rover', model: '2.5', color: '-' },
    ],
    [
      {
        name: 'Omar Haddad',
        phone: '0612345678',
        address: '12 Mill Road\nSpringfield',
        notes: '- cash\n\n- no  texts',
      },
      { plate: 'NONE' },
    ],
    [{ name: 'Omar Haddad', phone: null }, { plate: 'AB-123' }, { hasPlate: false }, { hasPlate: false }],
    [
      { name: 'Omar Haddad', phone: null, notes: 'N/A' },
      { plate: 'AB123', vin: '4S4BRBCC0C3000001' },
    ],
    [{ name: "'t Hooft", phone: '555-0101 / 555-0102', email: 'hooft@mail.example', notes: "'69" }],
  ]) {
    const customer = await createCustomer(source.client, customerFields);
    for (const vehicleFields of vehicles) {
      await createVehicle(source.client, { customerId: customer.id, ...vehicleFields });
    }
  }

  async function importExport(client, exportName, locale) {
    const { text } = await source.client.get(`/exports/${exportName}.csv`).query({ locale });
    return importFile(client, text);
  }

  /** Lists each customer with their vehicles as JSON, without ids or generated plates. */
  async function describeShop(client) {
    const { customers, vehicles } = await readBody(client.get('/sync'));
    const describeVehicle = (vehicle) =>
      JSON.stringify(
        omitFields(pickEditableFields('vehicle', vehicle), vehicle.hasPlate ? ['customerId'] : ['customerId', 'plate']),
      );
    const describeCustomer = (customer) => [
      JSON.stringify(pickEditableFields('customer', customer)),
      ...vehicles
        .filter(({ customerId }) => customerId === customer.id)
        .map(describeVehicle)
        .sort(),
    ];
    return customers.map(describeCustomer).sort();
  }

  for (const locale of ['en-US', 'de-DE', 'de-CH']) {
    test(`in ${locale} give another shop the same records`, async () => {
      const { client } = await createShop();

      await importExport(client, 'customers', locale);
      await importExport(client, 'vehicles', locale);

      assert.deepEqual(await describeShop(client), await describeShop(source.client));
    });
  }

  for (const exportName of ['customers', 'vehicles']) {
    test(`${exportName}.csv adds nothing to its own shop`, async () => {
      const { id, problemRows } = await importExport(source.client, exportName, 'en-US');

      assert.deepEqual({ id, problemRows }, { id: null, problemRows: [] });
    });
  }
});
