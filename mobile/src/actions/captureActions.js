import { createMediaSchema, getFieldErrors } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { saveUpload } from '../storage/uploadStorage';
import { selectCompanyId, selectUserId } from '../store/sessionSelectors';
import { getServerTimestamp } from '../sync/clockOffset';
import { AppError } from '../utils/AppError';

const getCaptureTargetKey = (state) => `${selectUserId(state)}/captureTarget`;

/** Returns the fields that tie an upload to its order and its author. */
export function selectCaptureTarget(state, orderId) {
  return { orderId, companyId: selectCompanyId(state), createdBy: selectUserId(state) };
}

async function encodePhoto({ mediaEncoder, mediaFiles }, asset) {
  const uri = await mediaEncoder.encodePhoto(asset.uri).catch((error) => {
    throw new AppError('photo_unreadable', `cannot encode ${asset.uri}: ${error.message}`);
  });
  await mediaFiles.deleteCacheFile(asset.uri);
  return { ...asset, uri, contentType: 'image/jpeg' };
}

/** Measures the final file, because a picker can report the size of the original. */
async function validateAsset({ mediaFiles }, asset) {
  const result = createMediaSchema.safeParse({ ...asset, sizeBytes: await mediaFiles.getSizeBytes(asset.uri) });
  if (!result.success) {
    await mediaFiles.deleteCacheFile(asset.uri);
    throw new AppError('validation', `invalid asset ${asset.uri}`, { fieldErrors: getFieldErrors(result.error) });
  }
  return result.data;
}

/** Resolves to null on failure: a missing thumbnail must not discard the photo or video. */
function createThumbnail({ mediaEncoder }, { kind, uri }) {
  const thumbnailPromise =
    kind === 'photo' ? mediaEncoder.createPhotoThumbnail(uri) : mediaEncoder.createVideoThumbnail(uri);
  return thumbnailPromise.catch(() => null);
}

function queueAsset(target, capturedAsset) {
  return async (dispatch, getState, { services }) => {
    const asset = capturedAsset.kind === 'photo' ? await encodePhoto(services, capturedAsset) : capturedAsset;
    const fields = await validateAsset(services, asset);
    const thumbnailUri = await createThumbnail(services, asset);
    const createdAt = getServerTimestamp(getState(), services.clock);
    const upload = { ...target, ...fields, id: randomUUID(), hasThumbnail: Boolean(thumbnailUri), createdAt };
    await dispatch(saveUpload(upload, { uri: asset.uri, thumbnailUri }));
  };
}

/**
 * Adds the camera service's `assets` to the upload queue, and calls the optional `onAssetSettled` after each.
 * A refused asset does not stop the others; its error is thrown at the end.
 */
export function queueAssets(target, assets, onAssetSettled) {
  return async (dispatch) => {
    const errors = [];
    for (const asset of assets) {
      await dispatch(queueAsset(target, asset)).catch((error) => errors.push(error));
      onAssetSettled?.();
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}

/** Resolves to the assets of `launchPicker()`. Stores `target` meanwhile, because Android can kill the app. */
export function captureAssets(target, launchPicker) {
  return async (dispatch, getState, { services: { storage } }) => {
    const key = getCaptureTargetKey(getState());
    await storage.setItem(key, serializeValue(target));
    return launchPicker().finally(() => storage.removeItem(key));
  };
}

/** Queues the result of a capture during which Android killed the app. Resolves to true when there was one. */
export function recoverCapture() {
  return async (dispatch, getState, { services }) => {
    const { camera, storage } = services;
    const key = getCaptureTargetKey(getState());
    const target = await readOptionalValue(services, key);
    if (!target) {
      return false;
    }
    const assets = await camera.getPendingAssets();
    await storage.removeItem(key);
    await dispatch(queueAssets(target, assets));
    return assets.length > 0;
  };
}
