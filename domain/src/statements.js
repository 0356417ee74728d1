// What customers owe. `today` and other dates are `YYYY-MM-DD` in the company's `timeZone`.

import { DAY_MS, getLocalDate } from './dates.js';
import {
  calculateChargedTotal,
  calculatePaidTotal,
  findActiveReceipt,
  getLowerAmount,
  hasOpenBalance,
  isOrderOverpaid,
  isOrderUnpaid,
  negateAmount,
} from './payments.js';
import { compareAmounts, subtractAmounts, sumAmounts } from './totals.js';

const AGE_GROUPS = [
  { key: 'upTo30', maxDayCount: 30 },
  { key: 'upTo60', maxDayCount: 60 },
  { key: 'upTo90', maxDayCount: 90 },
  { key: 'over90', maxDayCount: Infinity },
];

const countDaysBetween = (startDate, endDate) => (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
const getBillingTime = (order) => findActiveReceipt(order)?.issuedAt ?? order.closedAt ?? order.openedAt;

export function sumBalances(orders) {
  return sumAmounts(orders.map((order) => order.balanceDue));
}

/** Returns the unpaid and overpaid ones of `orders`, in the order in which they were billed. */
export function listUnsettledOrders(orders) {
  return orders
    .filter(hasOpenBalance)
    .sort((left, right) => Date.parse(getBillingTime(left)) - Date.parse(getBillingTime(right)));
}

/** A receipt without payment terms is due on the day of its issue. Returns null for an order without a receipt. */
export function getDueDate(order) {
  const snapshot = findActiveReceipt(order)?.snapshot;
  return snapshot ? (snapshot.dueDate ?? snapshot.issuedOn) : null;
}

function buildStatementItem(order, today, timeZone) {
  const dueDate = getDueDate(order);
  return {
    order,
    receipt: findActiveReceipt(order) ?? null,
    billedOn: getLocalDate(getBillingTime(order), timeZone),
    dueDate,
    overdueDayCount: dueDate && isOrderUnpaid(order) ? Math.max(countDaysBetween(dueDate, today), 0) : 0,
    chargedTotal: calculateChargedTotal(order),
    paidTotal: calculatePaidTotal(order),
    balanceDue: order.balanceDue,
  };
}

/** Returns the open items of a customer's `orders`, oldest first. `balanceDue` and `overdueTotal` are net of overpayments. */
export function buildStatement(orders, today, timeZone) {
  const unsettledOrders = listUnsettledOrders(orders);
  const items = unsettledOrders.map((order) => buildStatementItem(order, today, timeZone));
  const overpaidTotal = negateAmount(sumBalances(unsettledOrders.filter(isOrderOverpaid)));
  const overdueBalance = sumBalances(items.filter((item) => item.overdueDayCount > 0));
  return {
    date: today,
    items,
    unpaidTotal: sumBalances(unsettledOrders.filter(isOrderUnpaid)),
    overdueTotal: subtractAmounts(overdueBalance, getLowerAmount(overpaidTotal, overdueBalance)),
    overpaidTotal,
    balanceDue: sumBalances(unsettledOrders),
  };
}

/**
 * Returns `{ key, orders, balanceDue }` for each of AGE_GROUPS, by the days since an order was billed, and last for the
 * key "overpaid", whose `balanceDue` is negative.
 */
export function groupBalancesByAge(orders, today, timeZone) {
  const ordersByKey = { ...Object.fromEntries(AGE_GROUPS.map(({ key }) => [key, []])), overpaid: [] };
  for (const order of listUnsettledOrders(orders)) {
    const dayCount = countDaysBetween(getLocalDate(getBillingTime(order), timeZone), today);
    const key = isOrderUnpaid(order) ? AGE_GROUPS.find(({ maxDayCount }) => dayCount <= maxDayCount).key : 'overpaid';
    ordersByKey[key].push(order);
  }
  return Object.entries(ordersByKey).map(([key, group]) => ({ key, orders: group, balanceDue: sumBalances(group) }));
}

/**
 * Splits one payment of `amount` over the unpaid ones of `orders`, oldest first, and returns `{ order, amount }` for each
 * that gets a share. What exceeds their balances overpays the newest.
 */
export function allocatePayment(orders, amount) {
  const unpaidOrders = listUnsettledOrders(orders).filter(isOrderUnpaid);
  const allocations = [];
  let remainingAmount = amount;
  for (const order of unpaidOrders) {
    const share = order === unpaidOrders.at(-1) ? remainingAmount : getLowerAmount(remainingAmount, order.balanceDue);
    allocations.push({ order, amount: share });
    remainingAmount = subtractAmounts(remainingAmount, share);
  }
  return allocations.filter((allocation) => compareAmounts(allocation.amount, 0) > 0);
}
