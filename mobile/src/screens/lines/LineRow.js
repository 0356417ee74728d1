import { calculateLineAmount } from '@hoistbook/domain';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { describeLineExtras, formatLinePrice } from './lineDisplay';

export default function LineRow({ line, currency, badge, ...rowProps }) {
  return (
    <ListRow
      title={line.description}
      titleLineCount={0}
      subtitle={joinDetails(
        LINE_KIND_LABELS[line.kind],
        line.isShopSupplies ? 'follows the labor' : formatLinePrice(line, currency),
        describeLineExtras(line, currency),
      )}
      value={formatMoney(calculateLineAmount(line), currency)}
      {...rowProps}
    >
      {badge && <Row>{badge}</Row>}
      <PendingBadge record={line} />
    </ListRow>
  );
}
