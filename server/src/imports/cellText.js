// Reads cells as people type them. Text that a parser cannot read is returned unchanged, for its schema to report.

import { normalizeNumerals, normalizeSearchValue, parseTypedInteger } from '@hoistbook/domain';

const EMPTY_CELL_PATTERN = /^([-–—_.?*=\s]+|#?n\/a)$/i;
// These can be names, so they are placeholders only in other fields.
const PLACEHOLDER_PATTERN = /^(na|n\.a\.|nan|none|null|nil|unknown|tbd|no (phone|e-?mail|vin))$/i;
const PHONE_LABEL_PATTERN = /\b(?:phone|tel|mobile|cell|home|work|office|other|main|fax)\.?\s*:/gi;
// A space separates only complete numbers, as in "217-555-0108 217-555-0109".
const PHONE_SEPARATOR_PATTERN = /:::|[\n;,/|]|\bor\b|(?<=\d{3}[-.]\d{4}) (?=\(?\d{3}[-.)])/;
const MIN_PHONE_DIGIT_COUNT = 7;
const TRUE_WORDS = [
  'yes',
  'y',
  'true',
  't',
  '1',
  'x',
  '✓',
  'exempt',
  'si',
  'sim',
  'ja',
  'oui',
  'verdadero',
  'wahr',
  'vrai',
];
const FALSE_WORDS = ['no', 'n', 'false', 'f', '0', 'taxable', 'nao', 'nein', 'non', 'falso', 'falsch', 'faux'];

/** Removes invisible characters, repeated spaces, and what programs add to a number: `="0612"`, `'0612`, `62701.0`. */
export function cleanCell(cell) {
  const text = cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^="(.*)"$|^'(\d+)$|^(\d{4,})\.0$/, '$1$2$3')
    .trim();
  return EMPTY_CELL_PATTERN.test(text) ? '' : text;
}

export function isPlaceholder(text) {
  return PLACEHOLDER_PATTERN.test(text);
}

/** True for what a spreadsheet makes of a long number, such as 2.17556E+09, or of a model such as 9-3. */
export function isConvertedValue(text) {
  return /^\d([.,]\d+)?e\+\d+$|^(19|20)\d\d-[01]\d-[0-3]\d$/i.test(text);
}

export function extractDigits(text) {
  return normalizeNumerals(text).replace(/\D/g, '');
}

/** Returns the numbers of a cell without their labels. A separator inside one number, as in 030/123456, stays. */
export function splitPhones(cell) {
  const text = cell.replace(PHONE_LABEL_PATTERN, '\n').trim();
  const parts = text
    .split(PHONE_SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  const isList = parts.length < 2 || parts.every((part) => extractDigits(part).length >= MIN_PHONE_DIGIT_COUNT);
  return isList ? parts : [text];
}

/** Also reads "Dana <dana@mail.example>" and "mailto:dana@mail.example". */
export function splitEmails(cell) {
  const parts = cell.split(/:::|[\n;,/|]/).filter((part) => part.trim() !== '');
  const emails = parts.every((part) => part.includes('@')) ? parts : [cell];
  return emails.map((email) => email.trim().replace(/^[^<]*<(.*)>$|^mailto:/i, '$1'));
}

export function parseBoolean(text) {
  const word = normalizeSearchValue(text);
  return TRUE_WORDS.includes(word) || (FALSE_WORDS.includes(word) ? false : text);
}

/** Reads "Net 30", "30 days" and "Due on receipt". */
export function parsePaymentTerm(text) {
  return /^(due (up)?on receipt|cod)$/i.test(text) ? '0' : parseTypedInteger(text.replace(/^net|days$/gi, ''));
}

/** Also reads "84k". */
export function parseMileage(text) {
  const [, thousands] = /^(\d{1,3}(?:\.\d)?) ?k(?: ?(?:miles|mi|km))?$/i.exec(text) ?? [];
  return thousands ? String(Math.round(thousands * 1000)) : parseTypedInteger(text);
}

/** A two-digit year is the latest one that is not after next year. */
export function parseYear(text) {
  const [, shortYear] = /^['’]?(\d\d)$/.exec(text) ?? [];
  if (!shortYear) {
    return parseTypedInteger(text);
  }
  const year = 2000 + Number(shortYear);
  return String(year > new Date().getFullYear() + 1 ? year - 100 : year);
}
