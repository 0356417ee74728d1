import { useLayoutEffect, useRef } from 'react';

/** Returns the ref of a FlatList or SectionList, which scrolls to its top whenever `query` changes. */
export function useScrollReset(query) {
  const listRef = useRef(null);
  useLayoutEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);
  return listRef;
}
