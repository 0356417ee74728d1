import { isCompanyReadOnly } from '@hoistbook/domain';
import { useContext } from 'react';
import { useStore } from 'react-redux';

import { useOverlay } from '../context/OverlayContext';
import { UpgradeSheetContext } from '../context/UpgradeSheetContext';
import { selectCompany } from '../store/sessionSelectors';
import { useAction } from './useAction';

/**
 * Like `useAction`, for an action that starts a write. In a read-only company it opens the upgrade prompt first, and
 * continues with `action` after a purchase.
 */
export function useWriteAction(action) {
  const store = useStore();
  const openOverlay = useOverlay();
  const UpgradeSheet = useContext(UpgradeSheetContext);
  const isReadOnly = () => isCompanyReadOnly(selectCompany(store.getState()), Date.now());

  return useAction(async (...actionArguments) => {
    if (isReadOnly()) {
      await openOverlay(UpgradeSheet, { limit: 'read_only' });
    }
    if (!isReadOnly()) {
      await action(...actionArguments);
    }
  });
}
