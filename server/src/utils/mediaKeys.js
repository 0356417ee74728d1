import { randomUUID } from 'node:crypto';

export function getMediaDirectoryKey(companyId) {
  return `${companyId}/media`;
}

/** The key is not the media id, so that a new upload with a deleted item's id cannot lose its file to the cleanup. */
export function createMediaKey(companyId) {
  return `${getMediaDirectoryKey(companyId)}/${randomUUID()}`;
}

export function getThumbnailKey(storageKey) {
  return `${storageKey}.thumbnail`;
}
