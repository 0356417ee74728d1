import { recordsReceived } from '../store/cacheSlice';

/** Dispatches an action of the cache slice, then stores the cache. */
export function updateCache(action) {
  return (dispatch, getState, { cacheStorage }) => {
    dispatch(action);
    return cacheStorage.saveCache(getState().cache);
  };
}

export function cacheRecords({ cacheKey, tableName, records }) {
  return updateCache(recordsReceived({ cacheKey, tableName, records }));
}
