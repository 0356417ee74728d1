import { parse } from 'csv-parse/sync';
import writeExcelFile from 'write-excel-file/node';

import { planImport } from '../../src/imports/planImport.js';

/** Parses a sample without the importer's own parser. */
export function parseRows(content) {
  const delimiter = content.includes('sep=;') ? ';' : ',';
  return parse(content, { delimiter, bom: true, relax_column_count: true });
}

/** Like a spreadsheet, it stores whole numbers as numbers. */
export function buildWorkbook(rowsBySheetName) {
  const convertCell = (cell) => (/^\d+$/.test(cell) ? Number(cell) : cell || null);
  const sheets = Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((cells) => cells.map(convertCell)),
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** Resolves to the defined values of the records that `content` adds to an empty shop, with the import's summary. */
export async function readRecords(content, options) {
  const storedRecords = { customers: [], vehicles: [] };
  const { customers, vehicles, summary } = await planImport({ bytes: Buffer.from(content), storedRecords, ...options });
  const listValues = (records) =>
    records
      .toSorted((left, right) => left.rowNumber - right.rowNumber)
      .map(({ id, rowNumber, customerId, ...values }) => {
        const owner = customers.find((customer) => customer.id === customerId)?.name;
        return JSON.parse(JSON.stringify({ ...values, owner }));
      });
  const problems = summary.problemRows.flatMap((row) => row.problems.map(({ code }) => [row.rowNumber, code]));
  return { customers: listValues(customers), vehicles: listValues(vehicles), problems, summary };
}
