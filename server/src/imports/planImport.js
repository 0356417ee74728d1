import { pickFields } from '@hoistbook/domain';

import { hasCustomerColumn, listVehicleMappings, resolveMapping } from './columnMapping.js';
import { createFieldReader } from './fieldReader.js';
import { mergeRows } from './mergeRows.js';
import { readRow } from './readRow.js';
import { readTable } from './readTable.js';

const FIRST_ROW_COUNT = 5;
const CUSTOMER_FIELD_NAMES = ['name', 'phone', 'email', 'address', 'notes', 'taxId', 'isTaxExempt', 'paymentTermDays'];
const VEHICLE_FIELD_NAMES = ['plate', 'vin', 'year', 'make', 'model', 'color', 'mileage'];

function buildLayout(table, mapping) {
  return { ...table, mapping, vehicleMappings: listVehicleMappings(table.columns, mapping) };
}

/** Returns the first text of each field, or null. A customer gets only the first of several phones or emails. */
function findExamples(layout, rows) {
  const mapping = { ...layout.mapping, ...layout.vehicleMappings[0] };
  function findExample(fieldName) {
    const listCells = (row) => createFieldReader(row, { ...layout, mapping }).listCells(fieldName);
    const row = mapping[fieldName].length > 0 && rows.find((other) => listCells(other).length > 0);
    const cellCount = ['phone', 'email'].includes(fieldName) ? 1 : undefined;
    return row ? listCells(row).slice(0, cellCount).join(' ') : null;
  }
  return Object.fromEntries(Object.keys(mapping).map((fieldName) => [fieldName, findExample(fieldName)]));
}

function presentFirstRow({ rowNumber, owner, vehicles: [vehicle] }) {
  return {
    rowNumber,
    customer: pickFields(owner, CUSTOMER_FIELD_NAMES),
    vehicle: vehicle ? pickFields(vehicle, VEHICLE_FIELD_NAMES) : null,
  };
}

/**
 * Resolves to the `customers` and `vehicles` that the file `bytes` adds to `storedRecords`, and the `summary` that the
 * API returns. `mapping` and `sheetName` are optional.
 */
export async function planImport({ bytes, mapping, sheetName, storedRecords }) {
  const table = await readTable(bytes, sheetName);
  const layout = buildLayout(table, resolveMapping(table.columns, mapping));
  const needsNameColumn = !hasCustomerColumn(layout.mapping);
  const rows = needsNameColumn ? [] : table.rows.map((row) => readRow(row, layout));
  const records = mergeRows(rows, { storedRecords, isOwnExport: table.isOwnExport });
  const customers = records.customers.filter((record) => !record.isStored);
  const vehicles = records.vehicles.filter((record) => !record.isStored);
  const keptRows = rows.filter((row) => !row.isLeftOut);

  const summary = {
    customerCount: customers.length,
    vehicleCount: vehicles.length,
    existingCustomerCount: records.customers.length - customers.length,
    existingVehicleCount: records.vehicles.length - vehicles.length,
    sheetName: table.sheetName,
    sheetNames: table.sheetNames,
    columns: table.columns.map((column) => pickFields(column, ['index', 'header', 'example'])),
    mapping: layout.mapping,
    needsNameColumn,
    examples: findExamples(layout, keptRows.length > 0 ? keptRows : table.rows),
    firstRows: keptRows.slice(0, FIRST_ROW_COUNT).map(presentFirstRow),
    problemRows: rows
      .filter((row) => row.problems.length > 0)
      .map((row) => pickFields(row, ['rowNumber', 'isLeftOut', 'problems', 'cells'])),
  };
  return { customers, vehicles, summary };
}
