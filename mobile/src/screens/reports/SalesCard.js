import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatPercent } from '../../utils/numberFormat';
import AmountRow from './AmountRow';

/** Describes the taxed amount, unless the card's first row already does. */
function describeTaxes({ taxByRate, reversalCount }, formatAmount) {
  const describeBase = ({ taxRate, taxableAmount }) => `${formatPercent(taxRate)} on ${formatAmount(taxableAmount)}`;
  if (taxByRate.length === 1) {
    return reversalCount > 0 && describeBase(taxByRate[0]);
  }
  return taxByRate
    .map((tax) => `${describeBase(tax)}: ${formatAmount(tax.taxAmount)}`)
    .reverse()
    .join('\n');
}

/** The amounts of the rows sum to the billed total. */
export default function SalesCard({ summary }) {
  const { salesByRate, reversalCount, reversalSubtotal, taxTotal } = summary;
  const { taxLabel } = useCompany();
  const formatAmount = useAmountFormat();
  const cardProps = { title: 'Sales and tax', icon: 'percent-outline', isList: true };

  if (salesByRate.length === 0) {
    return (
      <Card {...cardProps}>
        <MessageRow>Nothing billed in this period. A receipt counts as soon as it’s issued.</MessageRow>
      </Card>
    );
  }

  return (
    <Card {...cardProps}>
      {salesByRate
        .filter(({ salesAmount }) => Number(salesAmount) > 0)
        .map(({ taxRate, salesAmount }) => (
          <AmountRow
            key={taxRate}
            label={Number(taxRate) > 0 ? `Taxed at ${formatPercent(taxRate)}` : 'Not taxed'}
            amount={salesAmount}
          />
        ))}
      {reversalCount > 0 && <AmountRow label="Credits and voids" count={reversalCount} amount={reversalSubtotal} />}
      <AmountRow
        isTotal
        label={`${taxLabel} to report`}
        details={describeTaxes(summary, formatAmount)}
        amount={taxTotal}
      />
    </Card>
  );
}
