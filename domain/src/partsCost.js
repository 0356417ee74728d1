import { calculateLineAmount, sumAmounts } from './totals.js';

/** Returns the price before tax and the cost of the parts that have a `unitCost`. Both are null when none has. */
export function calculatePartsCost(lines) {
  const costedLines = lines.filter((line) => line.kind === 'part' && line.unitCost);
  if (costedLines.length === 0) {
    return { costedPartsSubtotal: null, partsCost: null };
  }
  return {
    costedPartsSubtotal: sumAmounts(costedLines.map(calculateLineAmount)),
    partsCost: sumAmounts(costedLines.map(({ qty, unitCost }) => calculateLineAmount({ qty, unitPrice: unitCost }))),
  };
}
