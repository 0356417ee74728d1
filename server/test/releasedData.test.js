import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildCustomerSearchText, buildVehicleSearchText, listDocumentNames } from '@hoistbook/domain';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { createUser } from '../../dev/testing/factories.js';
import { BLUE_LOGO_DATA_URL, RED_LOGO_DATA_URL } from '../../dev/testing/logoImages.js';
import { requestSignedUrl } from '../../dev/testing/mediaFactories.js';
import {
  getFixturePath,
  RELEASED_COMPANY,
  RELEASED_ORDERS,
  RELEASED_PHONE,
  RELEASED_RESPONSES,
  setClockToUpgradeTime,
} from '../../dev/testing/releases/releasedData.js';
import { restoreReleasedData } from '../../dev/testing/releases/restoreReleasedData.js';
import { cleanUpAfter } from './support/mediaCleanup.js';
import { setUpTestServer } from './support/testServer.js';

// A migration may rebuild these.
const INTERNAL_FIELD_NAMES = ['syncVersion', 'searchText'];

const REPORT_FIELD_NAMES = [
  'billedTotal',
  'partsTotal',
  'laborTotal',
  'taxTotal',
  'taxByRate',
  'collectedTotal',
  'collectedByMethod',
];

setClockToUpgradeTime();
const { services } = await setUpTestServer({ restoreData: restoreReleasedData });
const { client } = await createUser('owner@lakeview.example');

const findOrder = (number) => RELEASED_ORDERS.find((order) => order.number === number);
const sortById = (records) => records.toSorted((left, right) => left.id.localeCompare(right.id));

/** Like `assert.deepEqual`, but an object in `actual` may have more fields. `valuePath` names the value in a failure. */
function assertValuesUnchanged(actual, expected, valuePath) {
  if (actual && expected && typeof expected === 'object') {
    // For an array, the names include `length`.
    for (const name of Object.getOwnPropertyNames(expected).filter((key) => !INTERNAL_FIELD_NAMES.includes(key))) {
      assertValuesUnchanged(actual[name], expected[name], `${valuePath}.${name}`);
    }
  } else {
    assert.equal(actual, expected, `${valuePath} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
  }
}

function downloadFile(signedUrl) {
  return readBody(requestSignedUrl('get', signedUrl).responseType('blob'));
}

async function downloadLogo({ logoStorageKey }) {
  const { dataUrl } = await readBody(client.get(`/companies/${logoStorageKey}`).accept('json'));
  return dataUrl;
}

for (const path of ['/account', '/subscription', '/team', '/customers', '/vehicles', '/orders', '/reminders']) {
  test(`GET ${path} returns the released values`, async () => {
    assertValuesUnchanged(await readBody(client.get(path)), RELEASED_RESPONSES[path], path);
  });
}

test('GET /companies/:id returns the released values', async () => {
  const path = `/companies/${RELEASED_COMPANY.id}`;

  assertValuesUnchanged(await readBody(client.get(path)), RELEASED_RESPONSES[path], path);
});

test('GET /orders/:id returns the released values', async () => {
  for (const order of RELEASED_ORDERS) {
    assertValuesUnchanged(await readBody(client.get(`/orders/${order.id}`)), order, `order ${order.number}`);
  }
});

test('a first sync returns the released records of the cached period', async () => {
  const expectedRecordsByName = {
    members: RELEASED_RESPONSES['/team'].items,
    customers: RELEASED_RESPONSES['/customers'].items,
    vehicles: RELEASED_RESPONSES['/vehicles'].items,
    orders: RELEASED_ORDERS.filter((order) => order.number !== 1),
    reminders: RELEASED_RESPONSES['/reminders'].items,
  };

  const page = await readBody(client.get('/sync'));

  for (const [name, expectedRecords] of Object.entries(expectedRecordsByName)) {
    assertValuesUnchanged(sortById(page[name]), sortById(expectedRecords), name);
  }
});

// Neither period separates a receipt from its void.
for (const endDate of ['2025-11-30', '2026-03-31']) {
  test(`the report from 2025-11-01 to ${endDate} has the released totals`, async () => {
    const path = `/reports/summary?startDate=2025-11-01&endDate=${endDate}`;

    const summary = await readBody(client.get(path));

    for (const name of REPORT_FIELD_NAMES) {
      assertValuesUnchanged(summary[name], RELEASED_RESPONSES[path][name], name);
    }
  });
}

test('the technician sees only the assigned open order', async () => {
  const technician = await createUser('technician@lakeview.example');

  const { items } = await readBody(technician.client.get('/orders?state=open'));

  assert.deepEqual(
    items.map((order) => order.number),
    [5],
  );
});

test('a released refresh token is accepted', async () => {
  const { refreshToken } = RELEASED_PHONE.tokens;

  const response = await createApiClient().post('/auth/refresh', { refreshToken });

  assert.equal(response.status, 200);
});

test('the current logo is served', async () => {
  assert.equal(await downloadLogo(RELEASED_COMPANY), BLUE_LOGO_DATA_URL);
});

test('the replaced logo of an old receipt is served', async () => {
  assert.equal(await downloadLogo(findOrder(1).receipts[0].snapshot.shop), RED_LOGO_DATA_URL);
});

test('a photo and its thumbnail are served after the media cleanup', async () => {
  const [{ id, storageKey }] = findOrder(5).media;
  await cleanUpAfter(services, '14 days');

  const { url, thumbnailUrl } = await readBody(client.get(`/media/${id}`));

  assert.deepEqual(await downloadFile(url), readFileSync(getFixturePath('media', storageKey)));
  assert.deepEqual(await downloadFile(thumbnailUrl), readFileSync(getFixturePath('media', `${storageKey}.thumbnail`)));
});

test('a released customer has the current search text', async () => {
  const { items } = await readBody(client.get('/customers'));

  assert.deepEqual(
    items.map((customer) => customer.searchText),
    items.map(buildCustomerSearchText),
  );
});

test('a released vehicle has the current search text, with the names on its documents', async () => {
  const listWords = (searchText) => searchText.split('\n').map((line) => line.split(' ').sort());

  const { items } = await readBody(client.get('/vehicles'));

  for (const { searchText, ...vehicle } of items) {
    const names = RELEASED_ORDERS.filter((order) => order.vehicleId === vehicle.id).flatMap(listDocumentNames);
    assert.deepEqual(listWords(searchText), listWords(buildVehicleSearchText(vehicle, names)));
  }
});
