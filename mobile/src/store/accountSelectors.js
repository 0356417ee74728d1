import { createSelector } from '@reduxjs/toolkit';

import { selectUnsyncedEntries } from './outboxSelectors';
import { selectCompany } from './sessionSelectors';

/** The user's memberships, in which the open company has its current name. */
export const selectMemberships = createSelector(
  [(state) => state.session.memberships, selectCompany],
  (memberships, company) =>
    memberships.map((membership) =>
      membership.companyId === company?.id ? { ...membership, companyName: company.name } : membership,
    ),
);

export const selectOwnerMemberships = createSelector([selectMemberships], (memberships) =>
  memberships.filter(({ role }) => role === 'owner'),
);

export const selectOwnedCompanyCount = (state) => selectOwnerMemberships(state).length;

/** The number of the changes, photos and videos of `companyId` that exist only on this phone. */
export function selectCompanyUnsyncedCount(state, companyId) {
  return [...selectUnsyncedEntries(state), ...state.uploads].filter((item) => item.companyId === companyId).length;
}
