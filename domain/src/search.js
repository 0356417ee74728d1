// A record's search text holds its normalized values. Its second line has those that staff may not read.

import { hasPermission } from './permissions.js';
import { normalizeNumerals } from './typedNumbers.js';

// Latin letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
// Includes the invisible direction marks that a phone number copied from a contact has.
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u202a-\u202e.,()/+#'’·]/g;

/** Lowercases `text` and removes its accents and separators. */
export function normalizeSearchValue(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[łøđıßæœ]/g, (letter) => BASE_LETTERS[letter])
    .replace(SEPARATOR_PATTERN, '');
}

/** True when `fullName` contains `typedName` from the start of a word. So "Ann" matches "Anna Lee", but not "Joanna". */
export function matchesName(fullName, typedName) {
  const words = fullName.split(/\s+/).map(normalizeSearchValue);
  return words.some((word, index) => words.slice(index).join('').startsWith(normalizeSearchValue(typedName)));
}

/** Builds the text that search terms are matched against. Empty and repeated `values` are skipped. */
export function buildSearchText(values) {
  const words = values.filter(Boolean).map((value) => normalizeSearchValue(normalizeNumerals(String(value))));
  return [...new Set(words)].join(' ');
}

export function buildCustomerSearchText({ name, phone }) {
  return `${buildSearchText([name])}\n${buildSearchText([phone])}`;
}

/** Starts with the plate. The second line keeps the document names of the current `searchText`, and adds `newNames`. */
export function buildVehicleSearchText({ plate, hasPlate = true, year, make, model, vin, searchText }, newNames = []) {
  const storedNames = searchText?.split('\n')[1]?.split(' ') ?? [];
  const vehicleText = buildSearchText([hasPlate && plate, year, make, model, vin]);
  return `${vehicleText}\n${buildSearchText([...storedNames, ...newNames])}`;
}

/** Returns the customers and approvers that the order's quotes and receipts print. A pending quote has no snapshot. */
export function listDocumentNames({ customer, quotes, receipts }) {
  return [...quotes, ...receipts]
    .filter((document) => document.status !== 'draft')
    .flatMap(({ snapshot, approvedByName }) => [(snapshot?.customer ?? customer).name, approvedByName])
    .filter(Boolean);
}

/** True when `role` may match the second line of a search text. */
export function canSearchPrivateText(role) {
  return hasPermission(role, 'viewContactDetails') && hasPermission(role, 'manageDocuments');
}

/** Returns the part of `searchText` that `role` may read. */
export function redactSearchText(searchText, role) {
  return canSearchPrivateText(role) ? searchText : searchText.replace(/\n.*/, '\n');
}

export function splitSearchWords(text) {
  return normalizeNumerals(text).split(/\s+/).map(normalizeSearchValue).filter(Boolean);
}

export function matchesSearchTerms(searchText, searchTerms) {
  return searchTerms.every((term) => searchText.includes(term));
}
