import { convertRateToPercent, DEFAULT_DOCUMENT_LOCALE, getSupportedTimeZone } from '@hoistbook/domain';

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };

/**
 * Returns the formatters for a snapshot. They use its locale and time zone and not the phone's, so that it prints the
 * same everywhere. A snapshot of release 1.0.0 has no locale.
 */
export function createDocumentFormat({ locale, timeZone, currency, distanceUnit }) {
  // Without the second entry, a phone that lacks the first would use its own locale.
  const locales = [locale ?? DEFAULT_DOCUMENT_LOCALE, DEFAULT_DOCUMENT_LOCALE];
  const zoneOptions = { timeZone: getSupportedTimeZone(timeZone) };
  const amountFormat = new Intl.NumberFormat(locales, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const numberFormat = new Intl.NumberFormat(locales, { maximumFractionDigits: 4 });
  const localDateFormat = new Intl.DateTimeFormat(locales, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const dateFormat = new Intl.DateTimeFormat(locales, { ...DATE_OPTIONS, ...zoneOptions });
  const timeFormat = new Intl.DateTimeFormat(locales, { hour: 'numeric', minute: '2-digit', ...zoneOptions });

  const formatNumber = (value) => numberFormat.format(Number(value));
  const formatDate = (instant) => dateFormat.format(new Date(instant));
  return {
    formatNumber,
    formatCount: (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`,
    formatAmount: (amount) => amountFormat.format(Number(amount)),
    formatPercent: (rate) => `${formatNumber(convertRateToPercent(rate))}%`,
    formatMileage: (mileage) => (Number.isInteger(mileage) ? `${formatNumber(mileage)} ${distanceUnit}` : null),
    formatDate,
    formatDateTime: (instant) => `${formatDate(instant)}, ${timeFormat.format(new Date(instant))}`,
    formatLocalDate: (localDate) => localDateFormat.format(new Date(localDate)),
  };
}
