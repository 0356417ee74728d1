import {
  calculateLineDiscount,
  compareAmounts,
  getUndiscountedPrice,
  isFlatLabor,
  isHourlyLabor,
} from '@hoistbook/domain';

import { PART_CONDITION_LABELS } from '../../constants/labels';
import { formatMoney, formatNumber, formatPercent } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

export function getLinesTitle(lines) {
  return lines.some((line) => line.jobName) ? 'Work' : 'Parts and labor';
}

export function formatLineQuantity(line) {
  if (isFlatLabor(line)) {
    return 'flat price';
  }
  return isHourlyLabor(line) ? `${formatNumber(line.qty)} h` : formatNumber(line.qty);
}

/** Formats the quantity and the price before any discount, as in "2 × $18.50". */
export function formatLinePrice(line, currency) {
  const quantityText = formatLineQuantity(line);
  return isFlatLabor(line) ? quantityText : `${quantityText} × ${formatMoney(getUndiscountedPrice(line), currency)}`;
}

/** Returns null for a line at the shop's usual rate. */
export function describeOwnTax({ hasOwnTaxRate, taxRate }) {
  if (!hasOwnTaxRate) {
    return null;
  }
  return compareAmounts(taxRate, 0) === 0 ? 'no tax' : `${formatPercent(taxRate)} tax`;
}

/** Describes the line's discount, unusual tax, part number and condition, where it has them. */
export function describeLineExtras(line, currency) {
  return joinDetails(
    line.listUnitPrice && `${formatMoney(calculateLineDiscount(line), currency)} off`,
    describeOwnTax(line),
    line.partNumber,
    PART_CONDITION_LABELS[line.partCondition],
  );
}
