import { stringify } from 'csv-stringify/sync';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';

// Text that a spreadsheet would change into a number or a date.
const CONVERTED_TEXT_PATTERNS = [
  /^(0\d+|\d{9,})$/, // the phone numbers 0612345678 and 442079460958
  /^\d+e-?\d+$/i, // the plate 12E345
  /^\d{1,2}([-/]\d{1,4}){1,2}$/, // the model 9-3
  new RegExp(`^(${MONTH}-?\\d+|\\d+-?${MONTH}-?\\d*)$`, 'i'), // the plates MAR-2019 and 1-DEC-22
];

const NEGATIVE_AMOUNT_PATTERN = /^-\d+\.\d{2}$/;

function castString(value) {
  // A refund starts with "-" like a formula, and must stay a number.
  if (NEGATIVE_AMOUNT_PATTERN.test(value)) {
    return { value, escape_formulas: false };
  }
  return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(value)) ? `'${value}` : value;
}

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Some spreadsheets also split cells at these characters.
  quoted_match: /[;\t]/,
  escape_formulas: true,
  cast: { string: castString },
};

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsvHeader(headers) {
  return stringify([headers], { ...CSV_OPTIONS, bom: true });
}

/** Each of `records` is an array of cells. A leading apostrophe keeps a formula or number-like text as text. */
export function formatCsvRecords(records) {
  return stringify(records, CSV_OPTIONS);
}
