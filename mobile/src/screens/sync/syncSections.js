import { omitFields } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectUploads } from '../../store/mediaSelectors';
import { selectRejectedEntries, selectUnreadableValues, selectUnsentEntries } from '../../store/outboxSelectors';

/** Renaming a job edits each of its lines. When it loses, it is one row, because applying a part would split the job. */
function buildRowKey({ id, type, payload, rejection }) {
  const { orderId, jobName, ...otherValues } = omitFields(payload, ['id']);
  const isJobRename = type === 'updateLine' && Object.keys(otherValues).length === 0;
  return isJobRename && rejection?.code === 'conflict' ? JSON.stringify([orderId, jobName]) : id;
}

function buildEntryRows(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = buildRowKey(entry);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  }
  return [...entriesByKey.values()].map((rowEntries) => ({ id: rowEntries[0].id, entries: rowEntries }));
}

/** A row has `entries`, an `unreadableValue` or `uploads`. */
function buildSection(key, title, { entries, uploads, unreadableValues = [] }) {
  const data = [
    ...buildEntryRows(entries),
    ...unreadableValues.map((unreadableValue) => ({ id: unreadableValue.key, unreadableValue })),
    ...(uploads.length > 0 ? [{ id: `${key}/uploads`, uploads }] : []),
  ];
  return { key, title, count: entries.length + unreadableValues.length + uploads.length, data };
}

const filterByCompany = (items, companyId) => items.filter((item) => item.companyId === companyId);

/** The open company's changes by state, and then a section for each other company. */
export const selectSyncSections = createSelector(
  [selectRejectedEntries, selectUnsentEntries, selectUploads, selectUnreadableValues, (state) => state.session],
  (rejectedEntries, waitingEntries, uploads, unreadableValues, { companyId: openCompanyId, memberships }) => {
    const allEntries = [...rejectedEntries, ...waitingEntries];
    const companyIds = new Set([...allEntries, ...uploads].map((item) => item.companyId));
    const openCompanyUploads = filterByCompany(uploads, openCompanyId);

    function buildCompanySection(companyId) {
      const entries = filterByCompany(allEntries, companyId);
      const membership = memberships.find((candidate) => candidate.companyId === companyId);
      const storedName = entries.findLast((entry) => entry.company)?.company.name;
      const title = membership?.companyName ?? storedName ?? 'A shop that you left';
      return buildSection(companyId, title, { entries, uploads: filterByCompany(uploads, companyId) });
    }

    return [
      buildSection('rejected', 'Didn’t sync', {
        entries: filterByCompany(rejectedEntries, openCompanyId),
        uploads: openCompanyUploads.filter((upload) => upload.uploadState === 'failed'),
        unreadableValues,
      }),
      buildSection('waiting', 'Waiting to sync', {
        entries: filterByCompany(waitingEntries, openCompanyId),
        uploads: openCompanyUploads.filter((upload) => upload.uploadState !== 'failed'),
      }),
      ...[...companyIds].filter((companyId) => companyId !== openCompanyId).map(buildCompanySection),
    ];
  },
);
