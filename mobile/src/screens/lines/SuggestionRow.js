import { buildRepeatedLine, calculateLineAmount } from '@hoistbook/domain';

import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { describeLineExtras, formatLinePrice } from './lineDisplay';

/** A past line. `onPick` gets it at today's rates. */
export default function SuggestionRow({ suggestion, pricing, onPick }) {
  const { currency } = pricing.company;
  const line = buildRepeatedLine(pricing, suggestion);
  const showsQuantity = line.kind === 'labor' || line.qty !== '1';
  return (
    <ListRow
      leading={<Icon name="history" />}
      title={line.description}
      subtitle={joinDetails(
        LINE_KIND_LABELS[line.kind],
        showsQuantity && formatLinePrice(line, currency),
        describeLineExtras(line, currency),
        `used ${formatCount(suggestion.useCount, 'time')}`,
      )}
      value={formatMoney(calculateLineAmount(line), currency)}
      onPress={() => onPick(line)}
    />
  );
}
