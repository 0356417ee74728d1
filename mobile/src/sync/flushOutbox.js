import { createOutboxFilter } from '../store/createOutboxFilter';
import { OPERATIONS } from '../store/operations';
import { needsRetry, storeResults } from './entryResults';

// Storing results reapplies the whole outbox. So a long outbox stores the results of this fraction of it at a time.
const CHUNK_FRACTION = 1 / 10;

const selectSendableEntries = createOutboxFilter(
  ({ rejection, isAccepted, companyId }, openCompanyId) => !rejection && (!isAccepted || companyId === openCompanyId),
);

/** Returns the entries that are being sent, or are sent next. */
export function selectNextEntries(state) {
  const entries = selectSendableEntries(state);
  return entries.slice(0, Math.ceil(entries.length * CHUNK_FRACTION));
}

/** Resolves to the result `{ entry, record }` or `{ entry, error }`. */
function sendEntry(api, entry) {
  const { id, companyId, type, payload, updatedAt, baseValues, baseChildren } = entry;
  const {
    data,
    body = { ...data, updatedAt, baseValues, baseChildren },
    ...config
  } = OPERATIONS[type].buildRequest(payload);
  return api.sendRequest({ ...config, data: body, companyId, idempotencyKey: id, retryCount: 0 }).then(
    (record) => ({ entry, record }),
    (error) => ({ entry, error }),
  );
}

function sendEntries(entries) {
  return async (dispatch, getState, { api }) => {
    const results = [];
    for (const entry of entries) {
      // The user can have discarded or changed it meanwhile.
      if (!getState().outbox.includes(entry) || results.some(needsRetry)) {
        break;
      }
      results.push(await sendEntry(api, entry));
    }
    await dispatch(storeResults(results));
    const failedResult = results.find(needsRetry);
    if (failedResult) {
      throw failedResult.error;
    }
  };
}

/** Sends the waiting entries in order. Rejects at the first one that must be retried. */
export function flushOutbox() {
  return async (dispatch, getState) => {
    for (let entries = selectNextEntries(getState()); entries.length > 0; entries = selectNextEntries(getState())) {
      await dispatch(sendEntries(entries));
    }
  };
}
