import Columns from '../../components/Columns';
import StatTile from '../../components/StatTile';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatCount, formatNumber, formatPercent } from '../../utils/numberFormat';
import AmountsCard from './AmountsCard';
import BilledChartCard from './BilledChartCard';

const NO_FIGURE = '–';
const HOURS_PER_DAY = 24;

// In dp. Tiles get a row each when their amounts need more than half of it.
const TILE_CHARACTER_WIDTH = 12;
const TILE_PADDING = 16;

function formatStay(hourCount) {
  if (hourCount === null) {
    return NO_FIGURE;
  }
  const dayCount = Number((hourCount / HOURS_PER_DAY).toFixed(1));
  return hourCount < HOURS_PER_DAY ? formatCount(hourCount, 'hour') : formatCount(dayCount, 'day');
}

function buildBilledRows({ partsTotal, laborTotal, taxByRate }, taxLabel, formatAmount) {
  const subtotal = Number(partsTotal) + Number(laborTotal);
  if (subtotal === 0) {
    return [];
  }
  const partsPercent = Math.round((Number(partsTotal) / subtotal) * 100);
  return [
    { label: 'Parts', details: `${partsPercent}% of sales`, amount: partsTotal },
    { label: 'Labor', details: `${100 - partsPercent}% of sales`, amount: laborTotal },
    ...taxByRate.map(({ taxRate, taxableAmount, taxAmount }) => ({
      label: `${taxLabel} ${formatPercent(taxRate)}`,
      details: `On ${formatAmount(taxableAmount)}`,
      amount: taxAmount,
    })),
  ];
}

function QuoteTile({ summary: { acceptedQuoteCount, decidedQuoteCount } }) {
  const value = decidedQuoteCount === 0 ? NO_FIGURE : `${Math.round((acceptedQuoteCount / decidedQuoteCount) * 100)}%`;
  return <StatTile label="Quotes accepted" value={value} />;
}

/** `summary` is the response of `GET /reports/summary`. */
export default function PeriodFigures({ summary }) {
  const { taxLabel } = useCompany();
  const formatAmount = useAmountFormat();
  const billedText = formatAmount(summary.billedTotal);
  const collectedText = formatAmount(summary.collectedTotal);

  return (
    <>
      <Columns minWidth={Math.max(billedText.length, collectedText.length) * TILE_CHARACTER_WIDTH + TILE_PADDING}>
        <StatTile label="Billed" value={billedText} isSelected />
        <StatTile label="Collected" value={collectedText} />
      </Columns>
      <Columns minWidth={108}>
        <StatTile label="Delivered" value={formatNumber(summary.deliveredCount)} />
        <StatTile label="Average stay" value={formatStay(summary.averageStayHours)} />
        <QuoteTile summary={summary} />
      </Columns>
      <BilledChartCard key={summary.startDate + summary.endDate} summary={summary} />
      <AmountsCard
        title="Collected by method"
        icon="cash-register"
        rows={summary.collectedByMethod.map(({ paymentMethod, paymentCount, amount }) => ({
          label: PAYMENT_METHOD_LABELS[paymentMethod],
          details: formatCount(paymentCount, 'payment'),
          amount,
        }))}
        total={{ label: 'Total collected', amount: summary.collectedTotal }}
        emptyMessage="No payments in this period."
      />
      <AmountsCard
        title="Parts, labor and tax"
        icon="wrench-outline"
        rows={buildBilledRows(summary, taxLabel, formatAmount)}
        total={{
          label: 'Total billed',
          details: formatCount(summary.receiptCount, 'receipt'),
          amount: summary.billedTotal,
        }}
        emptyMessage="No sales in this period."
      />
    </>
  );
}
