import { PLAN_LIMITS } from './plans.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_PHOTO_COUNT = 8;

export const MEDIA_LIMITS = {
  megabytesByKind: { photo: 10, video: 100 },
  thumbnailBytes: 256 * 1024,
  videoSeconds: 60,
  // A recorder that stops at `videoSeconds` writes a few more frames.
  videoToleranceSeconds: 1,
};

/** The supported content types. */
export const MEDIA_TYPES = {
  'image/jpeg': { kind: 'photo', extension: 'jpg' },
  'image/png': { kind: 'photo', extension: 'png' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'video/quicktime': { kind: 'video', extension: 'mov' },
};

/** Returns the limit code that blocks one more item of `kind` on an order with `mediaCount` items, or null. */
export function findMediaPlanLimit({ plan, kind, mediaCount }) {
  if (plan === 'none') {
    return 'read_only';
  }
  if (kind === 'video' && !PLAN_LIMITS[plan].video) {
    return 'video';
  }
  return mediaCount >= PLAN_LIMITS[plan].mediaPerOrder ? 'media_per_order' : null;
}

/** True for a photo that the order's next quote or receipt is meant to print. */
export function isCustomerPhoto({ kind, isCustomerVisible }) {
  return kind === 'photo' && Boolean(isCustomerVisible);
}

/** A draft has no `snapshot`, and one of release 1.0.0 has no findings. */
export function hasSnapshotPhoto(snapshot, mediaId) {
  return Boolean(snapshot?.findings?.photos.some(({ id }) => id === mediaId));
}

/** True when a numbered quote or receipt of `order` prints the photo `mediaId`. */
export function isPhotoInDocument({ quotes, receipts }, mediaId) {
  return [...quotes, ...receipts].some(({ snapshot }) => hasSnapshotPhoto(snapshot, mediaId));
}

export function removeSnapshotPhoto(snapshot, mediaId) {
  const photos = snapshot.findings.photos.filter(({ id }) => id !== mediaId);
  return { ...snapshot, findings: { ...snapshot.findings, photos } };
}
