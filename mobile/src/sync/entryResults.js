// The result of sending an entry is `{ entry, record }`, or `{ entry, error }` when the request failed.

import { areValuesEqual, omitFields, pickEditableFields } from '@hoistbook/domain';

import { isTransientStatus } from '../api/createHttpClient';
import { updateOutbox } from '../storage/outboxStorage';
import { responsesReceived } from '../store/cacheSlice';
import { hasParentEntry } from '../store/entryLinks';
import { OPERATIONS } from '../store/operations';
import { selectCompanyId } from '../store/sessionSelectors';
import { updateCache } from './cacheUpdates';

const MAX_SERVER_ERROR_COUNT = 5;

const countServerErrors = ({ entry, error }) => entry.serverErrorCount + (error.details?.status === 500 ? 1 : 0);

export function needsRetry(result) {
  const status = result.error?.details?.status;
  return (
    Boolean(result.error) &&
    (isTransientStatus(status) || status === 401) &&
    countServerErrors(result) < MAX_SERVER_ERROR_COUNT
  );
}

/** Status 404 can also mean that the record's create was rejected, or that the user's role hides the record. */
function isAlreadyDeleted({ entry, error }, earlierEntries) {
  return (
    error.code === 'not_found' &&
    OPERATIONS[entry.type].kind === 'delete' &&
    !error.details.mayBeHidden &&
    !hasParentEntry(earlierEntries, entry)
  );
}

function listEditedNames({ type, payload }) {
  const { kind, recordType } = OPERATIONS[type];
  return kind === 'update' ? Object.keys(pickEditableFields(recordType, payload)) : [];
}

/** The server has applied the fields of an edit that are not among its `refusedFields`. */
function rejectEntry(entry, { code, details: { record, ...details } }) {
  const appliedNames = listEditedNames(entry).filter((name) => details.refusedFields?.includes(name) === false);
  return {
    ...entry,
    payload: omitFields(entry.payload, appliedNames),
    isAccepted: false,
    rejection: { code, details },
  };
}

/** Returns what stays of the result's entry in the outbox, or null. */
function getRemainingEntry(result, { earlierEntries, openCompanyId }) {
  const { entry, error } = result;
  if (!error) {
    // An entry of a company that is not open is repeated when that company opens, to cache its response.
    return entry.companyId === openCompanyId ? null : { ...entry, isAccepted: true };
  }
  if (needsRetry(result)) {
    return { ...entry, serverErrorCount: countServerErrors(result) };
  }
  return isAlreadyDeleted(result, earlierEntries) ? null : rejectEntry(entry, error);
}

/** Returns `entry` without the rejected values that its user replaced in `laterEntry`, or null when none are left. */
function removeReplacedValues(entry, laterEntry) {
  if (!entry.rejection || entry.type !== laterEntry.type || entry.payload.id !== laterEntry.payload.id) {
    return entry;
  }
  const { baseValues = entry.payload } = laterEntry;
  const replacedNames = listEditedNames(laterEntry).filter(
    (name) => name in entry.payload && areValuesEqual(baseValues[name], entry.payload[name]),
  );
  if (replacedNames.length === 0) {
    return entry;
  }
  const remainingEntry = { ...entry, payload: omitFields(entry.payload, replacedNames) };
  return listEditedNames(remainingEntry).length > 0 ? remainingEntry : null;
}

function applyResults(outbox, results, openCompanyId) {
  const resultsById = new Map(results.map((result) => [result.entry.id, result]));
  let entries = [];
  for (const entry of outbox) {
    if (resultsById.has(entry.id)) {
      const earlierEntries = entries.map((earlierEntry) => removeReplacedValues(earlierEntry, entry)).filter(Boolean);
      const remainingEntry = getRemainingEntry(
        { ...resultsById.get(entry.id), entry },
        { earlierEntries, openCompanyId },
      );
      entries = remainingEntry ? [...earlierEntries, remainingEntry] : earlierEntries;
    } else {
      entries.push(entry);
    }
  }
  return entries;
}

/** The response of a write that changes several orders has the others in `relatedOrders`. */
function listResponses({ entry: { type, payload }, error, record = error?.details.record }) {
  const { tableName, getRecordId } = OPERATIONS[type];
  if (!record?.relatedOrders) {
    return [{ tableName, id: getRecordId(payload), record }];
  }
  const { relatedOrders, ...writtenOrder } = record;
  return [writtenOrder, ...relatedOrders].map((order) => ({ tableName, id: order.id, record: order }));
}

/** The cache gets each change before its entry is removed, so the change is always on screen. */
export function storeResults(allResults) {
  return async (dispatch, getState) => {
    const results = allResults.filter((result) => !needsRetry(result) || result.error.details?.status === 500);
    if (results.length === 0) {
      return;
    }
    const openCompanyId = selectCompanyId(getState());
    const responses = results
      .filter(({ entry, error }) => entry.companyId === openCompanyId && (!error || error.details.record))
      .flatMap(listResponses);
    await dispatch(updateCache(responsesReceived({ cacheKey: getState().cache.cacheKey, responses })));
    // A full disk must not stop the outbox. An entry whose result was not stored is sent again after a restart, with
    // the same Idempotency-Key.
    await dispatch(
      updateOutbox(({ outbox }) => applyResults(outbox, results, openCompanyId), { isStorageOptional: true }),
    );
  };
}
