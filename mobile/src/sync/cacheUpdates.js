import { recordsReceived } from '../store/cacheSlice';
import { connectionChanged } from '../store/connectionSlice';

/**
 * Dispatches an action of the cache slice, then stores the cache. A failed save does not reject, because the server has
 * these records: the strip reports it, and the next save writes what is missing.
 */
export function updateCache(action) {
  return async (dispatch, getState, { cacheStorage }) => {
    dispatch(action);
    try {
      await cacheStorage.saveCache(getState().cache);
      dispatch(connectionChanged({ hasCacheSaveFailed: false }));
    } catch {
      dispatch(connectionChanged({ hasCacheSaveFailed: true }));
    }
  };
}

export function cacheRecords({ cacheKey, tableName, records }) {
  return updateCache(recordsReceived({ cacheKey, tableName, records }));
}
