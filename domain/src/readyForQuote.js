/** True from a technician's "Ready for quote" until the order leaves the status diagnosing. */
export function isReadyForQuote({ status, events }) {
  const latestEvent = events.findLast(
    ({ eventType, eventPayload }) => eventType === 'ready_for_quote' || eventPayload.fromStatus === 'diagnosing',
  );
  return status === 'diagnosing' && latestEvent?.eventType === 'ready_for_quote';
}
