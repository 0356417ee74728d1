import { useEffect, useState } from 'react';

/** True once `isSet` has been true for `delayMs`. */
export function useDelayedFlag(isSet, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasElapsed;
}
