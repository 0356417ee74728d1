// `pricing` is `{ company, customer }`. The customer is optional.

import Big from 'big.js';

import { getUndiscountedPrice, isFlatLabor, isHourlyLabor } from './lines.js';
import { buildNewRecord, listEditableFieldNames, pickFields } from './records.js';
import { compareAmounts, roundAmount } from './totals.js';

const hasLaborRate = (company) => compareAmounts(company.laborRate, 0) > 0;

function getDefaultTaxRate({ company, customer }, kind) {
  if (customer?.isTaxExempt) {
    return '0';
  }
  return kind === 'labor' ? company.laborTaxRate : company.partTaxRate;
}

/** Returns `line` as a tax-exempt customer gets it. */
export function removeLineTax(line) {
  return { ...line, taxRate: '0', hasOwnTaxRate: false };
}

/** Returns the price of a part that costs `unitCost`, or null when the company has no markup. */
export function calculateMarkedUpPrice({ partsMarkupRate }, unitCost) {
  return compareAmounts(partsMarkupRate, 0) > 0 ? roundAmount(new Big(partsMarkupRate).plus(1).times(unitCost)) : null;
}

function isOwnPrice({ company }, line) {
  const isAtLaborRate = hasLaborRate(company) && compareAmounts(getUndiscountedPrice(line), company.laborRate) === 0;
  return line.kind === 'labor' && (Boolean(line.hasFlatPrice) || !isAtLaborRate);
}

function isOwnTaxRate(pricing, { kind, taxRate }) {
  const usualRates = [getDefaultTaxRate(pricing, kind), getDefaultTaxRate({ company: pricing.company }, kind)];
  return usualRates.every((usualRate) => compareAmounts(taxRate, usualRate) !== 0);
}

/** Returns `values` with the `taxRate`, `hasFlatPrice`, `hasOwnPrice` and `hasOwnTaxRate` that it lacks. */
export function completeLineValues(pricing, values) {
  const taxRate = values.taxRate ?? getDefaultTaxRate(pricing, values.kind);
  return {
    ...values,
    taxRate,
    hasFlatPrice: values.hasFlatPrice ?? false,
    hasOwnPrice: values.hasOwnPrice ?? isOwnPrice(pricing, values),
    hasOwnTaxRate: values.hasOwnTaxRate ?? isOwnTaxRate(pricing, { kind: values.kind, taxRate }),
  };
}

/** Lines are sorted by `createdAt`, so a restored line keeps its earlier one. */
export function buildNewLine(pricing, values, writtenAt) {
  return {
    ...buildNewRecord('line', completeLineValues(pricing, values), writtenAt),
    createdAt: values.createdAt < writtenAt ? values.createdAt : writtenAt,
  };
}

/** A `unitPrice` in `changes` replaces the discount in `values`, unless it comes with a `listUnitPrice`. */
export function mergeLineValues(values, changes) {
  const replacesDiscount = 'unitPrice' in changes && changes.unitPrice !== values.unitPrice;
  return { ...values, ...(replacesDiscount && { listUnitPrice: null }), ...changes };
}

export function applyLineChanges(pricing, storedLine, changes) {
  const line = mergeLineValues(storedLine, changes);
  const isChanged = (fieldName) => line[fieldName] !== storedLine[fieldName];
  const isRepriced = isChanged('hasFlatPrice') || getUndiscountedPrice(line) !== getUndiscountedPrice(storedLine);
  return {
    ...line,
    ...((isChanged('kind') || isRepriced) && { hasOwnPrice: isOwnPrice(pricing, line) }),
    ...((isChanged('kind') || isChanged('taxRate')) && { hasOwnTaxRate: isOwnTaxRate(pricing, line) }),
    ...changes,
  };
}

/** The lines of quotes from release 1.0.0 do not record what is their own. */
function inferOwnValues(company, line) {
  return {
    hasOwnPrice: isOwnPrice({ company }, line) && (Boolean(line.hasFlatPrice) || compareAmounts(line.qty, 1) === 0),
    hasOwnTaxRate: line.taxRate === '0' && isOwnTaxRate({ company }, line),
  };
}

/**
 * Returns the fields of a new line that reuses `source`: a past or declined line, a suggestion, or a line of a saved job.
 * It keeps its own labor price and tax rate, takes the current ones otherwise, and has no discount.
 */
export function buildRepeatedLine(pricing, source) {
  const { company, customer } = pricing;
  const { kind, hasOwnPrice, hasOwnTaxRate } = { ...inferOwnValues(company, source), ...source };
  const usesLaborRate = isHourlyLabor(source) && !hasOwnPrice && hasLaborRate(company);
  const keepsTaxRate = hasOwnTaxRate && (!customer?.isTaxExempt || compareAmounts(source.taxRate, 0) === 0);
  return {
    ...pickFields(source, listEditableFieldNames('line')),
    unitPrice: usesLaborRate ? company.laborRate : getUndiscountedPrice(source),
    listUnitPrice: null,
    taxRate: keepsTaxRate ? source.taxRate : getDefaultTaxRate(pricing, kind),
    hasFlatPrice: isFlatLabor(source),
    hasOwnPrice: kind === 'labor' && !usesLaborRate,
    hasOwnTaxRate: keepsTaxRate,
  };
}

/** Reuses each of `sources` except shop supplies, which an order calculates itself. */
export function buildRepeatedLines(pricing, sources) {
  return sources.filter((source) => !source.isShopSupplies).map((source) => buildRepeatedLine(pricing, source));
}
