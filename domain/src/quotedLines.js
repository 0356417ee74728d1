// Compares an order's current lines with their frozen versions on a quote.

import { removeLineTax } from './linePricing.js';
import { areInDifferentJobs, buildWorkKey } from './lines.js';
import { omitFields, pickEditableFields } from './records.js';
import { compareAmounts } from './totals.js';

/** False when `line` describes other work than `quotedLine`, or has become a used or rebuilt part. */
export function isSameWork(line, quotedLine) {
  const hasQuotedCondition = [quotedLine.partCondition, 'new'].includes(line.partCondition ?? 'new');
  return hasQuotedCondition && buildWorkKey(line) === buildWorkKey(quotedLine);
}

/** Returns `quotedLine` without tax if `line` now has none by default, as after its customer became tax exempt. */
export function applyTaxExemption(line, quotedLine) {
  const isExempt =
    line.kind === quotedLine.kind && line.hasOwnTaxRate === false && compareAmounts(line.taxRate, 0) === 0;
  return isExempt && compareAmounts(quotedLine.taxRate, 0) > 0 ? removeLineTax(quotedLine) : quotedLine;
}

/** Returns the cost of the part on `quotedLine`, which is that of `line` unless it has become other work. */
export function getCurrentCost(line, quotedLine) {
  return (isSameWork(line, quotedLine) ? line : quotedLine).unitCost ?? null;
}

/** True when `line` is the work of `quotedLine` at the same quantity, price and, unless now exempt, tax rate. */
export function isLineAsQuoted(line, quotedLine) {
  const expectedLine = applyTaxExemption(line, quotedLine);
  const hasQuotedValue = (fieldName) => compareAmounts(line[fieldName], expectedLine[fieldName]) === 0;
  return isSameWork(line, quotedLine) && ['qty', 'unitPrice', 'taxRate'].every(hasQuotedValue);
}

/** Returns the values that restore `line` to `quotedLine`. It keeps its job and any tax exemption. */
export function pickQuotedValues(line, quotedLine) {
  const values = omitFields(pickEditableFields('line', applyTaxExemption(line, quotedLine)), ['jobName']);
  return { partCondition: null, ...values, unitCost: getCurrentCost(line, quotedLine) };
}

/**
 * Maps the id of each of `lines` to its version in `quotedLines`: the one with its id, or else one for the same work,
 * as when a line was removed and typed again. A quoted line is the version of at most one line.
 */
export function matchQuotedLines(lines, quotedLines) {
  const lineIds = new Set(lines.map((line) => line.id));
  const versions = new Map(quotedLines.filter(({ id }) => lineIds.has(id)).map((line) => [line.id, line]));
  for (const quotedLine of quotedLines.filter(({ id }) => !lineIds.has(id))) {
    const candidates = lines.filter(
      (line) => !versions.has(line.id) && isSameWork(line, quotedLine) && !areInDifferentJobs(line, quotedLine),
    );
    const line = candidates.find(({ jobName }) => jobName === quotedLine.jobName) ?? candidates[0];
    if (line) {
      versions.set(line.id, quotedLine);
    }
  }
  return versions;
}

/**
 * Returns `{ line, quotedLine }` for each of `lines` that is not as quoted. An added line has no `quotedLine`, and a
 * removed one has no `line`. Shop supplies are left out, because they follow the labor.
 */
export function listLineDifferences(lines, quotedLines) {
  const versions = matchQuotedLines(lines, quotedLines);
  const matchedLines = new Set(versions.values());
  return [
    ...lines.map((line) => ({ line, quotedLine: versions.get(line.id) })),
    ...quotedLines.filter((quotedLine) => !matchedLines.has(quotedLine)).map((quotedLine) => ({ quotedLine })),
  ]
    .filter(({ line, quotedLine }) => !(line ?? quotedLine).isShopSupplies)
    .filter(({ line, quotedLine }) => !line || !quotedLine || !isLineAsQuoted(line, quotedLine));
}
