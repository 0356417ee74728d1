import { useState } from 'react';

// `windowSize` is in heights of the list. The default of 21 renders over 100 off-screen rows. At 3, VirtualizedList can
// stop adding rows after a fast scroll.
const SCROLLING_WINDOW_SIZE = 5;
const TYPING_WINDOW_SIZE = 1.25;

/**
 * Returns `[key, props]` for a virtualized list of the results of `query`. Until the user scrolls them, it renders
 * little more than the visible rows. A new query remounts a list that was scrolled, so that it starts at its top.
 */
export function useListWindow(query = '') {
  const [resetCount, setResetCount] = useState(0);
  const [scrolledQuery, setScrolledQuery] = useState(null);
  if (scrolledQuery !== null && scrolledQuery !== query) {
    setScrolledQuery(null);
    setResetCount(resetCount + 1);
  }

  if (query === '') {
    return ['all', { initialNumToRender: 20, windowSize: SCROLLING_WINDOW_SIZE }];
  }
  return [
    `matches-${resetCount}`,
    {
      initialNumToRender: 8,
      windowSize: scrolledQuery === query ? SCROLLING_WINDOW_SIZE : TYPING_WINDOW_SIZE,
      onScroll: () => setScrolledQuery(query),
    },
  ];
}
