import { isTransientStatus } from '../api/createHttpClient';
import { updateOutbox } from '../storage/outboxStorage';
import { buildCacheKey, companyReceived, recordRemoved } from '../store/cacheSlice';
import { hasParentEntry } from '../store/entryLinks';
import { OPERATIONS } from '../store/operations';
import { selectCompanyId, selectUserId } from '../store/sessionSelectors';
import { cacheRecords, updateCache } from './cacheUpdates';

const MAX_SERVER_ERROR_COUNT = 5;

// A full disk must not stop the outbox. An entry whose result was not stored is sent again after a restart, with the
// same Idempotency-Key.
const RESULT_OPTIONS = { isStorageOptional: true };

function changeEntry({ id }, changes) {
  return updateOutbox(
    ({ outbox }) => outbox.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    RESULT_OPTIONS,
  );
}

function removeEntry({ id }) {
  return updateOutbox(({ outbox }) => outbox.filter((entry) => entry.id !== id), RESULT_OPTIONS);
}

/** Caches the `record` that the server answered `entry` with. Without one, the record is deleted or hidden. */
function cacheResponseRecord({ companyId, type, payload }, record) {
  return (dispatch, getState) => {
    const { tableName, getRecordId } = OPERATIONS[type];
    const cacheKey = buildCacheKey({ userId: selectUserId(getState()), companyId });
    if (tableName === 'company') {
      return dispatch(updateCache(companyReceived({ cacheKey, company: record })));
    }
    if (record) {
      return dispatch(cacheRecords({ cacheKey, tableName, records: [record] }));
    }
    return dispatch(updateCache(recordRemoved({ cacheKey, tableName, id: getRecordId(payload) })));
  };
}

/** Status 404 can also mean that the record's create was rejected, or that the user's role hides the record. */
function isAlreadyDeleted(state, entry, { code, details }) {
  return (
    code === 'not_found' &&
    entry.type.startsWith('delete') &&
    !details.mayBeHidden &&
    !hasParentEntry(state.outbox, entry)
  );
}

function rejectEntry(entry, { code, details: { record, ...details } }) {
  return async (dispatch) => {
    if (record) {
      await dispatch(cacheResponseRecord(entry, record));
    }
    await dispatch(changeEntry(entry, { rejection: { code, details } }));
  };
}

/** Settles `entry`, or rethrows `error` when the entry must be sent again later. */
function handleFailure(entry, error) {
  return async (dispatch, getState) => {
    const status = error.details?.status;
    const serverErrorCount = entry.serverErrorCount + (status === 500 ? 1 : 0);
    if ((isTransientStatus(status) || status === 401) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      if (status === 500) {
        await dispatch(changeEntry(entry, { serverErrorCount }));
      }
      throw error;
    }
    await dispatch(isAlreadyDeleted(getState(), entry, error) ? removeEntry(entry) : rejectEntry(entry, error));
  };
}

/**
 * The cache gets the change before the entry is removed, so the change is always on screen. An entry of a company that
 * is not open stays, and is repeated when that company opens.
 */
function handleSuccess(entry, record) {
  return async (dispatch, getState) => {
    if (entry.companyId === selectCompanyId(getState())) {
      await dispatch(cacheResponseRecord(entry, record));
      await dispatch(removeEntry(entry));
    } else {
      await dispatch(changeEntry(entry, { isAccepted: true }));
    }
  };
}

function sendEntry(entry) {
  return (dispatch, getState, { api }) => {
    const { id, companyId, type, payload, updatedAt } = entry;
    const { data, body, ...config } = OPERATIONS[type].buildRequest(payload);
    const request = { ...config, data: body ?? { ...data, updatedAt }, companyId, idempotencyKey: id, retryCount: 0 };
    return api.sendRequest(request).then(
      (record) => dispatch(handleSuccess(entry, record)),
      (error) => dispatch(handleFailure(entry, error)),
    );
  };
}

export function selectNextEntry(state) {
  return state.outbox.find(
    ({ rejection, isAccepted, companyId }) => !rejection && (!isAccepted || companyId === selectCompanyId(state)),
  );
}

/** Sends the waiting entries in order. Rejects at the first one that must be retried. */
export function flushOutbox() {
  return async (dispatch, getState) => {
    for (let entry = selectNextEntry(getState()); entry; entry = selectNextEntry(getState())) {
      await dispatch(sendEntry(entry));
    }
  };
}
