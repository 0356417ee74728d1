import { normalizeSearchValue, splitSearchWords } from './search.js';
import { buildOrderNumberTerm } from './searchQuery.js';

const PLURAL_PATTERN = /^(\p{L}{3,}?)(ies|s)$/u;

/** Returns "r000123" and "r123" for "R-000123". */
function listDocumentNumberTerms(number) {
  return [number, number.replace(/-0+/, '')].map(normalizeSearchValue);
}

/** The first line has the order's number and words. The second has its document numbers. */
export function buildOrderSearchText({ number, complaint, lines = [], quotes = [], receipts = [], credits = [] }) {
  const texts = [complaint, ...lines.flatMap((line) => [line.description, line.jobName])].filter(Boolean);
  const words = new Set(splitSearchWords(texts.join(' ')));
  const orderTerms = number ? [buildOrderNumberTerm(number), ...words] : [...words];
  const documentNumbers = [...quotes, ...receipts, ...credits].map((document) => document.number).filter(Boolean);
  return `${orderTerms.join(' ')}\n${documentNumbers.flatMap(listDocumentNumberTerms).join(' ')}`;
}

/**
 * An order matches `term` when its own search text contains this stem, or that of its vehicle or customer contains the
 * whole term. So "brakes" finds "brake pads", but "Davis" does not find David.
 */
export function removePluralEnding(term) {
  return term.replace(PLURAL_PATTERN, '$1');
}

/** A longer term matches less, unless it is a plural: "batteries" finds "battery", which "batterie" does not. */
function isNarrowerTerm(term, previousTerm) {
  return term === previousTerm || removePluralEnding(term).includes(previousTerm);
}

/** True when each match of `terms` is also a match of `previousTerms`. */
export function areTermsNarrower(terms, previousTerms) {
  return previousTerms.every((previousTerm) => terms.some((term) => isNarrowerTerm(term, previousTerm)));
}

/** Takes a result of `parseRecordNumber`. */
export function hasRecordNumber(order, { listName, number }) {
  return listName ? order[listName].some((document) => document.number === number) : order.number === number;
}
