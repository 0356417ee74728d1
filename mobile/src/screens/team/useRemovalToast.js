import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectUploads } from '../../store/mediaSelectors';
import { selectUnsyncedEntries } from '../../store/outboxSelectors';
import { formatCount } from '../../utils/numberFormat';
import { showWarningToast } from '../../utils/toast';

function describeRemoval(state, { companyId, companyName }) {
  const unsyncedItems = [...selectUnsyncedEntries(state), ...selectUploads(state)];
  const unsyncedCount = unsyncedItems.filter((item) => item.companyId === companyId).length;
  const message = `You no longer have access to ${companyName}.`;
  return unsyncedCount > 0
    ? `${message} Tell them that ${formatCount(unsyncedCount, 'change')} from this phone didn’t sync.`
    : message;
}

/** Tells the user when one of their memberships has ended. */
export function useRemovalToast() {
  const store = useStore();

  useEffect(() => {
    let knownMemberships = store.getState().session.memberships;
    return store.subscribe(() => {
      const { user, memberships } = store.getState().session;
      const endedMembership = knownMemberships.find(
        ({ id }) => !memberships.some((membership) => membership.id === id),
      );
      knownMemberships = memberships;
      if (user && endedMembership) {
        showWarningToast(describeRemoval(store.getState(), endedMembership));
      }
    });
  }, [store]);
}
