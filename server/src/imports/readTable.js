import { IMPORT_LIMITS } from '@hoistbook/domain';

import { ValidationError } from '../utils/errors.js';
import { CUSTOMER_COLUMNS, VEHICLE_COLUMNS } from '../views/recordColumns.js';
import { resolveMapping } from './columnMapping.js';
import { findColumnType, findVehicleNumber } from './columnTypes.js';
import { createFileError, createLimitError } from './fileErrors.js';
import { compareHeaders, findHeader } from './findHeader.js';
import { readCsvRows } from './readCsv.js';
import { readWorkbookSheets } from './readWorkbook.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const DITTO_PATTERN = /^(["“”〃]+|''|ditto|same as above)$/i;

/** Resolves to the sheets that are not empty. A CSV file is one sheet with a null `name`. */
async function readSheets(bytes) {
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const sheets = isWorkbook ? await readWorkbookSheets(bytes) : [{ name: null, rows: readCsvRows(bytes) }];
  return sheets.filter(({ rows }) => rows.some((cells) => cells.some(Boolean)));
}

/** 0 is "A", and 26 is "AA". */
function formatColumnLetters(index) {
  return (index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

/** Lists the columns that have a header or a value. `example` is the first value. */
function listColumns(headers, rows) {
  const examples = headers.map(() => '');
  for (const { cells } of rows) {
    cells.forEach((cell, index) => (examples[index] ||= cell));
  }
  return examples
    .map((example, index) => ({
      index,
      header: headers[index] || `Column ${formatColumnLetters(index)}`,
      type: findColumnType(headers[index] ?? ''),
      vehicleNumber: findVehicleNumber(headers[index] ?? ''),
      example,
    }))
    .filter(({ index, example }) => headers[index] || example);
}

/** An export of an earlier release lacks the last columns. */
function isExportHeader(headers) {
  const matchesExport = (exportHeaders) => headers.every((header, index) => header === exportHeaders[index]);
  return headers.includes('Customer ID') && [CUSTOMER_COLUMNS, VEHICLE_COLUMNS].map(Object.keys).some(matchesExport);
}

/** Replaces each ditto mark in `rows` with the cell above it. */
function resolveDittoMarks(rows) {
  for (const [rowIndex, { cells }] of rows.entries()) {
    for (const [index, cell] of cells.entries()) {
      if (DITTO_PATTERN.test(cell)) {
        cells[index] = rows[rowIndex - 1]?.cells[index] ?? '';
      }
    }
  }
}

function buildTable(sheet) {
  const header = findHeader(sheet.rows);
  const headers = sheet.rows[header.rowIndex] ?? [];
  // A printed report repeats its header on each page.
  const hasValues = (cells) => cells.some((cell, index) => cell !== '' && cell !== headers[index]);
  const rows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }, index) => index > header.rowIndex && hasValues(cells));
  const isOwnExport = isExportHeader(headers);
  if (!isOwnExport) {
    resolveDittoMarks(rows);
  }
  return {
    sheetName: sheet.name,
    header,
    headerCellCount: headers.length || Infinity,
    isOwnExport,
    columns: listColumns(headers, rows),
    rows,
  };
}

/** A sheet of customers goes before one of vehicles, whose owners would be added without their contact details. */
function findDefaultTable(tables) {
  const sortedTables = tables.toSorted((left, right) => compareHeaders(left.header, right.header));
  const hasPhones = ({ columns, rows }) => rows.length > 0 && resolveMapping(columns).phone.length > 0;
  return sortedTables.find(hasPhones) ?? sortedTables[0];
}

/** Resolves to the `columns` of one sheet, and its `rows` below the header as `{ rowNumber, cells }`. */
export async function readTable(bytes, sheetName) {
  const tables = (await readSheets(bytes)).map(buildTable);
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw createFileError('This file has no rows to import.');
  }
  const table = sheetName ? tables.find((other) => other.sheetName === sheetName) : findDefaultTable(tables);
  if (!table) {
    throw new ValidationError({ sheetName: 'the file has no sheet with this name' });
  }
  if (table.rows.length > IMPORT_LIMITS.rowCount) {
    throw createLimitError('rowCount');
  }
  return { ...table, sheetNames: tables.map((other) => other.sheetName).filter(Boolean) };
}
