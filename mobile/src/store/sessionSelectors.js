import { createSelector } from '@reduxjs/toolkit';

import { createOutboxFilter } from './createOutboxFilter';
import { applyCompanyEntries, companyOperations } from './operations/companyOperations';
import { listRecords } from './recordTable';

export const selectUser = (state) => state.session.user;
export const selectUserId = (state) => state.session.user?.id;
export const selectCompanyId = (state) => state.session.companyId;
export const selectIsOffline = (state) => state.connection.isOffline;

const selectCompanyEntries = createOutboxFilter(
  (entry, companyId) => entry.type in companyOperations && entry.companyId === companyId && !entry.rejection,
);

/** The open company, with its waiting writes applied. */
export const selectCompany = createSelector(
  [(state) => state.cache.company, selectCompanyEntries],
  applyCompanyEntries,
);

/** Includes removed members, whose names old notes and events still show. */
export const selectMembers = createSelector([(state) => state.cache.tables.members], (members) =>
  listRecords(members).sort((left, right) => left.displayName.localeCompare(right.displayName)),
);

export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter((member) => member.active),
);

export function findMemberName(members, userId) {
  return members.find((member) => member.userId === userId)?.displayName ?? 'Former member';
}

export function selectMemberName(state, userId) {
  return findMemberName(selectMembers(state), userId);
}

export function selectRole(state) {
  return selectMembers(state).find((member) => member.userId === selectUserId(state))?.role;
}

/** Returns `{ role, userId }`, which the visibility rules of `domain` take. */
export const selectViewer = createSelector([selectRole, selectUserId], (role, userId) => ({ role, userId }));
