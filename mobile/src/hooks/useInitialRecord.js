import { useState } from 'react';
import { useStore } from 'react-redux';

/** Returns what `selector` gave when the form opened, so that a sync does not disturb the form. */
export function useInitialRecord(selector) {
  const store = useStore();
  const [record] = useState(() => selector(store.getState()));
  return record;
}
