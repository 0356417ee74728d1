import { listApprovedLinesAfter, listAskedItems } from '@hoistbook/domain';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useCompany } from '../../hooks/useCompany';
import { formatMoney } from '../../utils/numberFormat';
import { getLinesTitle } from '../lines/lineDisplay';
import ReadOnlyLines from '../lines/ReadOnlyLines';
import TotalsRow from '../lines/TotalsRow';
import { describeLineChange, formatLineTitle } from './workDisplay';

/** Rows for the jobs and loose lines of `lines`, and then a note for each changed line among the `askedItems`. */
function WorkRows({ lines, askedItems = [], currency }) {
  const changedItems = askedItems.filter(({ approvedLine }) => approvedLine);

  return (
    <>
      <ReadOnlyLines lines={lines} currency={currency} />
      {changedItems.map(({ line, approvedLine }) => (
        <MessageRow key={line.id}>
          {formatLineTitle(line)}: {describeLineChange(line, approvedLine, currency)}, which was approved before.
        </MessageRow>
      ))}
    </>
  );
}

/** The frozen lines of an issued quote, in cards for what was approved before, what it asks for, and what was declined. */
export default function QuoteLinesCards({ order, quote }) {
  const company = useCompany();
  const { currency, taxLabel } = quote.snapshot ?? company;
  const askedItems = listAskedItems(order, quote);
  const declinedItems = askedItems.filter(({ line }) => quote.declinedLineIds.includes(line.id));
  const newItems = askedItems.filter((item) => !declinedItems.includes(item));
  const lines = listApprovedLinesAfter(order, quote);
  const earlierLines = lines.filter(
    ({ id, isShopSupplies }) => !isShopSupplies && !newItems.some(({ line }) => line.id === id),
  );
  const isSplit = earlierLines.length > 0 && newItems.length > 0;
  const mainLines = isSplit ? lines.filter((line) => !earlierLines.includes(line)) : lines;
  const askedTitle = quote.status === 'accepted' ? 'Approved with this quote' : 'Asked now';
  const totalsRow = <TotalsRow lines={lines} currency={currency} taxLabel={taxLabel} />;

  return (
    <>
      {isSplit && (
        <Card title="Approved before" icon="lock-outline" isList>
          <WorkRows lines={earlierLines} currency={currency} />
        </Card>
      )}
      <Card title={isSplit ? askedTitle : getLinesTitle(lines)} icon="wrench-outline" isList>
        <WorkRows lines={mainLines} askedItems={newItems} currency={currency} />
        {!isSplit && totalsRow}
      </Card>
      {isSplit && <Card isList>{totalsRow}</Card>}
      {declinedItems.length > 0 && (
        <Card title="Declined" icon="close-circle-outline" isList>
          <WorkRows lines={declinedItems.map(({ line }) => line)} askedItems={declinedItems} currency={currency} />
          <MessageRow>The full quote came to {formatMoney(quote.total, currency)}.</MessageRow>
        </Card>
      )}
    </>
  );
}
