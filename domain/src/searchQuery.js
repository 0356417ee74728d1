import { formatDocumentNumber } from './documents.js';
import { canSearchPrivateText, normalizeSearchValue } from './search.js';
import { normalizeNumerals } from './typedNumbers.js';

const ORDER_PREFIX_PATTERN = /(\border\s*#?|#)\s*(?=\d)/g;
const ORDER_NUMBER_PATTERN = /^#(\d{1,9})$/;
const DOCUMENT_NUMBER_PATTERN = /^([a-z]+)(\d{1,9})$/;
// Without a dash, "Q5" and "C 3" are car models.
const CAR_MODEL_PATTERN = /^[a-z] ?\d\d?$/;
const DOCUMENT_TYPES = [
  { prefix: 'Q', listName: 'quotes', keywords: ['q', 'quote', 'quoteq'] },
  { prefix: 'R', listName: 'receipts', keywords: ['r', 'receipt', 'receiptr', 'invoice', 'invoicer'] },
  { prefix: 'C', listName: 'credits', keywords: ['c', 'credit', 'creditnote', 'creditnotec'] },
];

// Groups of digits that start with "+" or "0" are one phone number, and so one word.
const WORD_PATTERN = /\(?[+0][\d\s().-]*\d(?!\S)|\S+/g;
// No country calling code starts with another one, so its first two digits decide its length.
const COUNTRY_CODE_PATTERN = /^0*([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const INTERNATIONAL_PREFIX_PATTERN = /^\(?(\+|00)/;
// A first group of one or two digits can be a country code without its "+", or a trunk prefix such as 1, 8 or 06.
const SHORT_GROUP_PATTERN = /^\(?\d\d?\b/;
const MIN_PHONE_DIGIT_COUNT = 4;
const MAX_PHONE_DIGIT_COUNT = 8;

const isNumeric = (text) => /^\d+$/.test(normalizeSearchValue(text));

/** True for text that has only digits, and enough of them for a whole phone number. */
export function isPhoneNumber(text) {
  return /^\p{Nd}{7,}$/u.test(normalizeSearchValue(text));
}

function normalizeQuery(query) {
  return normalizeNumerals(query).toLowerCase().replace(ORDER_PREFIX_PATTERN, '#');
}

/** Returns the digits of a whole or partial phone number that it has with or without a country code or trunk prefix. */
function removePhonePrefix(text) {
  const digits = normalizeSearchValue(text);
  const nationalDigits = INTERNATIONAL_PREFIX_PATTERN.test(text)
    ? digits.replace(COUNTRY_CODE_PATTERN, '')
    : normalizeSearchValue(text.replace(SHORT_GROUP_PATTERN, ''));
  const subscriberDigits = nationalDigits.replace(/^0/, '').slice(-MAX_PHONE_DIGIT_COUNT);
  return subscriberDigits.length >= MIN_PHONE_DIGIT_COUNT ? subscriberDigits : digits;
}

/** Normalization removes "#" from all other text, so this term matches one order. */
export function buildOrderNumberTerm(number) {
  return `#${number}#`;
}

/** Returns 5 for "#5" or "order 5", and null for text that is not an order's number. */
export function parseOrderNumber(text) {
  const [, digits] = ORDER_NUMBER_PATTERN.exec(normalizeQuery(text)) ?? [];
  return digits ? Number(digits) : null;
}

function parseSearchTerm(word) {
  const orderNumber = parseOrderNumber(word);
  if (orderNumber !== null) {
    return buildOrderNumberTerm(orderNumber);
  }
  return isNumeric(word) ? removePhonePrefix(word) : normalizeSearchValue(word);
}

/** Returns the terms that a matching record's search texts all contain. The term of "#42" is only in order 42's. */
export function parseSearchTerms(query) {
  const text = normalizeQuery(query);
  const isOneNumber = isNumeric(text) && !text.includes('#');
  const words = isOneNumber ? [text] : (text.match(WORD_PATTERN) ?? []);
  return words.map(parseSearchTerm).filter(Boolean);
}

/**
 * Returns `{ number }` when the whole `query` is an order's number, `{ listName, number }` when it is the number of a
 * document that `role` may search, and otherwise null. `listName` is the order's array of those documents.
 */
export function parseRecordNumber(query, role) {
  const orderNumber = parseOrderNumber(query);
  if (orderNumber !== null) {
    return { number: orderNumber };
  }
  const text = normalizeQuery(query);
  const [, keyword, digits] = DOCUMENT_NUMBER_PATTERN.exec(normalizeSearchValue(text)) ?? [];
  const documentType = DOCUMENT_TYPES.find(({ keywords }) => keywords.includes(keyword));
  if (!documentType || CAR_MODEL_PATTERN.test(text) || !canSearchPrivateText(role)) {
    return null;
  }
  return { listName: documentType.listName, number: formatDocumentNumber(documentType.prefix, Number(digits)) };
}

/** Returns `records` with the optional `firstRecord` at their start, and not again among them. */
export function putRecordFirst(firstRecord, records) {
  return firstRecord ? [firstRecord, ...records.filter(({ id }) => id !== firstRecord.id)] : records;
}

/** The longest term usually leaves the fewest records to check against the others. */
export function sortLongestFirst(terms) {
  return [...terms].sort((left, right) => right.length - left.length);
}
