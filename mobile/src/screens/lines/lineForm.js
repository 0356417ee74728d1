import {
  amountSchema,
  applyLineChanges,
  buildRepeatedLine,
  calculateMarkedUpPrice,
  compareAmounts,
  getUndiscountedPrice,
  isFlatLabor,
  parseTypedPercent,
} from '@hoistbook/domain';

import { buildTextValues, getChangedFields } from '../../utils/formValues';
import {
  formatDecimalInput,
  formatPercentInput,
  parseDecimalInput,
  parseQuantityInput,
} from '../../utils/numberFormat';

/** The form shows the price before any discount. `hasTypedTaxRate` keeps the rate when the kind changes. */
export function buildLineValues(line) {
  return {
    kind: line.kind,
    hasFlatPrice: isFlatLabor(line),
    description: line.description,
    qty: formatDecimalInput(line.qty),
    unitPrice: formatDecimalInput(getUndiscountedPrice(line)),
    taxRate: formatPercentInput(line.taxRate),
    hasTypedTaxRate: line.hasOwnTaxRate,
    ...buildTextValues(line, ['partNumber', 'partCondition', 'jobName']),
    unitCost: formatDecimalInput(line.unitCost ?? ''),
  };
}

/** Returns the line that a new form starts with. Its price is empty unless the labor rate applies, so that a line is never free by omission. */
export function buildBlankLine(pricing, fields) {
  const defaults = { kind: 'part', description: '', qty: '1', unitPrice: '0', hasOwnPrice: false };
  const line = buildRepeatedLine(pricing, { ...defaults, ...fields });
  return compareAmounts(line.unitPrice, 0) > 0 ? line : { ...line, unitPrice: '' };
}

/** Returns the values after `changes` to `kind` or `hasFlatPrice`. A price or tax rate that the user typed is kept. */
export function changeLineKind(values, pricing, changes) {
  const buildDefaults = ({ kind, hasFlatPrice }) => buildLineValues(buildBlankLine(pricing, { kind, hasFlatPrice }));
  const { unitPrice, taxRate } = buildDefaults({ ...values, ...changes });
  const hasTypedPrice = !['', buildDefaults(values).unitPrice].includes(values.unitPrice);
  const isKindChanged = 'kind' in changes && changes.kind !== values.kind;
  return {
    ...values,
    ...changes,
    ...(!hasTypedPrice && { unitPrice }),
    ...(isKindChanged && !values.hasTypedTaxRate && { taxRate }),
  };
}

function formatMarkedUpPrice(company, costText) {
  const { data: unitCost } = amountSchema.safeParse(parseDecimalInput(costText));
  return formatDecimalInput((unitCost && calculateMarkedUpPrice(company, unitCost)) ?? '');
}

export function isPriceFromMarkup(values, company) {
  return ['', formatMarkedUpPrice(company, values.unitCost)].includes(values.unitPrice);
}

/** Returns the values after the cost changes to the text `unitCost`. The markup fills a price that is not the user's. */
export function changeUnitCost(values, company, unitCost) {
  const followsCost = isPriceFromMarkup(values, company);
  return { ...values, unitCost, ...(followsCost && { unitPrice: formatMarkedUpPrice(company, unitCost) }) };
}

/** The fields that the line's kind does not have are cleared. */
export function parseLineValues(values) {
  const line = {
    ...values,
    qty: parseQuantityInput(values.qty),
    unitPrice: parseDecimalInput(values.unitPrice),
    taxRate: parseTypedPercent(values.taxRate) || '0',
  };
  return values.kind === 'part'
    ? { ...line, hasFlatPrice: false, unitCost: parseDecimalInput(values.unitCost) }
    : { ...line, ...(values.hasFlatPrice && { qty: '1' }), partNumber: null, partCondition: null, unitCost: null };
}

/** Returns `line` with the form's `data`. It keeps its discount unless the price was changed. */
export function buildEditedLine(pricing, line, data) {
  const shownLine = { ...line, unitPrice: getUndiscountedPrice(line), hasFlatPrice: isFlatLabor(line) };
  const changes = getChangedFields(shownLine, data);
  return applyLineChanges(pricing, line, 'unitPrice' in changes ? { ...changes, listUnitPrice: null } : changes);
}
