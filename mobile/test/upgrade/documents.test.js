// Documents that release 1.0.0 issued must still print their content. Their layout and labels may change.

import { waitFor } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/factories';
import { BLUE_LOGO_DATA_URL } from '../../../dev/testing/logoImages';
import { RELEASED_DOCUMENT_TEXTS, RELEASED_ORDERS } from '../../../dev/testing/releases/releasedData';
import { loadDocumentContent, presentDocument } from '../../src/actions/documentActions';
import { selectOrders } from '../../src/store/recordSelectors';
import { launchApp, openDrawerItem, pressButton, pressText } from '../support/app';
import { launchStore } from '../support/phone';
import { listServerRecords } from '../support/syncedStore';
import { createReleasedPhone, startUpgradedServer } from './releasedPhone';

const NUMBER_OR_NONZERO_AMOUNT = /[QR]-\d{6}|\$(?!0\.00)[\d,]+\.\d\d/g;
const DOCUMENT_NUMBERS = listDocuments(RELEASED_ORDERS).flatMap(({ record }) => record.number ?? []);

function listDocuments(orders) {
  return orders.flatMap((order) => [
    ...order.quotes.map((record) => ({ kind: 'quote', order, record })),
    ...order.receipts.map((record) => ({ kind: 'receipt', order, record })),
  ]);
}

function findDocument(orders, number) {
  return listDocuments(orders).find(({ record }) => record.number === number);
}

function extractText(html) {
  return html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&amp;|&#38;/g, '&')
    .replace(/\s+/g, ' ');
}

/** Returns the numbers, amounts and typed texts that release 1.0.0 printed on the document. */
function listReleasedContent(number) {
  const { snapshot, lines, approvedByName, voidReason } = findDocument(RELEASED_ORDERS, number).record;
  const { shop, customer, vehicle, order, approval, terms } = snapshot;
  const releasedText = RELEASED_DOCUMENT_TEXTS[number].join(' ');
  const typedValues = [
    ...[shop, customer, vehicle].flatMap(Object.values),
    ...lines.map((line) => line.description),
    order.complaint,
    approvedByName ?? approval?.approvedByName,
    voidReason,
    terms,
  ];
  const typedTexts = typedValues.flatMap((value) => value?.toString().split('\n') ?? []);
  return [...releasedText.match(NUMBER_OR_NONZERO_AMOUNT), ...typedTexts.filter((text) => releasedText.includes(text))];
}

function listMissingTexts(html, expectedTexts) {
  return expectedTexts.filter((text) => !extractText(html).includes(text));
}

async function createOfflinePhone() {
  const phone = await createReleasedPhone();
  phone.network.setOnline(false);
  return phone;
}

const getSharedHtml = (phone) => phone.pdf.sharePdf.mock.lastCall[0].html;

/** Resolves to the HTML of the document with `number` in `orders`, which default to the cached ones. */
async function printDocument(number, orders) {
  const phone = await createOfflinePhone();
  const store = await launchStore(phone);
  const source = findDocument(orders ?? selectOrders(store.getState()), number);
  await store.dispatch(presentDocument('sharePdf', await store.dispatch(loadDocumentContent(source))));
  return getSharedHtml(phone);
}

describe('from the cache', () => {
  test.each(DOCUMENT_NUMBERS)('%s prints its released content', async (number) => {
    expect(listMissingTexts(await printDocument(number), listReleasedContent(number))).toEqual([]);
  });

  test('a receipt prints the stored logo', async () => {
    expect(await printDocument('R-000003')).toContain(BLUE_LOGO_DATA_URL);
  });

  test('a service record prints the released visit', async () => {
    const phone = await createOfflinePhone();
    launchApp(phone);
    await openDrawerItem('Customers');
    await pressText('Marcus Webb');
    await pressText('2019 Toyota RAV4');

    await pressButton('Share service record');

    await waitFor(() => expect(phone.pdf.sharePdf).toHaveBeenCalled());
    const expectedTexts = ['KLM-482', '2T3W1RFV0KW012345', '58,200 mi', 'Front brake pads', 'Replace front pads'];
    expect(listMissingTexts(getSharedHtml(phone), expectedTexts)).toEqual([]);
  });
});

describe('from the upgraded database', () => {
  let stopServer;
  let orders;

  beforeAll(async () => {
    stopServer = await startUpgradedServer();
    orders = await listServerRecords(await createUser('owner@lakeview.example'), '/orders');
  });

  afterAll(() => stopServer());

  test.each(DOCUMENT_NUMBERS)('%s prints its released content', async (number) => {
    expect(listMissingTexts(await printDocument(number, orders), listReleasedContent(number))).toEqual([]);
  });
});
