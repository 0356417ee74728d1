import { stringify } from 'csv-stringify/sync';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';

// Text that a spreadsheet would change into a number or a date.
const CONVERTED_TEXT_PATTERNS = [
  /^(0\d+|\d{9,})$/, // the phone numbers 0612345678 and 442079460958
  /^\d+e-?\d+$/i, // the plate 12E345
  /^\d+([.,]\d+)+$/, // the part numbers 12.340 and 1.2.3
  /^\d{1,2}([-/]\d{1,4}){1,2}$/, // the model 9-3
  /^\d{4}[-/]\d{1,2}$/, // the part number 2044-10
  new RegExp(`^(${MONTH}-?\\d+|\\d+-?${MONTH}-?\\d*)$`, 'i'), // the plates MAR-2019 and 1-DEC-22
];

// Spreadsheets there split cells at a semicolon although the decimal mark is a point.
const SEMICOLON_REGIONS = ['CH', 'LI'];

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Some spreadsheets split cells at any of these characters.
  quoted_match: /[,;\t]/,
  escape_formulas: true,
};

/** Returns the `delimiter` and `decimalMark` that spreadsheets expect in `locale`, a BCP 47 tag. */
export function getCsvDialect(locale) {
  const { region } = new Intl.Locale(locale);
  // Intl drops the region of a tag that it lacks, such as en-BR. The region's main language then gives the format.
  const hasRegionalData = new Intl.Locale(new Intl.NumberFormat(locale).resolvedOptions().locale).region === region;
  const formatLocale = hasRegionalData ? locale : new Intl.Locale('und', { region }).maximize();
  const usesDecimalComma = (0.5).toLocaleString(formatLocale, { numberingSystem: 'latn' }).includes(',');
  return {
    delimiter: usesDecimalComma || SEMICOLON_REGIONS.includes(region) ? ';' : ',',
    decimalMark: usesDecimalComma ? ',' : '.',
  };
}

/** Marks a decimal string as a number, because every other string is written as text. Null stays an empty cell. */
export function buildDecimalCell(decimal) {
  return decimal && { decimal };
}

function castString(text) {
  return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

/** Removes the apostrophe that `formatCsvRecords` puts before a formula or number-like text. */
export function removeTextGuard(cell) {
  const text = cell.slice(1);
  const isGuarded = cell.startsWith("'") && (/^[=+\-@\t\r＝＋－＠]/.test(text) || castString(text) === cell);
  return isGuarded ? text : cell;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsvHeader(headers, { delimiter }) {
  return stringify([headers], { ...CSV_OPTIONS, delimiter, bom: true });
}

/** Each of `records` is an array of cells. A leading apostrophe keeps a formula or number-like text as text. */
export function formatCsvRecords(records, { delimiter, decimalMark }) {
  function castDecimalCell({ decimal }) {
    const value = decimal.replace('.', decimalMark);
    // A negative amount starts with "-" like a formula, and must stay a number.
    return value.startsWith('-') ? { value, escape_formulas: false } : value;
  }
  const cast = { string: castString, object: castDecimalCell, boolean: (value) => (value ? 'yes' : 'no') };
  return stringify(records, { ...CSV_OPTIONS, delimiter, cast });
}
