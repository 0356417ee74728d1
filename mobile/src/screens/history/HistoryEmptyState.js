import EmptyState from '../../components/EmptyState';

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

export default function HistoryEmptyState({ isSearching, filterName, onShowAll }) {
  return (
    <EmptyState
      {...(isSearching ? NO_MATCHES : EMPTY_STATES_BY_FILTER[filterName])}
      action={filterName !== 'all' && { label: 'Clear filter', onPress: onShowAll }}
    />
  );
}
