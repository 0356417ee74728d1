import Big from 'big.js';

import { listChangedFieldNames } from './conflicts.js';
import { buildNewRecord } from './records.js';
import { normalizeSearchValue } from './search.js';
import { calculateTotals, compareAmounts, roundAmount, subtractAmounts } from './totals.js';

/** Returns the company's current tax rate for a line of `kind`. */
export function getDefaultTaxRate(company, kind) {
  return kind === 'labor' ? company.laborTaxRate : company.partTaxRate;
}

export function getUndiscountedPrice(line) {
  return line.listUnitPrice ?? line.unitPrice;
}

/** True for labor whose undiscounted price is not the company's hourly rate. */
export function isFlatPriced(company, line) {
  const hasLaborRate = compareAmounts(company.laborRate, 0) > 0;
  return line.kind === 'labor' && hasLaborRate && compareAmounts(getUndiscountedPrice(line), company.laborRate) !== 0;
}

/** Lines are sorted by `createdAt`, so a restored line keeps its earlier one. */
export function buildNewLine(company, values, writtenAt) {
  const { taxRate = getDefaultTaxRate(company, values.kind) } = values;
  return {
    ...buildNewRecord('line', { ...values, taxRate }, writtenAt),
    hasFlatPrice: isFlatPriced(company, values),
    createdAt: values.createdAt < writtenAt ? values.createdAt : writtenAt,
  };
}

/** A `unitPrice` in `changes` replaces the discount in `values`, unless it comes with a `listUnitPrice`. */
export function mergeLineValues(values, changes) {
  const replacesDiscount = 'unitPrice' in changes && changes.unitPrice !== values.unitPrice;
  return { ...values, ...(replacesDiscount && { listUnitPrice: null }), ...changes };
}

export function applyLineChanges(company, storedLine, changes) {
  const line = mergeLineValues(storedLine, changes);
  const isRepriced = line.kind !== storedLine.kind || getUndiscountedPrice(line) !== getUndiscountedPrice(storedLine);
  return isRepriced ? { ...line, hasFlatPrice: isFlatPriced(company, line) } : line;
}

/**
 * Returns the fields of a new line that repeats `source`, a past line or a suggestion, without its discount and at the
 * company's current tax and labor rates. Labor keeps a flat price, and any price while there is no labor rate.
 */
export function buildRepeatedLine(company, source) {
  const { kind, description, qty } = source;
  const usesLaborRate = kind === 'labor' && !source.hasFlatPrice && compareAmounts(company.laborRate, 0) > 0;
  const unitPrice = usesLaborRate ? company.laborRate : getUndiscountedPrice(source);
  return { kind, description, qty, unitPrice, taxRate: getDefaultTaxRate(company, kind) };
}

/** Lines are the same work when their kind and description are equal, ignoring case, accents and separators. */
export function buildWorkKey(line) {
  return `${line.kind}:${normalizeSearchValue(line.description)}`;
}

/**
 * Returns the `unitPrice` and `listUnitPrice` of `line` at `discountRate` (0 to 1) off its undiscounted price.
 * A discount therefore replaces an earlier one, and a rate of 0 removes it.
 */
export function calculateDiscountedPrices(line, discountRate) {
  const listUnitPrice = getUndiscountedPrice(line);
  const unitPrice = roundAmount(new Big(1).minus(discountRate).times(listUnitPrice));
  return { unitPrice, listUnitPrice: compareAmounts(unitPrice, listUnitPrice) < 0 ? listUnitPrice : null };
}

/** Returns the amount before tax that the discounts of `lines` take off. */
export function calculateDiscountTotal(lines) {
  const discountedLines = lines.filter((line) => compareAmounts(line.listUnitPrice ?? 0, line.unitPrice) > 0);
  const undiscountedLines = discountedLines.map((line) => ({ ...line, unitPrice: line.listUnitPrice }));
  return subtractAmounts(calculateTotals(undiscountedLines).subtotal, calculateTotals(discountedLines).subtotal);
}

/** Returns what turns `lines` into `targetLines`, matched by id. `changedLines` and `addedLines` are target lines. */
export function diffLines(lines, targetLines) {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  const targetIds = new Set(targetLines.map((line) => line.id));
  const isChanged = (target) => listChangedFieldNames('line', linesById.get(target.id), target).length > 0;
  return {
    removedLines: lines.filter((line) => !targetIds.has(line.id)),
    changedLines: targetLines.filter((target) => linesById.has(target.id) && isChanged(target)),
    addedLines: targetLines.filter((target) => !linesById.has(target.id)),
  };
}

export function areLinesEqual(lines, otherLines) {
  return Object.values(diffLines(lines, otherLines)).every((differences) => differences.length === 0);
}
