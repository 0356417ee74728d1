import { isCompanyReadOnly } from '@hoistbook/domain';

import { updateOutbox } from '../storage/outboxStorage';
import { isCreate, listEntryWithDependents } from '../store/entryLinks';
import { uploadRequeued } from '../store/uploadsSlice';

// These causes reject many entries at once, whatever their content.
const SHARED_CAUSE_CODES = ['internal', 'blocked', 'limit', 'forbidden', 'route_not_found'];

/**
 * Returns `firstEntry` and the later entries that a retry of it also sends. It leaves out a create that was rejected for
 * its own content, because the user may have entered that again.
 */
export function listEntriesToRetry(entries, firstEntry) {
  const dependentIds = listEntryWithDependents(entries, firstEntry).map(({ id }) => id);
  const isRelated = ({ id, batchId, rejection }) =>
    dependentIds.includes(id) || batchId === firstEntry.batchId || SHARED_CAUSE_CODES.includes(rejection.code);
  return entries
    .filter(
      ({ rejection, companyId, sequence }) =>
        rejection && companyId === firstEntry.companyId && sequence >= firstEntry.sequence,
    )
    .filter((entry) => !isCreate(entry) || isRelated(entry));
}

/** Returns `entries` in which those with the ids of `retriedEntries` wait again. */
export function requeueEntries(entries, retriedEntries) {
  const retriedIds = new Set(retriedEntries.map(({ id }) => id));
  return entries.map((entry) =>
    retriedIds.has(entry.id) ? { ...entry, rejection: null, serverErrorCount: 0 } : entry,
  );
}

/** Requeues the writes and uploads that were refused while `company` was read-only, if it has a plan at `serverTime`. */
export function requeueAfterRenewal({ company, serverTime }) {
  return async (dispatch, getState) => {
    if (isCompanyReadOnly(company, Date.parse(serverTime))) {
      return;
    }
    const wasReadOnly = (companyId, error) => companyId === company.id && error?.details?.limit === 'read_only';
    const firstEntry = getState().outbox.find(({ companyId, rejection }) => wasReadOnly(companyId, rejection));
    if (firstEntry) {
      await dispatch(updateOutbox(({ outbox }) => requeueEntries(outbox, listEntriesToRetry(outbox, firstEntry))));
    }
    for (const { id } of getState().uploads.filter(({ companyId, error }) => wasReadOnly(companyId, error))) {
      dispatch(uploadRequeued({ id }));
    }
  };
}
