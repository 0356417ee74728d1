import { isTransientStatus } from '../api/createApiClient';
import { buildCacheKey, recordRemoved } from '../store/cacheSlice';
import { selectUserId } from '../store/sessionSelectors';
import { cacheRecords, updateCache } from './cacheUpdates';
import { OPERATIONS } from './operations';
import { removeEntries, saveEntries } from './outboxStorage';

const MAX_SERVER_ERROR_COUNT = 5;

/** Marks `entry` as rejected, or rethrows `error` when the entry must be sent again later. */
function handleFailure(entry, error) {
  return async (dispatch) => {
    const status = error.details?.status;
    const serverErrorCount = entry.serverErrorCount + (status === 500 ? 1 : 0);
    const isRetryable = isTransientStatus(status) || status === 401;
    if (!isRetryable || serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
      await dispatch(saveEntries([{ ...entry, rejection: { code: error.code, details: error.details } }]));
      return;
    }
    if (status === 500) {
      await dispatch(saveEntries([{ ...entry, serverErrorCount }]));
    }
    throw error;
  };
}

function sendEntry(entry) {
  return async (dispatch, getState, { api }) => {
    const { id, companyId, type, payload, updatedAt } = entry;
    const { tableName, getRecordId, buildRequest } = OPERATIONS[type];
    const cacheKey = buildCacheKey({ userId: selectUserId(getState()), companyId });
    const { method, url, data } = buildRequest(payload);
    let record;
    try {
      const request = { method, url, data: { ...data, updatedAt }, companyId, idempotencyKey: id, retryCount: 0 };
      record = await api.sendRequest(request);
    } catch (error) {
      await dispatch(handleFailure(entry, error));
      return;
    }
    // The cache is stored before the entry is removed, so that a restart in between still shows the change.
    await dispatch(
      record
        ? cacheRecords({ cacheKey, tableName, records: [record] })
        : updateCache(recordRemoved({ cacheKey, tableName, id: getRecordId(payload) })),
    );
    await dispatch(removeEntries([id]));
  };
}

/** Sends the waiting entries in order. Rejects at the first one that must be retried. */
export function flushOutbox() {
  return async (dispatch, getState) => {
    const findNextEntry = () => getState().outbox.find((entry) => !entry.rejection);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await dispatch(sendEntry(entry));
    }
  };
}
