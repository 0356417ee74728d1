import { buildIssuerSnapshot, buildQuoteSnapshot, getLocalDate } from '@hoistbook/domain';
import { Platform } from 'react-native';

import { DEVICE_LOCALE } from '../config/deviceLocale';
import { buildDocument } from '../documents/buildDocument';
import { calculatePhotoMaxSide } from '../documents/findings';
import { selectQueuedCustomerPhotos, selectUpload } from '../store/mediaSelectors';
import { selectOrder, selectOrderCustomer, selectOrderVehicle } from '../store/recordSelectors';
import { selectCompany } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { loadLogoDataUrl } from './logoActions';
import { loadMediaSource } from './mediaActions';

const PRINT_ENGINE = Platform.OS === 'ios' ? 'webkit' : 'chromium';

/** Builds the snapshot of a document that has no number: a draft quote, statement, report or service record. */
function buildCurrentSnapshot(state, { kind, order }, issuedAt) {
  const sources = { company: selectCompany(state), issuedAt, deviceLocale: DEVICE_LOCALE };
  if (kind !== 'quote') {
    return buildIssuerSnapshot(sources);
  }
  return buildQuoteSnapshot({
    ...sources,
    order,
    customer: selectOrderCustomer(state, order),
    vehicle: selectOrderVehicle(state, order),
    queuedPhotos: selectQueuedCustomerPhotos(state, order.id),
  });
}

/** Resolves to `photo` with its `dataUrl`. */
function loadPhoto(photo, maxSide) {
  return async (dispatch, getState, { services }) => {
    const source = await dispatch(loadMediaSource(selectUpload(getState(), photo.id) ?? photo, 'file'));
    const { uri, dataUrl } = await services.mediaEncoder.encodeDocumentPhoto(source.uri, maxSide);
    await services.mediaFiles.deleteCacheFile(uri);
    return { ...photo, dataUrl };
  };
}

/** Resolves to those of `photos` that can be loaded. */
function loadPhotos(photos) {
  return async (dispatch) => {
    const results = await Promise.allSettled(
      photos.map((photo) => dispatch(loadPhoto(photo, calculatePhotoMaxSide(photos.length, PRINT_ENGINE)))),
    );
    return results.flatMap((result) => result.value ?? []);
  };
}

/** Resolves to the `content` that `presentDocument` takes. It lacks the logo and the photos that cannot be loaded. */
export function loadDocumentContent(source) {
  return async (dispatch, getState) => {
    const now = Date.now();
    // A caller that has just issued the document holds the order as it was before.
    const order = source.order && (selectOrder(getState(), source.order.id) ?? source.order);
    const snapshot = source.record?.snapshot ?? buildCurrentSnapshot(getState(), { ...source, order }, now);
    const snapshotPhotos = snapshot.findings?.photos ?? [];
    const [logoDataUrl, photos] = await Promise.all([
      source.logoDataUrl ?? dispatch(loadLogoDataUrl(snapshot.shop.logoStorageKey)),
      dispatch(loadPhotos(snapshotPhotos)),
    ]);
    return {
      ...source,
      order,
      snapshot,
      today: getLocalDate(now, snapshot.timeZone),
      logoDataUrl,
      isLogoMissing: Boolean(snapshot.shop.logoStorageKey) && !logoDataUrl,
      photos,
      missingPhotoCount: snapshotPhotos.length - photos.length,
    };
  };
}

/** `methodName` is the pdf service's "sharePdf" or "previewPdf". */
export function presentDocument(methodName, content) {
  return async (dispatch, getState, { services }) => {
    const document = buildDocument(content);
    try {
      await services.pdf[methodName](document);
    } catch (error) {
      throw new AppError('pdf_failed', `${methodName} failed for ${document.fileName}: ${error.message}`);
    }
  };
}
