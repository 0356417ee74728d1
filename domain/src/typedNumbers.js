import Big from 'big.js';

// Each parser returns a canonical decimal string. Text that is not a number is returned trimmed and otherwise
// unchanged, so that the field's schema reports it.

const UNIT_PATTERN = /^[a-z]{0,2}\p{Sc}|(\p{Sc}|%|\/?\s*(hours?|hrs?|h)|miles|mi|km)$/giu;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(\d{2,3}\1)*\d{3}$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;
const DIGIT_PATTERN = /\p{Nd}/u;
const ARABIC_SYMBOLS = { '٫': '.', '٬': '’', '،': ',', '٪': '%' };

/** Unicode encodes the digits of every script in consecutive runs from 0 to 9. */
function convertToAsciiDigit(digit) {
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(digit.codePointAt(0) - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Converts the digits and separators of any script to ASCII, and removes invisible direction marks. */
export function normalizeNumerals(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/[٫٬،٪]/g, (symbol) => ARABIC_SYMBOLS[symbol])
    .trim();
}

function removeGroupSeparators(integerText) {
  return GROUPED_INTEGER_PATTERN.test(integerText) ? integerText.replace(/\D/g, '') : integerText;
}

function parseUnsignedNumber(text, decimalSeparator) {
  const isLocaleDecimal = decimalSeparator !== null && AMBIGUOUS_PATTERN.exec(text)?.[1] === decimalSeparator;
  const integer = removeGroupSeparators(text);
  if (/^\d+$/.test(integer) && !isLocaleDecimal) {
    return integer;
  }
  const [, integerText = '', separator, fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  const digits = removeGroupSeparators(integerText);
  const isValid = /^\d+$/.test(digits + fraction) && !integerText.includes(separator);
  return isValid ? `${digits || 0}.${fraction || 0}` : null;
}

function parseNumber(text, decimalSeparator) {
  const signedText = normalizeNumerals(text).replace(UNIT_PATTERN, '').trim();
  const sign = signedText.startsWith('-') ? '-' : '';
  const magnitude = parseUnsignedNumber(signedText.slice(sign.length), decimalSeparator);
  return magnitude === null ? null : new Big(sign + magnitude);
}

/** The locale's `decimalSeparator` only decides text such as "1,234", which is valid in both readings. */
export function parseTypedDecimal(text, decimalSeparator) {
  return parseNumber(text, decimalSeparator)?.toFixed() ?? text.trim();
}

/** Both "61,480" and "61.480" are 61480, because the value has no decimals. */
export function parseTypedInteger(text) {
  return parseTypedDecimal(text, null);
}

/** Converts a percent to a rate. Both "8,875" and "8.875" are "0.08875", because a percent has no thousands. */
export function parseTypedPercent(text) {
  const percent = /\p{Sc}/u.test(text) ? null : parseNumber(normalizeNumerals(text).replace(',', '.'), '.');
  return percent?.div(100).toFixed() ?? text.trim();
}

/** Like `parseTypedDecimal`, and also reads the duration "1:30" as 1.5. */
export function parseTypedQuantity(text, decimalSeparator) {
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(normalizeNumerals(text)) ?? [];
  return hours ? new Big(minutes).div(60).plus(hours).round(3).toFixed() : parseTypedDecimal(text, decimalSeparator);
}
