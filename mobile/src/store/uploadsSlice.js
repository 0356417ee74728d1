// The user's photos and videos that the server has not confirmed yet, oldest first, for all of the user's companies.
// A stored upload is `{ id, companyId, orderId, kind, contentType, sizeBytes, durationSec, hasThumbnail, createdBy,
// createdAt }`, and after an edit also has `updatedAt` and the edited fields. The store adds `uploadState`, `percent`
// and `error`, so after a restart every upload is queued again.

import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

export const QUEUED_STATUS = { isLocal: true, uploadState: 'queued', percent: 0, error: null };

const addQueuedStatus = (upload) => ({ ...upload, ...QUEUED_STATUS });

function createUploadReducer(getChanges) {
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
    uploadEdited: createUploadReducer(({ changes }) => changes),
    uploadRequeued: createUploadReducer(() => QUEUED_STATUS),
    uploadProgressed: createUploadReducer(({ percent }) => ({ uploadState: 'uploading', percent })),
    uploadFailed: createUploadReducer(({ error }) => ({ uploadState: 'failed', error })),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (uploads, { payload }) => payload.uploads?.map(addQueuedStatus) ?? uploads)
      .addCase(sessionClosed, () => []),
});

export const { uploadAdded, uploadEdited, uploadRemoved, uploadRequeued, uploadProgressed, uploadFailed } =
  uploadsSlice.actions;
