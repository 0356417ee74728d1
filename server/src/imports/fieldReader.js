import { customerFields, shortTextSchema, vehicleFields } from '@hoistbook/domain';
import * as z from 'zod';

import { removeTextGuard } from '../utils/csv.js';
import {
  cleanCell,
  isConvertedValue,
  isPlaceholder,
  parseBoolean,
  parseMileage,
  parsePaymentTerm,
  parseYear,
} from './cellText.js';
import { reportOmittedValue } from './rowProblems.js';

const FIELD_SCHEMAS = {
  ...customerFields,
  ...vehicleFields,
  isTaxExempt: z.boolean('Enter Yes or No.'),
  externalId: shortTextSchema,
};
const TEXT_PARSERS = {
  isTaxExempt: parseBoolean,
  paymentTermDays: parsePaymentTerm,
  year: parseYear,
  mileage: parseMileage,
};
const CONVERTIBLE_FIELD_NAMES = ['phone', 'taxId', 'externalId', 'plate', 'model'];

/** Reads the fields of `row` through `mapping`. The cells of Hoistbook's own export need no cleaning. */
export function createFieldReader(row, { mapping, isOwnExport }) {
  function readCell(fieldName, index) {
    const cell = removeTextGuard(row.cells[index] ?? '');
    if (isOwnExport || cell === '') {
      return cell;
    }
    const text = cleanCell(cell);
    return fieldName !== 'name' && isPlaceholder(text) ? '' : text;
  }

  /** Lists the field's cells that are not empty. */
  function listCells(fieldName) {
    return mapping[fieldName].map((index) => readCell(fieldName, index)).filter(Boolean);
  }

  /** Joins the field's cells in one line. */
  function readText(fieldName) {
    return listCells(fieldName)
      .join(' ')
      .replace(/ ?\n+ ?/g, ' ');
  }

  /** Returns `text` as the field's form would save it. Returns undefined for empty or invalid text, and reports the latter. */
  function parseValue(fieldName, text = readText(fieldName)) {
    if (text === '') {
      return undefined;
    }
    const { data, error } = FIELD_SCHEMAS[fieldName].safeParse(TEXT_PARSERS[fieldName]?.(text) ?? text);
    const isConverted = CONVERTIBLE_FIELD_NAMES.includes(fieldName) && isConvertedValue(text);
    if (!error && !isConverted) {
      return data ?? undefined;
    }
    const reason = isConverted ? 'The spreadsheet turned it into a number or date.' : error.issues[0].message;
    reportOmittedValue(row, { code: 'invalid_value', fieldName, value: text, reason });
    return undefined;
  }

  return { readCell, listCells, readText, parseValue };
}
