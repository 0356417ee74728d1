// A `discount` is `{ discountRate }`, from 0 to 1, or `{ discountAmount }`. Both apply before tax.

import Big from 'big.js';

import { calculateListAmount, getUndiscountedPrice } from './lines.js';
import {
  allocateAmount,
  calculateLineAmount,
  calculateTotals,
  compareAmounts,
  normalizePrice,
  roundAmount,
  subtractAmounts,
  sumAmounts,
} from './totals.js';

const CENT = '0.01';

const sumListAmounts = (lines) => sumAmounts(lines.map(calculateListAmount));
const calculateDiscountRate = (line) => new Big(calculateLineDiscount(line)).div(calculateListAmount(line));

/** Shop supplies follow the discounted labor, and so take no discount themselves. */
const isDiscountable = (line) => !line.isShopSupplies && compareAmounts(calculateListAmount(line), 0) > 0;

/** Returns the amount before tax that the discount of `line` takes off. */
export function calculateLineDiscount(line) {
  const discountAmount = subtractAmounts(calculateListAmount(line), calculateLineAmount(line));
  return compareAmounts(discountAmount, 0) > 0 ? discountAmount : '0.00';
}

export function calculateDiscountTotal(lines) {
  return sumAmounts(lines.map(calculateLineDiscount));
}

/** Returns the price with the fewest decimals at which `qty` comes to `amount`. */
function findUnitPrice(qty, amount) {
  const quotient = new Big(amount).div(qty);
  let decimalCount = 2;
  while (calculateLineAmount({ qty, unitPrice: quotient.round(decimalCount) }) !== amount) {
    decimalCount += 1;
  }
  return quotient.round(decimalCount);
}

/** The unrounded price at `discountRate` is preferred, because it stays exact when the quantity changes. */
function setLineDiscount(line, { discountAmount, discountRate = 0 }) {
  const { qty } = line;
  const listUnitPrice = getUndiscountedPrice(line);
  if (compareAmounts(discountAmount, 0) === 0) {
    return { ...line, unitPrice: listUnitPrice, listUnitPrice: null };
  }
  const amount = subtractAmounts(calculateListAmount(line), discountAmount);
  const priceAtRate = new Big(1).minus(discountRate).times(listUnitPrice);
  const isExact = calculateLineAmount({ qty, unitPrice: priceAtRate }) === amount;
  return { ...line, unitPrice: normalizePrice(isExact ? priceAtRate : findUnitPrice(qty, amount)), listUnitPrice };
}

/**
 * Lists the lines whose discount is larger than the one that all `lines` share, lowest rate first. A line's part of a
 * shared discount is less than a cent away from its exact share.
 */
function listLinesWithOwnDiscount(lines) {
  const calculateRateBound = (line, offset) =>
    new Big(calculateLineDiscount(line)).plus(offset).div(calculateListAmount(line));
  const [maxSharedRate] = lines.map((line) => calculateRateBound(line, CENT)).sort(compareAmounts);
  return lines
    .filter((line) => calculateRateBound(line, `-${CENT}`).gte(maxSharedRate))
    .sort((left, right) => calculateDiscountRate(left).cmp(calculateDiscountRate(right)));
}

/**
 * Returns `lines` with `discount`, split in proportion to their list amounts. It replaces the discount that they share,
 * and a line keeps a larger one of its own. An amount is in addition to the lines' own discounts, and must not exceed
 * `calculateMaxDiscount(lines)`.
 */
export function applyDiscount(lines, { discountRate, discountAmount }) {
  const discountableLines = lines.filter(isDiscountable);
  const linesWithOwnDiscount = listLinesWithOwnDiscount(discountableLines);
  const targetLines = discountableLines.filter((line) => !linesWithOwnDiscount.includes(line));

  function calculateTotalDiscount(someLines) {
    if (discountRate === undefined) {
      const replacedDiscounts = someLines
        .filter((line) => linesWithOwnDiscount.includes(line))
        .map(calculateLineDiscount);
      return sumAmounts([discountAmount, ...replacedDiscounts]);
    }
    const listAmount = sumListAmounts(someLines);
    return subtractAmounts(listAmount, roundAmount(new Big(1).minus(discountRate).times(listAmount)));
  }

  for (const line of linesWithOwnDiscount) {
    const candidateLines = [...targetLines, line];
    const candidateRate = new Big(calculateTotalDiscount(candidateLines)).div(sumListAmounts(candidateLines));
    if (candidateRate.lte(calculateDiscountRate(line))) {
      break;
    }
    targetLines.push(line);
  }

  const shares = allocateAmount(calculateTotalDiscount(targetLines), targetLines.map(calculateListAmount));
  return lines.map((line) =>
    targetLines.includes(line)
      ? setLineDiscount(line, { discountAmount: shares[targetLines.indexOf(line)], discountRate })
      : line,
  );
}

export function calculateMaxDiscount(lines) {
  return calculateTotals(applyDiscount(lines.filter(isDiscountable), { discountRate: '0' })).subtotal;
}

/** Returns `lines` without the discount that they share, or when they share none, without their own discounts. */
export function removeDiscount(lines) {
  const restoredLines = applyDiscount(lines, { discountRate: '0' });
  const hadSharedDiscount = restoredLines.some((line, index) => line.unitPrice !== lines[index].unitPrice);
  return hadSharedDiscount ? restoredLines : lines.map((line) => setLineDiscount(line, { discountAmount: '0' }));
}
