import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

const SYNC_DELAY_THRESHOLD_MS = 2000;

/** True while `isPending`, except in the first moments of a write that the phone can send at once. */
export function useIsSyncDelayed(isPending) {
  const isBlocked = useSelector(({ connection }) => isPending && (connection.isOffline || connection.hasSyncFailed));
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsOverdue(true), SYNC_DELAY_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isPending]);

  return isPending && (isBlocked || isOverdue);
}
