import {
  calculateLineAmount,
  calculateTotals,
  groupLinesByJob,
  isLineAsQuoted,
  listApprovedLinesAfter,
  listAskedItems,
} from '@hoistbook/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ListRow, { RowFrame } from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { COLORS, SPACING } from '../../constants/theme';
import { useCompany } from '../../hooks/useCompany';
import { formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import TotalsRow from '../lines/TotalsRow';
import { describeLineChange, formatLinePrice } from './workDisplay';

/** Rows for `lines` under their jobs. `earlierLines` maps the id of a changed line to its earlier approved version. */
function JobRows({ lines, earlierLines, currency }) {
  const groups = groupLinesByJob(lines);

  function renderLine(line) {
    const earlierLine = earlierLines?.get(line.id);
    const isChanged = earlierLine && !isLineAsQuoted(line, earlierLine);
    const priceText = isChanged ? describeLineChange(line, earlierLine, currency) : formatLinePrice(line, currency);
    return (
      <ListRow
        key={line.id}
        title={line.description}
        titleLineCount={0}
        subtitle={joinDetails(priceText, line.listUnitPrice && `was ${formatMoney(line.listUnitPrice, currency)}`)}
        value={formatMoney(calculateLineAmount(line), currency)}
      />
    );
  }

  return groups.map((group) => (
    <Fragment key={group.lines[0].id}>
      {groups[0].jobName && (
        <RowFrame style={styles.jobHeader}>
          <Fill>
            <Text variant="heading">{group.jobName ?? 'Other lines'}</Text>
          </Fill>
          <Text variant="heading">{formatMoney(group.subtotal, currency)}</Text>
        </RowFrame>
      )}
      {group.lines.map(renderLine)}
    </Fragment>
  ));
}

/** The frozen lines of an issued quote, in cards for what was approved before, what it asks for, and what was declined. */
export default function QuoteLinesCards({ order, quote }) {
  const company = useCompany();
  const { currency, taxLabel } = quote.snapshot ?? company;
  const askedItems = listAskedItems(order, quote);
  const earlierLines = new Map(askedItems.map(({ line, approvedLine }) => [line.id, approvedLine]));
  const remainingLines = listApprovedLinesAfter(order, quote);
  const isAsked = (line) => earlierLines.has(line.id) && !quote.declinedLineIds.includes(line.id);
  const unchangedLines = remainingLines.filter((line) => !isAsked(line) && !line.isShopSupplies);
  const isSplit = unchangedLines.length > 0 && remainingLines.some(isAsked);
  const mainLines = isSplit ? remainingLines.filter((line) => !unchangedLines.includes(line)) : remainingLines;
  const declinedLines = quote.lines.filter((line) => quote.declinedLineIds.includes(line.id));
  const askedTitle = quote.status === 'accepted' ? 'Approved with this quote' : 'Asked now';

  return (
    <>
      {isSplit && (
        <Card title="Approved before" icon="lock-outline" isList>
          <JobRows lines={unchangedLines} currency={currency} />
        </Card>
      )}
      <Card title={isSplit ? askedTitle : 'Work'} icon="wrench-outline" isList>
        <JobRows lines={mainLines} earlierLines={earlierLines} currency={currency} />
        {isSplit && <MessageRow>With the work approved before:</MessageRow>}
        <TotalsRow totals={calculateTotals(remainingLines)} currency={currency} taxLabel={taxLabel} />
      </Card>
      {declinedLines.length > 0 && (
        <Card title="Declined" icon="close-circle-outline" isList>
          <JobRows lines={declinedLines} earlierLines={earlierLines} currency={currency} />
          <MessageRow>The full quote came to {formatMoney(quote.total, currency)}.</MessageRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  jobHeader: { flexDirection: 'row', gap: SPACING.md, backgroundColor: COLORS.page },
});
