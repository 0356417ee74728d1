import { createSelector } from '@reduxjs/toolkit';

/**
 * Creates a selector of the entries for which `isIncluded(entry, openCompanyId)` is true. After a save it tests only the
 * new entries, so that the cost of a save does not grow with the outbox.
 */
export function createOutboxFilter(isIncluded) {
  let previous = {};

  return createSelector(
    [(state) => state.outbox, (state) => state.outboxRevision, (state) => state.session.companyId],
    (outbox, revision, openCompanyId) => {
      const canContinue = previous.revision === revision && previous.testedCount <= outbox.length;
      const { testedCount, entries } = canContinue ? previous : { testedCount: 0, entries: [] };
      const newEntries = outbox.slice(testedCount).filter((entry) => isIncluded(entry, openCompanyId));
      previous = {
        revision,
        testedCount: outbox.length,
        entries: newEntries.length > 0 ? entries.concat(newEntries) : entries,
      };
      return previous.entries;
    },
  );
}
