import { buildJobLines, calculateTotals } from '@hoistbook/domain';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { describeOwnTax } from '../lines/lineDisplay';

/** A saved job, with its subtotal at today's rates. */
export default function JobTemplateRow({ template, pricing, ...rowProps }) {
  const lines = buildJobLines(pricing, template);
  const taxTexts = [...new Set(lines.map(describeOwnTax))];
  return (
    <ListRow
      title={template.name}
      subtitle={joinDetails(formatCount(lines.length, 'line'), taxTexts.length === 1 && taxTexts[0])}
      value={formatMoney(calculateTotals(lines).subtotal, pricing.company.currency)}
      {...rowProps}
    >
      <PendingBadge record={template} />
    </ListRow>
  );
}
