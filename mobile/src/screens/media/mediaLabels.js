import { getErrorMessage } from '../../utils/AppError';

const FAILURE_MESSAGES = {
  not_found: 'Its order was deleted.',
  offline: 'The connection kept dropping.',
  internal: 'The server had a problem.',
};

const LIMIT_MESSAGES = {
  read_only: 'The shop has no active plan.',
  media_per_order: 'The order has all the photos and videos that your plan allows.',
  video: 'Videos are part of Pro.',
};

/** "0:07" or "1:00" */
export function formatDuration(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** False for an item that another phone has not finished uploading. */
export function isViewable(item) {
  return item.isLocal || item.uploadState === 'done';
}

/** Returns `{ icon, label }`, or undefined for an item that is done. */
export function describeUploadState({ uploadState, isLocal, percent }) {
  return {
    queued: { icon: 'cloud-upload-outline', label: isLocal ? 'Queued' : 'Waiting' },
    uploading: { icon: 'cloud-upload', label: `${percent}%` },
    failed: { icon: 'alert-circle-outline', label: 'Failed' },
  }[uploadState];
}

export function describeUploadError(error) {
  return LIMIT_MESSAGES[error.details?.limit] ?? FAILURE_MESSAGES[error.code] ?? getErrorMessage(error);
}
