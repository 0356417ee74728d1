import { stringify } from 'csv-stringify';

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

/** Creates a transform from arrays of cells to CSV for spreadsheets. A leading apostrophe keeps a cell as text. */
export function createCsvStream(headers) {
  return stringify({
    columns: headers,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    // Some spreadsheets also split cells at these characters.
    quoted_match: /[;\t]/,
    escape_formulas: true,
    cast: { string: castString },
  });
}
