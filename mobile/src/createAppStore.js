import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { expireSession } from './actions/sessionActions';
import { createApiClient } from './api/createApiClient';
import { createCacheStorage } from './storage/cacheStorage';
import { logStorageErrors } from './storage/logStorageErrors';
import { splitLargeValues } from './storage/splitLargeValues';
import { cacheSlice } from './store/cacheSlice';
import { connectionChanged, connectionSlice } from './store/connectionSlice';
import { outboxSlice, reduceOutboxRevision } from './store/outboxSlice';
import { purchaseSlice } from './store/purchaseSlice';
import { sessionSlice } from './store/sessionSlice';
import { unreadableValuesSlice } from './store/unreadableValuesSlice';
import { unsavedFormsSlice } from './store/unsavedFormsSlice';
import { uploadsSlice } from './store/uploadsSlice';
import { createSyncRunner } from './sync/syncRunner';
import { createSerialQueue } from './utils/createSerialQueue';

const reducer = combineSlices(
  cacheSlice,
  connectionSlice,
  outboxSlice,
  purchaseSlice,
  sessionSlice,
  unreadableValuesSlice,
  unsavedFormsSlice,
  uploadsSlice,
  { outboxRevision: reduceOutboxRevision },
);

/** Thunks get `dependencies` as their third argument. */
export function createAppStore(deviceServices) {
  const services = { ...deviceServices, storage: splitLargeValues(logStorageErrors(deviceServices)) };
  const dependencies = {
    services,
    api: createApiClient({
      ...services,
      onConnectionChange: (connection) => store.dispatch(connectionChanged(connection)),
      onSessionExpired: (reason) => store.dispatch(expireSession(reason)),
    }),
    cacheStorage: createCacheStorage(services),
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
