import { isPlatePlaceholder } from '@hoistbook/domain';

import { splitEmails, splitPhones } from './cellText.js';
import { createFieldReader } from './fieldReader.js';
import { isFooterRow } from './footerRows.js';
import { excludeRow, reportOmittedValue } from './rowProblems.js';
import { parseVehicleDescription, splitVehicleDescriptions } from './vehicleDescription.js';

/** Joins the parts as "8 Oak Court, Springfield, IL 62701", unless the first part is already the whole address. */
function readAddress(reader, { mapping, columns }) {
  const parts = mapping.address
    .map((index) => ({
      text: reader.readCell('address', index),
      type: columns.find((column) => column.index === index).type,
    }))
    .filter(({ text }) => text !== '');
  if (parts.length > 2 && parts.every(({ text }) => parts[0].text.includes(text))) {
    return parts[0].text;
  }
  const getSeparator = (index) =>
    parts[index - 1].type === 'state' && parts[index].type === 'postalCode' ? ' ' : ', ';
  return parts.map(({ text }, index) => (index === 0 ? text : getSeparator(index) + text)).join('');
}

function readCustomer(reader, layout) {
  const { listCells, readText, parseValue } = reader;
  const parseList = (fieldName, splitCell) =>
    listCells(fieldName)
      .flatMap(layout.isOwnExport ? (cell) => cell : splitCell)
      .map((text) => parseValue(fieldName, text))
      .filter(Boolean);
  const company = readText('company');
  const name = readText('name') || company;
  const companyNotes = company && company !== name ? [`Company: ${company}`] : [];
  return {
    name: parseValue('name', name),
    phones: parseList('phone', splitPhones),
    emails: parseList('email', splitEmails),
    address: parseValue('address', readAddress(reader, layout)),
    notes: parseValue('notes', [...listCells('notes'), ...companyNotes].join('\n')),
    taxId: parseValue('taxId'),
    isTaxExempt: parseValue('isTaxExempt'),
    paymentTermDays: parseValue('paymentTermDays'),
    externalId: parseValue('externalId'),
  };
}

/** Returns the first vehicle of the cell, and reports any others. */
function readDescription(row, readText) {
  const [description, ...otherDescriptions] = splitVehicleDescriptions(readText('vehicle'));
  for (const value of otherDescriptions) {
    reportOmittedValue(row, {
      code: 'invalid_value',
      fieldName: 'vehicle',
      value,
      reason: 'Give each vehicle its own row.',
    });
  }
  return description;
}

/** A part's own column goes before the description. The Make column alone can also hold a description. */
function readVehicleTexts(row, { readText }) {
  const description = readDescription(row, readText);
  const [year, make, model, color] = ['year', 'make', 'model', 'color'].map(readText);
  const includesMake = description.toLowerCase().includes(make.toLowerCase());
  const parts = parseVehicleDescription(includesMake ? description : `${make} ${description}`);
  return {
    year: year || parts.year,
    make: make && model ? make : parts.make,
    model: model || parts.model,
    color: color || (make && model ? '' : parts.color),
  };
}

/** Returns undefined for a row without a vehicle. */
function readVehicle(row, reader, { isOwnExport }) {
  const { readText, parseValue } = reader;
  const texts = readVehicleTexts(row, reader);
  const plateText = readText('plate');
  const plate = !isOwnExport && isPlatePlaceholder(plateText) ? undefined : parseValue('plate', plateText);
  const vin = parseValue('vin');
  const make = parseValue('make', texts.make);
  const model = parseValue('model', texts.model);
  const details = {
    year: parseValue('year', texts.year),
    color: parseValue('color', texts.color),
    mileage: parseValue('mileage'),
  };

  if (!plate && !vin && !make && !model) {
    for (const [fieldName, value] of Object.entries(details).filter(([, detail]) => detail)) {
      reportOmittedValue(row, { code: 'no_vehicle', fieldName, value, reason: 'The row names no vehicle.' });
    }
    return undefined;
  }
  return { plate, vin, make, model, ...details };
}

/**
 * Adds the `customer`, `vehicles`, `problems` and `isLeftOut` of a table's row. `layout` is the table with its `mapping`
 * and `vehicleMappings`.
 */
export function readRow({ rowNumber, cells }, layout) {
  const row = { rowNumber, cells, problems: [], isLeftOut: false, customer: undefined, vehicles: [] };
  const reader = createFieldReader(row, layout);
  if (isFooterRow(row, reader.readText('name') || reader.readText('company'))) {
    excludeRow(row, 'not_a_record');
  } else if (cells.slice(layout.headerCellCount).some(Boolean)) {
    excludeRow(row, 'extra_cells');
  } else {
    row.customer = readCustomer(reader, layout);
    row.vehicles = layout.vehicleMappings.flatMap(
      (mapping) => readVehicle(row, createFieldReader(row, { ...layout, mapping }), layout) ?? [],
    );
    if (!row.customer.name && !row.customer.externalId) {
      excludeRow(row, 'no_name');
    }
  }
  return row;
}
