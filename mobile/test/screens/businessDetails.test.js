import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, addPayment, createOrderInStatus, createShop, sendQuote } from '../../../dev/testing/factories';
import { BLUE_LOGO_DATA_URL, RED_LOGO_DATA_URL, uploadLogo } from '../../../dev/testing/logoImages';
import { loadLogoDataUrl } from '../../src/actions/logoActions';
import { fillFields, findHeading, openBoard, openDrawerItem, pressButton, pressText, setOnline } from '../support/app';
import { launchStore } from '../support/phone';

async function openBusinessDetails(shop, pickLogo = async () => RED_LOGO_DATA_URL) {
  const phone = await openBoard(shop, { logoPicker: { pickLogo } });
  await openDrawerItem('Settings');
  await pressText('Business details');
  return phone;
}

const getCompany = ({ client, company }) => readBody(client.get(`/companies/${company.id}`));

function waitForCompany(shop, expectedFields) {
  return waitFor(async () => expect(await getCompany(shop)).toMatchObject(expectedFields));
}

test('rates are read as people type them, also in a read-only company', async () => {
  const shop = await createShop({ plan: 'none', laborTaxRate: '0.05' });
  await openBusinessDetails(shop);

  await fillFields({ 'Labor rate': ' $110,5 ', 'Tax on parts': '8,875%', 'Tax on labor': '' });
  await pressButton('Save');

  await waitForCompany(shop, { laborRate: '110.50', partTaxRate: '0.08875', laborTaxRate: '0' });
});

test('the pickers set the currency, the time zone and the paper', async () => {
  const shop = await createShop();
  await openBusinessDetails(shop);

  await pressButton('Currency: USD');
  await fillFields({ 'Name or code': 'brazil' });
  await pressText('Brazilian Real');
  await pressButton('Time zone: UTC');
  await fillFields({ 'City, country or zone': 'são paulo' });
  await pressText('Sao Paulo');
  await pressButton('Paper: Letter');
  await pressText('A4');
  await pressButton('Save');

  await waitForCompany(shop, { currency: 'BRL', timeZone: 'America/Sao_Paulo', paperSize: 'a4' });
});

test('a new labor line takes the rates that were saved offline', async () => {
  const shop = await createShop({ laborRate: '90' });
  const order = await createOrderInStatus(shop.client, 'received');
  const phone = await openBusinessDetails(shop);
  await setOnline(phone, false);
  await fillFields({ 'Labor rate': '125', 'Tax on labor': '5' });
  await pressButton('Save');

  await openDrawerItem('Shop board');
  await pressText(order.vehicle.plate);
  await pressButton('Add work');
  await pressButton('New part');
  await pressText('Labor');

  expect(screen.getByDisplayValue('125.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax')).toHaveDisplayValue('5');
});

test('a name and a logo saved offline reach the server after reconnecting', async () => {
  const shop = await createShop();
  const phone = await openBusinessDetails(shop);
  await setOnline(phone, false);
  await fillFields({ 'Shop name': 'Northside Auto' });
  await pressButton('Add logo');
  await pressButton('Save');
  await screen.findByText('Pending sync');

  await setOnline(phone, true);

  await waitForCompany(shop, { name: 'Northside Auto', logoUrl: expect.any(String) });
  const { logoUrl } = await getCompany(shop);
  expect(await readBody(shop.client.get(logoUrl).accept('json'))).toEqual({ dataUrl: RED_LOGO_DATA_URL });
});

test('removing the logo brings back the initials', async () => {
  const shop = await createShop();
  await uploadLogo(shop);
  await openBusinessDetails(shop);

  await pressButton('Change logo');
  await pressText('Remove logo');
  await pressButton('Save');

  await waitForCompany(shop, { logoStorageKey: null });
  expect(screen.getByText('TM', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an unreadable image gets its own message', async () => {
  await openBusinessDetails(await createShop(), () => Promise.reject(new Error('cannot decode')));

  await pressButton('Add logo');

  expect(await screen.findByText('Couldn’t read that image. Choose another one.')).toBeOnTheScreen();
});

test('the current logo and that of an earlier quote are stored before a PDF needs them', async () => {
  const shop = await createShop();
  const earlier = await uploadLogo(shop, RED_LOGO_DATA_URL);
  await sendQuote(shop.client, await createOrderInStatus(shop.client, 'diagnosing'));
  const current = await uploadLogo(shop, BLUE_LOGO_DATA_URL);
  const phone = await openBoard(shop);
  await waitFor(() => expect([...phone.storage.values.keys()].filter((key) => key.includes(':logo:'))).toHaveLength(2));

  await setOnline(phone, false);
  const { dispatch } = await launchStore(phone);

  expect(await dispatch(loadLogoDataUrl(earlier.logoStorageKey))).toBe(RED_LOGO_DATA_URL);
  expect(await dispatch(loadLogoDataUrl(current.logoStorageKey))).toBe(BLUE_LOGO_DATA_URL);
});

test('Preview PDF shows the details as typed and saves nothing', async () => {
  const shop = await createShop();
  const phone = await openBusinessDetails(shop);
  await fillFields({ 'Shop name': 'Pads & Rotors', 'Labor rate': '200', 'Terms on quotes': 'We call first.' });
  await pressButton('Add logo');

  await pressButton('Preview PDF');

  await waitFor(() => expect(phone.pdf.previewPdf).toHaveBeenCalledTimes(1));
  const [{ html }] = phone.pdf.previewPdf.mock.lastCall;
  for (const expectedText of ['Pads &amp; Rotors', '$300.00', 'We call first.', RED_LOGO_DATA_URL]) {
    expect(html).toContain(expectedText);
  }
  expect(await getCompany(shop)).toMatchObject({ name: 'Test Motors', logoStorageKey: null });
});

test('raising the next quote number asks first', async () => {
  const shop = await createShop();
  await openBusinessDetails(shop);

  await fillFields({ 'Next quote': 'Q-000500' });
  await pressButton('Save');
  await screen.findByText('Your next quote will be Q-000500. You can’t go back to a lower number.');
  await pressButton('Skip ahead');

  await waitForCompany(shop, { nextQuoteNo: 500 });
});

test('lowering the next order number shows an error beside the field', async () => {
  const shop = await createShop();
  await createOrderInStatus(shop.client, 'received');
  await openBusinessDetails(shop);

  await fillFields({ 'Next order': '1' });
  await pressButton('Save');

  expect(await screen.findByText('Numbers only go up. Enter 2 or more.')).toBeOnTheScreen();
});

test('a locked currency shows the reason', async () => {
  const shop = await createShop();
  await addPayment(shop.client, await createOrderInStatus(shop.client, 'received'));
  await openBusinessDetails(shop);

  await pressButton('Currency: USD');

  expect(await findHeading('The currency is locked')).toBeOnTheScreen();
});

test('a currency that the server refuses does not hold back the other fields', async () => {
  const shop = await createShop();
  const phone = await openBusinessDetails(shop);
  await setOnline(phone, false);
  await fillFields({ Address: '9 Birch Road' });
  await pressButton('Currency: USD');
  await fillFields({ 'Name or code': 'eur' });
  await pressText('Euro');
  await pressButton('Save');
  await addPayment(shop.client, await createOrderInStatus(shop.client, 'received'));

  await setOnline(phone, true);

  await waitForCompany(shop, { address: '9 Birch Road', currency: 'USD' });
});

test('a manager reads the details and cannot edit them', async () => {
  const shop = await createShop({ laborRate: '110' });

  await openBusinessDetails(await addMember(shop, 'manager'));

  expect(await screen.findByText('$110.00 an hour')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});

test('the markup and shop supplies are saved with the phone’s locale', async () => {
  const shop = await createShop();
  await openBusinessDetails(shop);

  await pressButton('More');
  await fillFields({ 'Parts markup': '50', 'Shop supplies': '4,5 %', 'Supplies limit': '$25' });
  await pressButton('Save');

  await waitFor(async () =>
    expect(await readBody(shop.client.get(`/companies/${shop.company.id}`))).toMatchObject({
      partsMarkupRate: '0.5',
      suppliesRate: '0.045',
      suppliesCap: '25.00',
      locale: 'en-US',
    }),
  );
});
