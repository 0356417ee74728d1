// The user's photos and videos that the server has not confirmed yet, oldest first, for all of the user's companies.
// A stored upload is `{ id, companyId, orderId, kind, contentType, sizeBytes, durationSec, hasThumbnail, createdBy,
// createdAt }`. The store adds `uploadState`, `percent` and `error`, so after a restart every upload is queued again.

import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

const QUEUED_STATUS = { isLocal: true, uploadState: 'queued', percent: 0, error: null };

const addQueuedStatus = (upload) => ({ ...upload, ...QUEUED_STATUS });

function createStatusReducer(getChanges) {
  return (uploads, { payload }) => {
    const upload = uploads.find(({ id }) => id === payload.id);
    if (upload) {
      Object.assign(upload, getChanges(payload));
    }
  };
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: {
    uploadAdded: (uploads, { payload: upload }) => [...uploads, addQueuedStatus(upload)],
    uploadRemoved: (uploads, { payload }) => uploads.filter(({ id }) => id !== payload.id),
    uploadRequeued: createStatusReducer(() => QUEUED_STATUS),
    uploadProgressed: createStatusReducer(({ percent }) => ({ uploadState: 'uploading', percent })),
    uploadFailed: createStatusReducer(({ error }) => ({ uploadState: 'failed', error })),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (uploads, { payload }) => payload.uploads?.map(addQueuedStatus) ?? uploads)
      .addCase(sessionClosed, () => []),
});

export const { uploadAdded, uploadRemoved, uploadRequeued, uploadProgressed, uploadFailed } = uploadsSlice.actions;
