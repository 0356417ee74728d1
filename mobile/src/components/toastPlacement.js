// While a sheet is open, the toast is laid out above it instead of floating, so that it covers none of its fields.

import { useEffect, useId, useSyncExternalStore } from 'react';

const listeners = new Set();
let placement = { visibleToast: null, sheetIds: [], extraOffset: 0 };

function updatePlacement(changes) {
  placement = { ...placement, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribeToPlacement(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Offers the toast to the open sheets. Returns true while one of them is responsible for showing it. */
export function useIsToastInSheet({ type, message, action, isVisible }) {
  useEffect(() => {
    updatePlacement({ visibleToast: isVisible ? { type, message, action, isVisible } : null });
  }, [type, message, action, isVisible]);
  return useSyncExternalStore(subscribeToPlacement, () => placement.sheetIds.length > 0);
}

/** Returns the props of the visible ToastMessage while the calling sheet is the topmost one, and otherwise null. */
export function useSheetToast() {
  const sheetId = useId();
  useEffect(() => {
    updatePlacement({ sheetIds: [...placement.sheetIds, sheetId] });
    return () => updatePlacement({ sheetIds: placement.sheetIds.filter((id) => id !== sheetId) });
  }, [sheetId]);
  return useSyncExternalStore(subscribeToPlacement, () =>
    placement.sheetIds.at(-1) === sheetId ? placement.visibleToast : null,
  );
}

/** Raises the floating toast by `extraOffset` dp, so that it covers no button of a taller footer. */
export function useRaisedToast(extraOffset) {
  useEffect(() => {
    if (extraOffset > 0) {
      updatePlacement({ extraOffset });
      return () => updatePlacement({ extraOffset: 0 });
    }
  }, [extraOffset]);
}

export function useExtraToastOffset() {
  return useSyncExternalStore(subscribeToPlacement, () => placement.extraOffset);
}
