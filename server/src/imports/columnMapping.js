// A mapping has the indexes of the columns of each field of IMPORT_FIELD_LABELS.

import { IMPORT_FIELD_LABELS } from '@hoistbook/domain';

import { ValidationError } from '../utils/errors.js';
import { VEHICLE_COLUMN_TYPES } from './columnTypes.js';

// In order of preference. Beside a first or last name, "Name" is the other part.
const NAME_LAYOUTS = [
  ['customerName'],
  ['fullName'],
  ['firstName', 'middleName', 'lastName'],
  ['firstName', 'lastName'],
  ['name', 'lastName'],
  ['firstName', 'name'],
  ['name'],
  ['lastName'],
  ['firstName'],
];
const PHONE_TYPES = ['mainPhone', 'mobilePhone', 'phone', 'otherPhone'];
const ADDRESS_TYPES = ['address', 'street', 'street2', 'city', 'state', 'postalCode', 'country'];

function listVehicleNumbers(columns) {
  return [...new Set(columns.map((column) => column.vehicleNumber))];
}

/** Lists the index of each vehicle's first column of `type`. */
function listVehicleIndexes(columns, type) {
  return listVehicleNumbers(columns).flatMap(
    (vehicleNumber) =>
      columns.find((column) => column.type === type && column.vehicleNumber === vehicleNumber)?.index ?? [],
  );
}

function buildDefaultMapping(columns) {
  const listIndexes = (type) => columns.filter((column) => column.type === type).map((column) => column.index);
  const listFirstIndexes = (types) => types.flatMap((type) => listIndexes(type).slice(0, 1));
  const hasTypes = (types) => listFirstIndexes(types).length === types.length;
  const nameTypes = hasTypes(['name', 'firstName', 'lastName']) ? ['name'] : NAME_LAYOUTS.find(hasTypes);
  // Without another part of an address, a state is that of the plate.
  const hasAddress = columns.some(({ type }) => type !== 'state' && ADDRESS_TYPES.includes(type));
  return {
    ...Object.fromEntries(Object.keys(IMPORT_FIELD_LABELS).map((name) => [name, listFirstIndexes([name])])),
    ...Object.fromEntries(VEHICLE_COLUMN_TYPES.map((type) => [type, listVehicleIndexes(columns, type)])),
    name: listFirstIndexes(nameTypes ?? []),
    phone: PHONE_TYPES.flatMap(listIndexes),
    email: listIndexes('email'),
    address: hasAddress ? listFirstIndexes(ADDRESS_TYPES) : [],
    notes: listIndexes('notes'),
  };
}

/** A field that `chosenMapping` lacks gets the columns that match it by header and that no chosen field has. */
export function resolveMapping(columns, chosenMapping = {}) {
  const chosenIndexes = Object.values(chosenMapping).flat();
  const unknownIndex = chosenIndexes.find((index) => !columns.some((column) => column.index === index));
  if (unknownIndex !== undefined) {
    throw new ValidationError({ mapping: `the file has no column at index ${unknownIndex}` });
  }
  return Object.fromEntries(
    Object.entries(buildDefaultMapping(columns)).map(([fieldName, indexes]) => [
      fieldName,
      chosenMapping[fieldName] ?? indexes.filter((index) => !chosenIndexes.includes(index)),
    ]),
  );
}

/** Returns one mapping of the vehicle fields for each vehicle that a row can have. */
export function listVehicleMappings(columns, mapping) {
  const getVehicleNumber = (index) => columns.find((column) => column.index === index).vehicleNumber;
  return listVehicleNumbers(columns).map((vehicleNumber) =>
    Object.fromEntries(
      VEHICLE_COLUMN_TYPES.map((type) => [
        type,
        mapping[type].filter((index) => getVehicleNumber(index) === vehicleNumber),
      ]),
    ),
  );
}

export function hasCustomerColumn({ name, company, externalId }) {
  return [name, company, externalId].some((indexes) => indexes.length > 0);
}
