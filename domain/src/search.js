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

/** Builds the text that search terms are matched against. Empty `values` are skipped. */
export function buildSearchText(values) {
  return values
    .filter(Boolean)
    .map((value) => normalizeSearchValue(String(value)))
    .join(' ');
}

export function buildCustomerSearchText({ name, phone }) {
  return buildSearchText([name, phone]);
}

export function buildVehicleSearchText({ plate }) {
  return buildSearchText([plate]);
}

export function splitSearchWords(text) {
  return text.split(/\s+/).map(normalizeSearchValue).filter(Boolean);
}

/** Shortens a whole phone number to its last 9 digits, which it has with or without a country code or trunk prefix. */
export function removePhonePrefix(query) {
  const digits = normalizeSearchValue(query);
  return /^\d{10,15}$/.test(digits) ? digits.slice(-9) : query;
}

export function parseSearchTerms(query) {
  return splitSearchWords(removePhonePrefix(query));
}

export function matchesSearchTerms(searchText, searchTerms) {
  return searchTerms.every((term) => searchText.includes(term));
}
