// Latin letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015.,()/+#'’·]/g;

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

export function parseSearchTerms(query) {
  return query.split(/\s+/).map(normalizeSearchValue).filter(Boolean);
}

export function matchesSearchTerms(searchText, searchTerms) {
  return searchTerms.every((term) => searchText.includes(term));
}
