import {
  calculateTotals,
  isFlatLabor,
  listApprovedLinesAfter,
  listAskedItems,
  subtractAmounts,
  sumAmounts,
} from '@hoistbook/domain';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import { useCompany } from '../../hooks/useCompany';
import { formatShortDate } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import AmountRow from './AmountRow';
import { getQuoteCurrency } from './quoteDisplay';
import WorkChecklist from './WorkChecklist';
import { describeLineChange, formatChargedPrice, listWorkItems } from './workDisplay';

/** The work of `quote` with amounts that include tax. What was approved before is locked, and the rest has checkboxes. */
export default function ApprovalWorkCard({ order, quote, declinedLineIds, onChange }) {
  const currency = getQuoteCurrency(quote, useCompany());
  const askedItems = new Map(listAskedItems(order, quote).map((item) => [item.line.id, item]));
  const listLinesWithout = (lineIds) => listApprovedLinesAfter(order, { ...quote, declinedLineIds: lineIds });
  const lockedLines = listLinesWithout([...askedItems.keys()]).filter((line) => !line.isShopSupplies);
  const approvedLines = listLinesWithout(declinedLineIds);
  const suppliesLine = quote.lines.find((line) => line.isShopSupplies);
  const formatTotal = (lines) => formatMoney(calculateTotals(lines).total, currency);
  const hasTax = Number(calculateTotals(quote.lines).taxTotal) > 0;

  /** Where the customer accepts a change to `lockedLine`, only the share that the change keeps counts. */
  function calculateLockedAmount(lockedLine) {
    const change = [...askedItems.values()].find(({ approvedLine }) => approvedLine?.id === lockedLine.id);
    return change && !declinedLineIds.includes(change.line.id)
      ? subtractAmounts(calculateTotals([change.line]).total, change.unapprovedAmount)
      : calculateTotals([lockedLine]).total;
  }

  function describeLines(lines) {
    const declinedCount = lines.filter((line) => declinedLineIds.includes(line.id)).length;
    const earlierLines = lines.map((line) => askedItems.get(line.id).approvedLine).filter(Boolean);
    if (declinedCount === lines.length) {
      return earlierLines.length === lines.length ? 'Stays as approved before' : 'Kept for the next visit';
    }
    if (declinedCount > 0) {
      return `${lines.length - declinedCount} of ${formatCount(lines.length, 'line')}`;
    }
    if (earlierLines.length > 0) {
      return lines.length > 1
        ? `Changed · ${formatCount(lines.length, 'line')}`
        : describeLineChange(lines[0], earlierLines[0], currency);
    }
    const priceText = isFlatLabor(lines[0]) ? 'Flat price' : formatChargedPrice(lines[0], currency);
    const taxText = Number(lines[0].taxRate) > 0 ? ' plus tax' : '';
    const sizeText = lines.length > 1 ? formatCount(lines.length, 'line') : `${priceText}${taxText}`;
    return joinDetails(lockedLines.length > 0 && 'Added', sizeText);
  }

  return (
    <Card isList>
      {listWorkItems(lockedLines).map(({ key, title, lines }) => (
        <ListRow
          key={key}
          leading={<Icon name="lock-outline" size={24} />}
          title={title}
          subtitle={`Approved ${formatShortDate(lines.at(-1).approvedAt)}`}
          value={formatMoney(sumAmounts(lines.map(calculateLockedAmount)), currency)}
        />
      ))}
      <WorkChecklist
        lines={[...askedItems.values()].map((item) => item.line)}
        uncheckedIds={declinedLineIds}
        describeLines={describeLines}
        formatLines={(lines) =>
          formatMoney(sumAmounts(lines.map(({ id }) => askedItems.get(id).unapprovedAmount)), currency)
        }
        onChange={onChange}
      />
      {suppliesLine && (
        <ListRow
          leading={<Icon name="link-variant" size={24} />}
          title={suppliesLine.description}
          subtitle="Follows the approved labor"
          value={formatTotal(approvedLines.filter((line) => line.isShopSupplies))}
        />
      )}
      <AmountRow
        label={hasTax ? 'Approved total, with tax' : 'Approved total'}
        amountText={formatTotal(approvedLines)}
      />
    </Card>
  );
}
