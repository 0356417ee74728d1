import { useSelector } from 'react-redux';

import { useDelayedFlag } from './useDelayedFlag';

const SYNC_DELAY_THRESHOLD_MS = 2000;

/** True while `isPending`, except in the first moments of a write that the phone can send at once. */
export function useIsSyncDelayed(isPending) {
  const isBlocked = useSelector(({ connection }) => isPending && (connection.isOffline || connection.hasSyncFailed));
  const isOverdue = useDelayedFlag(isPending, SYNC_DELAY_THRESHOLD_MS);
  return isBlocked || isOverdue;
}
