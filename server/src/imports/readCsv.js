import Papa from 'papaparse';

import { createFileError } from './fileErrors.js';
import { compareHeaders, findHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODING_MESSAGE = 'Hoistbook can’t read this file’s format or encoding. Save it as CSV UTF-8 or .xlsx.';

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError(ENCODING_MESSAGE);
  }
}

/** Papa Parse's own guess fails under title rows. */
function findDelimiter(text) {
  const headers = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...findHeader(Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data),
  }));
  return headers.sort(compareHeaders)[0].delimiter;
}

/** Papa Parse takes a quote after a space as text. Each match spans a whole quoted cell, so its content stays. */
function removeSpacesBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|[${delimiter}\\n])[ \\u00a0]*("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** Returns the rows of a CSV file, each an array of trimmed strings. */
export function readCsvRows(bytes) {
  const text = decodeText(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  // UTF-16 without a byte order mark is valid UTF-8 with NUL characters.
  if (text.includes('\0')) {
    throw createFileError(ENCODING_MESSAGE);
  }
  const delimiter = findDelimiter(text);
  const options = { delimiter, newline: '\n', transform: (cell) => cell.trim() };
  const { data: rows, errors } = Papa.parse(removeSpacesBeforeQuotes(text, delimiter), options);
  // After an unmatched quote, the parser reads the following rows as one cell.
  if (errors.length > 0) {
    throw createFileError(`Row ${errors[0].row + 1} has a stray quotation mark ("). Remove it and try again.`);
  }
  return rows;
}
