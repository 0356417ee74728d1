import { createSelector } from '@reduxjs/toolkit';

import { selectRejectedEntries, selectUnsentEntries, selectUnreadableValues } from '../../store/outboxSelectors';

function buildSection(key, title, items) {
  return { key, title, count: items.length, data: items };
}

/** The open company's changes by state, and then a section for each other company. */
export const selectSyncSections = createSelector(
  [selectRejectedEntries, selectUnsentEntries, selectUnreadableValues, (state) => state.session],
  (rejectedEntries, waitingEntries, unreadableValues, { companyId: openCompanyId, memberships }) => {
    const filterByCompany = (entries, companyId) => entries.filter((entry) => entry.companyId === companyId);
    const otherEntries = [...rejectedEntries, ...waitingEntries].filter((entry) => entry.companyId !== openCompanyId);
    const unreadableItems = unreadableValues.map((unreadableValue) => ({ id: unreadableValue.key, unreadableValue }));

    function buildCompanySection(companyId) {
      const entries = filterByCompany(otherEntries, companyId);
      const membership = memberships.find((candidate) => candidate.companyId === companyId);
      const storedName = entries.findLast((entry) => entry.company)?.company.name;
      return buildSection(companyId, membership?.companyName ?? storedName ?? 'A shop that you left', entries);
    }

    return [
      buildSection('rejected', 'Didn’t sync', [...filterByCompany(rejectedEntries, openCompanyId), ...unreadableItems]),
      buildSection('waiting', 'Waiting to sync', filterByCompany(waitingEntries, openCompanyId)),
      ...[...new Set(otherEntries.map((entry) => entry.companyId))].map(buildCompanySection),
    ];
  },
);
