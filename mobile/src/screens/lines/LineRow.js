import { calculateLineAmount } from '@hoistbook/domain';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { formatMoney, formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

export function formatLineQuantity({ kind, qty }) {
  return kind === 'labor' ? `${formatNumber(qty)} h` : formatNumber(qty);
}

export default function LineRow({ line, currency, ...rowProps }) {
  const priceText = `${formatLineQuantity(line)} × ${formatMoney(line.unitPrice, currency)}`;
  const listPriceText = line.listUnitPrice && `was ${formatMoney(line.listUnitPrice, currency)}`;
  return (
    <ListRow
      title={line.description}
      titleLineCount={0}
      subtitle={joinDetails(LINE_KIND_LABELS[line.kind], priceText, listPriceText)}
      value={formatMoney(calculateLineAmount(line), currency)}
      {...rowProps}
    >
      <PendingBadge record={line} />
    </ListRow>
  );
}
