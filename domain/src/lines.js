import { compareAmounts } from './totals.js';

/** Returns the company's current tax rate for a line of `kind`. */
export function getDefaultTaxRate(company, kind) {
  return kind === 'labor' ? company.laborTaxRate : company.partTaxRate;
}

/**
 * Returns the fields of a new line that repeats `source`, a past line or a suggestion, without its discount and at the
 * company's current tax and labor rates. Labor keeps its own price while the company has no labor rate.
 */
export function buildRepeatedLine(company, source) {
  const { kind, description, qty } = source;
  const usesLaborRate = kind === 'labor' && compareAmounts(company.laborRate, 0) > 0;
  const unitPrice = usesLaborRate ? company.laborRate : (source.listUnitPrice ?? source.unitPrice);
  return { kind, description, qty, unitPrice, taxRate: getDefaultTaxRate(company, kind) };
}
