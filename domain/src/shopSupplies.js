import Big from 'big.js';

import { buildNewLine } from './linePricing.js';
import { pickEditableFields } from './records.js';
import { calculateTotals, compareAmounts, roundAmount } from './totals.js';
import { getOrderWriteTime } from './writeTimes.js';

export const SUPPLIES_EDIT_MESSAGE = 'Shop supplies follow the labor. Remove the line to charge something else.';

/** Only the tax of shop supplies can be edited. */
export function canEditLine(line, values) {
  const fieldNames = Object.keys(pickEditableFields('line', values));
  return !line.isShopSupplies || fieldNames.every((name) => name === 'taxRate' || name === 'hasOwnTaxRate');
}

/** The order's id with its first 8 digits inverted, so that phones and the server give the line the same id. */
export function getSuppliesLineId(orderId) {
  const invertedDigits = [...orderId.slice(0, 8)].map((digit) => (15 - parseInt(digit, 16)).toString(16));
  return invertedDigits.join('') + orderId.slice(8);
}

/** Returns the company's percentage of the labor in `lines`, up to its cap. */
export function calculateSuppliesAmount({ suppliesRate, suppliesCap }, lines) {
  const { subtotal } = calculateTotals(lines.filter((line) => line.kind === 'labor'));
  // Staff do not get the company's `suppliesRate`.
  const amount = roundAmount(new Big(subtotal).times(suppliesRate ?? 0));
  return suppliesCap && compareAmounts(amount, suppliesCap) > 0 ? suppliesCap : amount;
}

function insertLine(lines, newLine) {
  const index = lines.findLastIndex((line) => line.createdAt <= newLine.createdAt) + 1;
  return [...lines.slice(0, index), newLine, ...lines.slice(index)];
}

/** Returns `order` with its one shop supplies line added, updated or removed, so that it follows the labor. */
export function applyShopSupplies(pricing, order, writtenAt) {
  const storedLine = order.lines.find((line) => line.isShopSupplies);
  const unitPrice = calculateSuppliesAmount(pricing.company, order.lines);
  if (order.hasRemovedSupplies || compareAmounts(unitPrice, 0) === 0) {
    return { ...order, lines: order.lines.filter((line) => line !== storedLine) };
  }
  if (!storedLine) {
    const values = { id: getSuppliesLineId(order.id), orderId: order.id, kind: 'part', description: 'Shop supplies' };
    const newLine = buildNewLine(
      pricing,
      { ...values, qty: '1', unitPrice, isShopSupplies: true },
      getOrderWriteTime(order, writtenAt),
    );
    return { ...order, lines: insertLine(order.lines, newLine) };
  }
  if (storedLine.unitPrice === unitPrice) {
    return order;
  }
  const updatedLine = { ...storedLine, unitPrice, updatedAt: writtenAt };
  return { ...order, lines: order.lines.map((line) => (line === storedLine ? updatedLine : line)) };
}
