import { COMPANY_DEFAULTS } from '@hoistbook/domain';
import { getCalendars, getLocales } from 'expo-localization';

const MILE_REGIONS = ['GB', 'LR', 'MM', 'PR', 'US'];
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'DO', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Guesses a new company's regional fields from the phone's settings. */
export function getDeviceDefaults() {
  const [{ currencyCode, languageTag, regionCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    currency: currencyCode ?? COMPANY_DEFAULTS.currency,
    locale: languageTag,
    timeZone: timeZone ?? COMPANY_DEFAULTS.timeZone,
    distanceUnit: MILE_REGIONS.includes(regionCode) ? 'mi' : 'km',
    paperSize: LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
  };
}
