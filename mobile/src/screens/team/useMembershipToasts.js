import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { ROLE_LABELS } from '../../constants/labels';
import { selectCompanyUnsyncedCount } from '../../store/accountSelectors';
import { formatCount } from '../../utils/numberFormat';
import { showWarningToast } from '../../utils/toast';

function describeRemoval(state, { companyId, companyName }) {
  const unsyncedCount = selectCompanyUnsyncedCount(state, companyId);
  const message = `You no longer have access to ${companyName}.`;
  return unsyncedCount > 0
    ? `${message} Tell them that ${formatCount(unsyncedCount, 'change')} from this phone didn’t sync.`
    : message;
}

function announceChange(state, previousMembership) {
  const membership = state.session.memberships.find(({ id }) => id === previousMembership.id);
  if (!membership) {
    showWarningToast(describeRemoval(state, previousMembership));
  } else if (membership.role !== previousMembership.role) {
    showWarningToast(`You’re now a ${ROLE_LABELS[membership.role].toLowerCase()} at ${membership.companyName}.`);
  }
}

/** Shows a toast when one of the user's memberships has ended or has a new role. */
export function useMembershipToasts() {
  const store = useStore();

  useEffect(() => {
    let knownMemberships = store.getState().session.memberships;
    return store.subscribe(() => {
      const state = store.getState();
      if (state.session.user) {
        knownMemberships.forEach((membership) => announceChange(state, membership));
      }
      knownMemberships = state.session.memberships;
    });
  }, [store]);
}
