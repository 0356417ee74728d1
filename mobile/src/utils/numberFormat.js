import { convertRateToPercent, memoizeByKey, parseTypedDecimal, parseTypedQuantity } from '@hoistbook/domain';

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 4 });
const DECIMAL_SEPARATOR = numberFormat.format(0.5).includes(',') ? ',' : '.';

const getMoneyFormat = memoizeByKey(
  (currency) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
);

export function formatMoney(amount, currency) {
  return getMoneyFormat(currency).format(Number(amount));
}

export function formatNumber(value) {
  return numberFormat.format(Number(value));
}

export function formatPercent(rate) {
  return `${formatNumber(convertRateToPercent(rate))}%`;
}

/** Returns null when no mileage is recorded. */
export function formatMileage(mileage, distanceUnit) {
  return Number.isInteger(mileage) ? `${formatNumber(mileage)} ${distanceUnit}` : null;
}

/** Formats 1 and "day" as "1 day", and 2 as "2 days". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Formats a decimal string for a text field, so that `parseDecimalInput` reads the same value back. */
export function formatDecimalInput(decimal) {
  return decimal.replace('.', DECIMAL_SEPARATOR);
}

export function formatPercentInput(rate) {
  return formatDecimalInput(convertRateToPercent(rate));
}

export function parseDecimalInput(text) {
  return parseTypedDecimal(text, DECIMAL_SEPARATOR);
}

export function parseQuantityInput(text) {
  return parseTypedQuantity(text, DECIMAL_SEPARATOR);
}
