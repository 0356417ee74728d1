import { randomUUID } from 'node:crypto';

import { buildIdentity, createCustomerIndex } from './customerIndex.js';
import { mergeCustomerValues, mergeVehicleValues } from './mergeValues.js';
import { excludeRow, reportProblem } from './rowProblems.js';
import { createVehicleIndex, DEFAULT_VEHICLE_NAMES } from './vehicleIndex.js';

/** `randomUUID` returns a concatenation that takes ten times the memory of the flat copy. */
const createId = () => Buffer.from(randomUUID()).toString();

/** Rows with more customer fields go first, so that a row with only a name is compared with all of them. */
function sortByDetail(rows) {
  const countDetails = ({ customer: { name, externalId, phones, emails } }) =>
    name ? [name, externalId, phones[0], emails[0]].filter(Boolean).length : 0;
  return rows.toSorted((left, right) => countDetails(right) - countDetails(left));
}

/** Sets the `owner` of each row to its customer's record, or leaves the row out. Returns the records. */
function mergeCustomers(rows, { customerIndex, vehicleIndex }) {
  const records = new Set();
  for (const row of sortByDetail(rows)) {
    const { rowNumber, customer, vehicles } = row;
    const identity = buildIdentity(customer);
    const matches = customerIndex.listMatches(identity);
    const ownsVehicle = ({ id }) =>
      vehicles.some((vehicle) => vehicleIndex.findMatch({ ...vehicle, customerId: id })?.customerId === id);
    const match = matches.length > 1 ? matches.find(ownsVehicle) : matches[0];
    if (!match && matches.length > 1) {
      excludeRow(row, 'ambiguous_customer');
    } else if (!match && !customer.name) {
      excludeRow(row, 'unknown_customer');
    } else {
      row.owner = match ?? { id: createId(), rowNumber, name: customer.name, externalId: customer.externalId };
      mergeCustomerValues(row, row.owner);
      customerIndex.addMatch(row.owner, identity);
      records.add(row.owner);
    }
  }
  return [...records];
}

/** Returns the records of the rows' vehicles. Rows with a plate go first, so that the others can match them. */
function mergeVehicles(rows, { vehicleIndex, isOwnExport }) {
  const records = new Set();
  // Hoistbook's own export has one row for each vehicle, also for two that look the same.
  const canMatch = (record) => !isOwnExport || !records.has(record);
  const entries = rows.flatMap((row) => row.vehicles.map((values) => ({ row, values })));
  const hasPlate = ({ values }) => Boolean(values.plate);
  for (const { row, values } of [...entries.filter(hasPlate), ...entries.filter((entry) => !hasPlate(entry))]) {
    const vehicle = { id: createId(), rowNumber: row.rowNumber, customerId: row.owner.id, ...values };
    const match = vehicleIndex.findMatch(vehicle, canMatch);
    if (!match) {
      vehicleIndex.addRecord(vehicle);
      records.add(vehicle);
    } else if (match.customerId === vehicle.customerId) {
      mergeVehicleValues(row, match, vehicle);
      vehicleIndex.addMatch(match, vehicle);
      records.add(match);
    } else {
      const source = match.isStored ? 'in Hoistbook' : `in row ${match.rowNumber}`;
      reportProblem(
        row,
        'different_owner',
        `The vehicle is left out. Another customer has its plate or VIN ${source}.`,
      );
    }
  }
  return [...records];
}

/** Gives each vehicle whose rows name no make or model the default ones, and reports it. */
function completeVehicles(vehicles, rows) {
  const rowsByNumber = new Map(rows.map((row) => [row.rowNumber, row]));
  for (const vehicle of vehicles.filter(({ make, model }) => !make || !model)) {
    vehicle.make ??= DEFAULT_VEHICLE_NAMES.make;
    vehicle.model ??= DEFAULT_VEHICLE_NAMES.model;
    const message = `The make or model is missing, so the vehicle is named “${vehicle.make} ${vehicle.model}”.`;
    reportProblem(rowsByNumber.get(vehicle.rowNumber), 'incomplete_vehicle', message);
  }
}

/**
 * Returns the distinct `customers` and `vehicles` of `rows`, and adds to the rows' problems. Those that are among
 * `storedRecords` have `isStored`.
 */
export function mergeRows(rows, { storedRecords, isOwnExport }) {
  const customerIndex = createCustomerIndex();
  const vehicleIndex = createVehicleIndex();
  storedRecords.customers.forEach(customerIndex.addStoredRecord);
  storedRecords.vehicles.forEach(vehicleIndex.addRecord);

  const customerRows = rows.filter((row) => !row.isLeftOut);
  const customers = mergeCustomers(customerRows, { customerIndex, vehicleIndex });
  const vehicleRows = rows.filter((row) => !row.isLeftOut && row.vehicles.length > 0);
  const vehicles = mergeVehicles(vehicleRows, { vehicleIndex, isOwnExport });
  completeVehicles(vehicles, vehicleRows);
  return { customers, vehicles };
}
