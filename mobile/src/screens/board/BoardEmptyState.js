import EmptyState from '../../components/EmptyState';

/** `onNewOrder` is undefined for a role that cannot create orders. */
export default function BoardEmptyState({ query, filter, onShowAll, onNewOrder }) {
  const newOrderAction = onNewOrder && { label: 'Create an order', icon: 'plus', onPress: onNewOrder };

  if (query) {
    const message = `No vehicle on the board matches “${query.trim()}”.`;
    return <EmptyState icon="magnify" title="No matches" message={message} action={newOrderAction} />;
  }
  if (filter.emptyTitle) {
    const action = { label: 'Show all vehicles', onPress: onShowAll };
    return (
      <EmptyState
        icon="check"
        title={filter.emptyTitle}
        message="No vehicle fits this filter right now."
        action={action}
      />
    );
  }
  if (!onNewOrder) {
    const message = 'A job appears here as soon as a manager assigns it to you.';
    return <EmptyState icon="account-wrench-outline" title="No jobs assigned to you" message={message} />;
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
