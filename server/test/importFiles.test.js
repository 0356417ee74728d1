import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Zip, ZipDeflate } from 'fflate';

import { buildWorkbook, readRecords } from './support/imports.js';

function assertRefusal(content, messagePattern) {
  return assert.rejects(readRecords(content), (error) => messagePattern.test(error.details.fieldErrors.file));
}

const SHEETS = {
  Cover: [['Alder Street Garage']],
  Cars: [
    ['Owner', 'Plate', 'Make', 'Model'],
    ['Ivy', 'AB123', 'Kia', 'Soul'],
  ],
  People: [
    ['Name', 'Phone'],
    ['Ivy', '555-0104'],
  ],
};

test('the sheet with phone numbers is the default one', async () => {
  const { summary } = await readRecords(await buildWorkbook(SHEETS));

  assert.equal(summary.sheetName, 'People');
  assert.deepEqual(summary.sheetNames, ['Cover', 'Cars', 'People']);
});

test('sheetName selects another sheet', async () => {
  assert.equal((await readRecords(await buildWorkbook(SHEETS), { sheetName: 'Cars' })).vehicles.length, 1);
});

for (const [encoding, text] of [
  ['latin1', 'Name\nRenée'],
  ['utf16le', '\ufeffName\nIvy'],
  ['utf16le', 'Name\nIvy'],
]) {
  test(`${JSON.stringify(text)} in ${encoding} is refused`, () =>
    assertRefusal(Buffer.from(text, encoding), /CSV UTF-8 or \.xlsx/));
}

test('an unclosed quote is refused with its row number', () =>
  assertRefusal('Name,Notes\nIvy,\nOmar,"Big\nDana,', /^Row 3 /));

test('a file with only a header is refused', () => assertRefusal('Name,Phone\n', /no rows/));

test('a truncated workbook is refused', async () => {
  await assertRefusal((await buildWorkbook(SHEETS)).subarray(0, 1000), /damaged/);
});

test('50,001 rows are refused', () => assertRefusal(`Name\n${'Ivy\n'.repeat(50_001)}`, /50,000 rows/));

test('a workbook over 100 MB unzipped is refused, although it declares no size', async () => {
  const chunks = [];
  const zip = new Zip((error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('xl/worksheets/sheet1.xml', { level: 1 });
  zip.add(entry);
  entry.push(new Uint8Array(100 * 1024 * 1024 + 1), true);
  zip.end();

  await assertRefusal(Buffer.concat(chunks), /100 MB/);
});
