import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

/** Calls `onNewItems({ state, newItems, knownItems })` when the list `selectItems(state)` gains ids, without a render. */
export function useNewItemListener(selectItems, onNewItems) {
  const store = useStore();
  const handleNewItems = useEffectEvent(onNewItems);

  useEffect(() => {
    let items = selectItems(store.getState());
    return store.subscribe(() => {
      const state = store.getState();
      const knownItems = items;
      items = selectItems(state);
      if (items === knownItems) {
        return;
      }
      const knownIds = new Set(knownItems.map(({ id }) => id));
      const newItems = items.filter(({ id }) => !knownIds.has(id));
      if (newItems.length > 0) {
        handleNewItems({ state, newItems, knownItems });
      }
    });
  }, [selectItems, store]);
}
