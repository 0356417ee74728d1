import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  amountSchema,
  parseTypedDecimal,
  parseTypedInteger,
  parseTypedPercent,
  parseTypedQuantity,
} from '../src/index.js';

const parsePrice = (text, decimalSeparator) => amountSchema.safeParse(parseTypedDecimal(text, decimalSeparator));

for (const [text, expected] of [
  ['15,65', '15.65'],
  ['15.65', '15.65'],
  [' 15.65 ', '15.65'],
  ['$15.65', '15.65'],
  ['15,65 €', '15.65'],
  ['R$ 15,65', '15.65'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1 234,5', '1234.50'],
  ['1\u202f234,5', '1234.50'],
  ["1'234.50", '1234.50'],
  ['1,234,567', '1234567.00'],
  ['1,23,456.70', '123456.70'],
  ['.5', '0.50'],
  ['12.', '12.00'],
  ['$120/hr', '120.00'],
  ['007', '7.00'],
]) {
  test(`the typed price ${JSON.stringify(text)} is ${expected} with either decimal separator`, () => {
    assert.equal(parsePrice(text, '.').data, expected);
    assert.equal(parsePrice(text, ',').data, expected);
  });
}

test('"1,234" is 1234.00 where the decimal separator is a dot', () => {
  assert.equal(parsePrice('1,234', '.').data, '1234.00');
});

test('"1.234" is 1234.00 where the decimal separator is a comma', () => {
  assert.equal(parsePrice('1.234', ',').data, '1234.00');
});

test('"12.435" gets a message about two decimals where the decimal separator is a dot', () => {
  assert.equal(parsePrice('12.435', '.').error.issues[0].message, 'Prices have at most two decimals.');
});

for (const text of ['', 'abc', '1 5', '1.2.3', '1,23,4', '12k', '1e3', '.', '1$5', '1.234.56']) {
  test(`the typed price ${JSON.stringify(text)} is rejected`, () => {
    assert.equal(parsePrice(text, '.').error.issues[0].message, 'Enter an amount, like 49.90.');
  });
}

for (const text of ['61,480', '61 480', '61.480', '61480 mi', '61,480km']) {
  test(`the typed mileage "${text}" is 61480`, () => {
    assert.equal(parseTypedInteger(text), '61480');
  });
}

for (const text of ['8.875', '8,875', '8.875 %']) {
  test(`the typed percent "${text}" is the rate 0.08875`, () => {
    assert.equal(parseTypedPercent(text), '0.08875');
  });
}

test('an amount of money is not read as a percent', () => {
  assert.equal(parseTypedPercent('$20'), '$20');
});

for (const [text, expected] of [
  ['1:30', '1.5'],
  ['0:20', '0.333'],
  ['1,5 h', '1.5'],
]) {
  test(`the typed quantity "${text}" is ${expected}`, () => {
    assert.equal(parseTypedQuantity(text, '.'), expected);
  });
}

for (const [text, expectedDecimal] of [
  ['٢٥٠', '250'],
  ['\u200f١٬٢٥٠٫٥٠', '1250.5'],
  ['۲۵۰', '250'],
  ['२५०.५', '250.5'],
]) {
  test(`the digits of "${text}" are read as ${expectedDecimal}`, () => {
    assert.equal(parseTypedDecimal(text, '.'), expectedDecimal);
  });
}
