import { buildRepeatedLine, calculateLineAmount } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { formatLineQuantity } from './LineRow';
import { selectMatchingSuggestions } from './lineSuggestionSelectors';

const MAX_SUGGESTION_COUNT = 3;

/** Offers the shop's most used past lines that match `query`. `onPick` gets a line at today's rates. */
export default function LineSuggestions({ query, onPick }) {
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const matches = useSelector((state) => selectMatchingSuggestions(state, query)).slice(0, MAX_SUGGESTION_COUNT);

  if (matches.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {matches.map((suggestion) => {
        const line = buildRepeatedLine(company, suggestion);
        const showsQuantity = line.kind === 'labor' || line.qty !== '1';
        return (
          <ListRow
            key={suggestion.id}
            leading={<Icon name="history" />}
            title={line.description}
            subtitle={joinDetails(
              LINE_KIND_LABELS[line.kind],
              showsQuantity && `${formatLineQuantity(line)} × ${formatAmount(line.unitPrice)}`,
              `used ${formatCount(suggestion.useCount, 'time')}`,
            )}
            value={formatAmount(calculateLineAmount(line))}
            onPress={() => onPick(line)}
          />
        );
      })}
    </Card>
  );
}
