import {
  compareAmounts,
  COUNTER_FIELD_NAMES,
  getLoweredCounterErrors,
  parseTypedInteger,
  parseTypedPercent,
  updateCompanySchema,
} from '@hoistbook/domain';

import { buildTextValues } from '../../utils/formValues';
import { formatDecimalInput, formatPercentInput, parseDecimalInput } from '../../utils/numberFormat';
import { getDeviceDefaults } from './deviceDefaults';

export const DISTANCE_UNIT_LABELS = { mi: 'Miles', km: 'Kilometers' };
export const PAPER_SIZE_LABELS = { letter: 'Letter', a4: 'A4' };

const formatOptionalPercent = (rate) => (compareAmounts(rate, 0) > 0 ? formatPercentInput(rate) : '');

/** `pickedLogo` is the data URL of a logo that is not saved yet. */
export function buildCompanyValues(company) {
  return {
    logoStorageKey: company.logoStorageKey,
    pickedLogo: null,
    ...buildTextValues(company, ['name', 'address', 'phone', 'taxId', 'email', 'registrationNumber', 'currency']),
    laborRate: formatDecimalInput(company.laborRate),
    partTaxRate: formatPercentInput(company.partTaxRate),
    laborTaxRate: formatPercentInput(company.laborTaxRate),
    partsMarkupRate: formatOptionalPercent(company.partsMarkupRate),
    suppliesRate: formatOptionalPercent(company.suppliesRate),
    suppliesCap: formatDecimalInput(company.suppliesCap ?? ''),
    ...buildTextValues(company, ['taxLabel', 'quoteValidityDays', 'paperSize', 'quoteTerms', 'receiptTerms']),
    ...buildTextValues(company, [...COUNTER_FIELD_NAMES, 'timeZone', 'distanceUnit']),
    locale: company.locale ?? getDeviceDefaults().locale,
  };
}

/** Also reads a number as it is printed, such as "Q-000500" or "#1042". */
function parseCounter(text) {
  return parseTypedInteger(text.replace(/^\s*([qrc]\s*-?|#)/i, ''));
}

export function parsePricingValues(values) {
  return {
    ...values,
    laborRate: parseDecimalInput(values.laborRate) || '0',
    partTaxRate: parseTypedPercent(values.partTaxRate) || '0',
    laborTaxRate: parseTypedPercent(values.laborTaxRate) || '0',
  };
}

export function parseCompanyValues(values) {
  return {
    ...parsePricingValues(values),
    partsMarkupRate: parseTypedPercent(values.partsMarkupRate) || '0',
    suppliesRate: parseTypedPercent(values.suppliesRate) || '0',
    suppliesCap: parseDecimalInput(values.suppliesCap),
    quoteValidityDays: parseTypedInteger(values.quoteValidityDays),
    ...Object.fromEntries(COUNTER_FIELD_NAMES.map((name) => [name, parseCounter(values[name])])),
  };
}

export function createCompanyFormSchema(company) {
  return updateCompanySchema.superRefine((data, context) => {
    for (const [name, message] of Object.entries(getLoweredCounterErrors(company, data))) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
