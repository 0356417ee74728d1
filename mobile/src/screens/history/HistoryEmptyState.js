import EmptyState from '../../components/EmptyState';
import { NOT_CACHED } from '../../components/lists/SearchEmptyState';

const NO_MATCHES = {
  icon: 'magnify',
  title: 'No matches',
  message: 'Try a plate, a name, a word like “brakes”, or a number like #42 or R-123.',
};

const EMPTY_STATES_BY_FILTER = {
  all: { icon: 'history', title: 'No past orders', message: 'An order moves here once it’s delivered or cancelled.' },
  delivered: { icon: 'history', title: 'Nothing delivered', message: 'An order moves here at pickup.' },
  cancelled: { icon: 'check', title: 'Nothing cancelled', message: 'You can find and reopen cancelled orders here.' },
  unpaid: { icon: 'cash-check', title: 'All paid up', message: 'No past order has a balance.' },
};

/** Without `isComplete`, the server may have orders that the phone could not fetch. */
export default function HistoryEmptyState({ isComplete, isSearching, filterName, onShowAll }) {
  const texts = isSearching ? NO_MATCHES : EMPTY_STATES_BY_FILTER[filterName];
  return (
    <EmptyState
      {...(isComplete ? texts : NOT_CACHED)}
      action={filterName !== 'all' && { label: 'Clear filter', onPress: onShowAll }}
    />
  );
}
