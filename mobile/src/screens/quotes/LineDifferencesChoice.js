import ChipGroup from '../../components/forms/ChipGroup';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatMoney } from '../../utils/numberFormat';
import { getQuoteCurrency } from './quoteDisplay';
import { describeLineChange, formatLineTitle } from './workDisplay';

function describeDifference({ line, quotedLine }, currency) {
  if (!line) {
    return `${formatLineTitle(quotedLine)}: removed`;
  }
  return `${formatLineTitle(line)}: ${quotedLine ? describeLineChange(line, quotedLine, currency) : 'added'}`;
}

/**
 * Lists the `differences` between the order and its sent `quote`, and asks which lines the customer answered.
 * `value` is "quoted", "revised" or null.
 */
export default function LineDifferencesChoice({ order, quote, differences, value, onChange }) {
  const currency = getQuoteCurrency(quote, useCompany());
  const formatAmount = useAmountFormat();
  const options = [
    { value: 'quoted', label: `As quoted, ${formatMoney(quote.total, currency)}` },
    { value: 'revised', label: `Revised, ${formatAmount(order.total)}` },
  ];
  const hints = {
    quoted: 'Changed and removed lines go back to the quote. Added lines stay unapproved.',
    revised: `The order’s current lines become a new quote, which replaces ${quote.number}.`,
  };
  const bullets = differences.map((difference) => `• ${describeDifference(difference, currency)}`);

  return (
    <>
      <Notice icon="alert-outline">
        {[`The order changed after ${quote.number} was sent.`, ...bullets].join('\n')}
      </Notice>
      <Text variant="heading">Which did the customer approve?</Text>
      <ChipGroup label="Approved version" options={options} value={value} onChange={onChange} />
      {value && (
        <Text variant="small" color="secondaryText">
          {hints[value]}
        </Text>
      )}
    </>
  );
}
