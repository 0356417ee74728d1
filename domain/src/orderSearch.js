import { normalizeSearchValue, removePhonePrefix, splitSearchWords } from './search.js';

const ORDER_NUMBER_PATTERN = /^#(\d+)$/;
const PLURAL_PATTERN = /^(\p{L}{3,}?)(ies|s)$/u;

/** Normalization removes "#" from all other text, so this term matches one order. */
function buildOrderNumberTerm(number) {
  return `#${number}#`;
}

/** Returns "r000123" and "r123" for "R-000123". */
function listDocumentNumberTerms(number) {
  return [number, number.replace(/-0+/, '')].map(normalizeSearchValue);
}

/** The first line has the order's number and words. The second has its document numbers, which staff cannot read. */
export function buildOrderSearchText({ number, complaint, lines = [], quotes = [], receipts = [] }) {
  const words = new Set([complaint, ...lines.map((line) => line.description)].flatMap(splitSearchWords));
  const orderTerms = number ? [buildOrderNumberTerm(number), ...words] : [...words];
  const documentNumbers = [...quotes, ...receipts].map((document) => document.number).filter(Boolean);
  return `${orderTerms.join(' ')}\n${documentNumbers.flatMap(listDocumentNumberTerms).join(' ')}`;
}

function parseOrderSearchTerm(word) {
  const [, orderNumber] = ORDER_NUMBER_PATTERN.exec(word) ?? [];
  return orderNumber ? buildOrderNumberTerm(orderNumber) : normalizeSearchValue(word).replace(PLURAL_PATTERN, '$1');
}

/** Like `parseSearchTerms`, but "#42" is exactly order 42, and "brakes" also matches "brake". */
export function parseOrderSearchTerms(query) {
  return removePhonePrefix(query)
    .replace(/(\border\s*#?|#)\s*(?=\d)/gi, '#')
    .split(/\s+/)
    .map(parseOrderSearchTerm)
    .filter(Boolean);
}
