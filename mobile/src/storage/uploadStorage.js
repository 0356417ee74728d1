// An upload is stored under `<userId>/uploads/<id>`, which is both its storage key and the directory of its files.

import { compareStrings, MEDIA_TYPES, omitFields } from '@hoistbook/domain';
import * as z from 'zod';

import { QUEUED_STATUS, uploadAdded, uploadEdited, uploadRemoved } from '../store/uploadsSlice';
import { AppError } from '../utils/AppError';
import { readStoredItems, serializeValue } from './storedValues';

const getUserPath = (userId) => `${userId}/uploads`;
const getUploadPath = (upload) => `${getUserPath(upload.createdBy)}/${upload.id}`;

export const getFilePath = (upload) => `${getUploadPath(upload)}/file.${MEDIA_TYPES[upload.contentType].extension}`;
export const getThumbnailPath = (upload) => `${getUploadPath(upload)}/thumbnail.jpg`;

const uploadSchema = z.looseObject({
  id: z.string(),
  contentType: z.enum(Object.keys(MEDIA_TYPES)),
  createdAt: z.iso.datetime(),
});

/** Resolves to `{ items, unreadableValues }`. */
export async function readUploads(services, userId) {
  const result = await readStoredItems(services, {
    prefix: getUserPath(userId),
    formatName: 'uploads',
    itemSchema: uploadSchema,
  });
  result.items.sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  return result;
}

/** The upload reaches the store only after its files and its record are safe from a restart. */
export function saveUpload(upload, { uri, thumbnailUri }) {
  return async (dispatch, getState, { services: { logger, mediaFiles, storage } }) => {
    try {
      await mediaFiles.moveToDocumentDirectory(uri, getFilePath(upload));
      if (upload.hasThumbnail) {
        await mediaFiles.moveToDocumentDirectory(thumbnailUri, getThumbnailPath(upload));
      }
      await storage.setItem(getUploadPath(upload), serializeValue(upload, 'uploads'));
    } catch (error) {
      logger.logError(`cannot store upload ${upload.id}`, error);
      await mediaFiles.deleteDirectory(getUploadPath(upload));
      throw new AppError('storage_failed', `cannot store upload ${upload.id}: ${error.message}`);
    }
    dispatch(uploadAdded(upload));
  };
}

/** Stores `changes` to the fields of `upload`, which is an item of the store. */
export function editUpload(upload, changes) {
  return async (dispatch, getState, { services: { storage } }) => {
    const storedUpload = { ...omitFields(upload, Object.keys(QUEUED_STATUS)), ...changes };
    await storage.setItem(getUploadPath(upload), serializeValue(storedUpload, 'uploads')).catch((error) => {
      throw new AppError('storage_failed', `cannot store upload ${upload.id}: ${error.message}`);
    });
    dispatch(uploadEdited({ id: upload.id, changes }));
  };
}

export function removeUpload(upload) {
  return async (dispatch, getState, { services: { mediaFiles, storage } }) => {
    await storage.removeItem(getUploadPath(upload));
    dispatch(uploadRemoved({ id: upload.id }));
    await mediaFiles.deleteDirectory(getUploadPath(upload));
  };
}

export function deleteUploadFiles({ mediaFiles }, userId) {
  return mediaFiles.deleteDirectory(getUserPath(userId));
}
