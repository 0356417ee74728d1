import { screen } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { addMember, createShop } from '../../../dev/testing/factories';
import { importFile, readImportSample } from '../../../dev/testing/importFactories';
import {
  findHeading,
  openBoard,
  openDrawerItem,
  pressButton,
  pressCheckbox,
  pressText,
  setOnline,
} from '../support/app';
import { startCountingInput } from '../support/inputCounts';

const SHOP_SHEET = readImportSample('shop-sheet.csv');

/** Opens Settings on a phone whose file picker returns `content`. Resolves to the phone. */
async function openSettings(shop, content) {
  const file = { name: 'customers.csv', content: content && Uint8Array.from(Buffer.from(content)).buffer };
  const phone = await openBoard(shop, {
    filePicker: { pickFile: jest.fn(async () => file) },
    csvFiles: { shareText: jest.fn() },
  });
  await openDrawerItem('Settings');
  return phone;
}

async function chooseFile(shop, content) {
  const phone = await openSettings(shop, content);
  await pressText('Import customers');
  await pressButton('Choose a file');
  return phone;
}

test('4 taps from Settings import a file, of which one is in the file picker', async () => {
  const { filePicker } = await openSettings(await createShop(), SHOP_SHEET);
  const getInputCounts = startCountingInput();

  await pressText('Import customers');
  await pressButton('Choose a file');
  await pressButton('Import');

  await screen.findByText('Added 5 customers and 5 vehicles.');
  expect(getInputCounts().tapCount + filePicker.pickFile.mock.calls.length).toBe(4);
});

test('the import shows progress, and then leads to the new customers', async () => {
  await chooseFile(await createShop(), SHOP_SHEET);

  await pressButton('Import');
  expect(screen.getByText('Adding 5 customers and 5 vehicles')).toBeOnTheScreen();
  await pressButton('See customers');

  expect(await screen.findByText('Renée Albrecht')).toBeOnTheScreen();
});

test('the import uses the columns that were chosen in the preview', async () => {
  const shop = await createShop();
  await chooseFile(shop, 'Sukunimi,Etunimi\nTran,Ivy');

  await pressButton('Name: None');
  await pressCheckbox('Etunimi');
  await pressCheckbox('Sukunimi');
  await pressButton('Done');
  await screen.findByLabelText('Customers: 1');
  await pressButton('Import');

  await findHeading('Import complete');
  expect((await readBody(shop.client.get('/customers'))).items).toMatchObject([{ name: 'Ivy Tran' }]);
});

test('a row that is left out is listed, and shared with its reason', async () => {
  const { csvFiles } = await chooseFile(await createShop(), 'Name,Phone\nIvy,555-0104\n,+1 555 0105');
  await screen.findByText('1 row has no name and will be left out.');

  await pressButton('See it');
  await screen.findByText('Row 3');
  await pressButton('Share as CSV');

  expect(csvFiles.shareText).toHaveBeenCalledWith({
    fileName: 'rows-to-check.csv',
    text: `\ufeffRow,Reason,Name,Phone\r\n3,It has no customer name.,,"'+1 555 0105"`,
  });
});

test('an earlier import can be undone', async () => {
  const shop = await createShop();
  await importFile(shop.client, SHOP_SHEET);
  await openSettings(shop);
  await pressText('Import customers');

  await pressButton('Undo import');
  await pressButton('Remove them');

  expect(await screen.findByText('Removed 5 customers and 5 vehicles')).toBeOnTheScreen();
});

test('a failed import keeps its preview, and can be run again', async () => {
  const phone = await chooseFile(await createShop(), SHOP_SHEET);
  await findHeading('Columns');
  await setOnline(phone, false);
  await pressButton('Import');
  await screen.findByText(/^No connection.*Nothing will be added twice\.$/);

  await setOnline(phone, true);
  await pressButton('Import');

  expect(await findHeading('Import complete')).toBeOnTheScreen();
});

test.each([
  ['another encoding', Buffer.from('Name\nRenée', 'latin1'), /Save it as CSV UTF-8 or \.xlsx/],
  ['more than 10 MB', null, /limit of 10 MB/],
])('a file with %s shows the reason', async (_, content, messagePattern) => {
  await chooseFile(await createShop(), content);

  expect(await screen.findByText(messagePattern)).toBeOnTheScreen();
});

test('the empty Customers list offers the import', async () => {
  await openBoard(await createShop());
  await openDrawerItem('Customers');

  await pressButton('Import from a spreadsheet');

  expect(await findHeading('Import customers')).toBeOnTheScreen();
});

test('a technician’s Settings has no import', async () => {
  await openSettings(await addMember(await createShop(), 'staff'));

  await screen.findByText('Business details');
  expect(screen.queryByText('Import customers')).toBeNull();
});
