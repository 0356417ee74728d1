import { buildWorkKey } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { selectMatchingSuggestions } from './lineSuggestionSelectors';
import SuggestionRow from './SuggestionRow';

const MAX_SUGGESTION_COUNT = 3;

/** Offers the shop's most used past lines that match `query`. `onPick` gets a line at today's rates. */
export default function LineSuggestions({ query, pricing, onPick }) {
  const matches = useSelector((state) => selectMatchingSuggestions(state, query)).slice(0, MAX_SUGGESTION_COUNT);

  if (matches.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {matches.map((suggestion) => (
        <SuggestionRow key={buildWorkKey(suggestion)} suggestion={suggestion} pricing={pricing} onPick={onPick} />
      ))}
    </Card>
  );
}
