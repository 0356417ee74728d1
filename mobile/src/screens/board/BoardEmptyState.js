import EmptyState from '../../components/EmptyState';
import SearchEmptyState from '../../components/lists/SearchEmptyState';

/** `onNewOrder` is undefined for a role that cannot create orders. */
export default function BoardEmptyState({ query, lookupState, filter, onShowAll, onNewOrder }) {
  const newOrderAction = onNewOrder && { label: 'Create an order', icon: 'plus', onPress: onNewOrder };

  if (query) {
    const message = `No vehicle on the board matches “${query}”.`;
    return <SearchEmptyState lookupState={lookupState} message={message} action={newOrderAction} />;
  }
  if (filter.emptyState) {
    return <EmptyState {...filter.emptyState} action={{ label: 'Show all vehicles', onPress: onShowAll }} />;
  }
  if (!onNewOrder) {
    const message = 'An order appears here as soon as a manager assigns it to you.';
    return <EmptyState icon="account-wrench-outline" title="No orders assigned to you" message={message} />;
  }
  return (
    <EmptyState
      icon="garage-open"
      title="No vehicles in the shop"
      message="Check a car in when it arrives. It stays here until pickup."
      action={newOrderAction}
    />
  );
}
