import { buildRepeatedLine, compareAmounts, parseTypedPercent } from '@hoistbook/domain';

import {
  formatDecimalInput,
  formatPercentInput,
  parseDecimalInput,
  parseQuantityInput,
} from '../../utils/numberFormat';

export function buildLineValues({ kind, description, qty, unitPrice, taxRate }) {
  return {
    kind,
    description,
    qty: formatDecimalInput(qty),
    unitPrice: formatDecimalInput(unitPrice),
    taxRate: formatPercentInput(taxRate),
  };
}

/** The price starts empty unless the labor rate applies, so that a line is never free by omission. */
export function buildEmptyLineValues(company, kind) {
  const line = buildRepeatedLine(company, { kind, description: '', qty: '1', unitPrice: '0' });
  const values = buildLineValues(line);
  return compareAmounts(line.unitPrice, 0) > 0 ? values : { ...values, unitPrice: '' };
}

/** Returns the values after a change to `kind`. A price that the user typed is kept. */
export function changeLineKind(values, company, kind) {
  const { unitPrice, taxRate } = buildEmptyLineValues(company, kind);
  const hasTypedPrice = values.unitPrice !== buildEmptyLineValues(company, values.kind).unitPrice;
  return kind === values.kind
    ? values
    : { ...values, kind, taxRate, unitPrice: hasTypedPrice ? values.unitPrice : unitPrice };
}

export function parseLineValues(values) {
  return {
    ...values,
    qty: parseQuantityInput(values.qty),
    unitPrice: parseDecimalInput(values.unitPrice),
    taxRate: parseTypedPercent(values.taxRate) || '0',
  };
}
