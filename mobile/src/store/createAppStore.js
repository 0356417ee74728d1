import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '../api/createApiClient';
import { createCacheStorage } from '../sync/cacheStorage';
import { expireSession } from '../sync/session';
import { createSyncRunner } from '../sync/syncRunner';
import { createSerialQueue } from '../utils/createSerialQueue';
import { cacheSlice } from './cacheSlice';
import { connectionChanged, connectionSlice } from './connectionSlice';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';
import { uploadsSlice } from './uploadsSlice';

const reducer = combineSlices(cacheSlice, connectionSlice, outboxSlice, sessionSlice, uploadsSlice);

/** Thunks get `dependencies` as their third argument. */
export function createAppStore(services) {
  const dependencies = {
    services,
    api: createApiClient({
      ...services,
      onConnectionChange: (connection) => store.dispatch(connectionChanged(connection)),
      onSessionExpired: () => store.dispatch(expireSession()),
    }),
    cacheStorage: createCacheStorage(services.storage),
    enqueueOutboxTask: createSerialQueue(),
    syncRunner: createSyncRunner(),
  };
  const store = configureStore({
    reducer,
    // The two checks traverse the whole cache on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies }, immutableCheck: false, serializableCheck: false }),
  });
  return store;
}
