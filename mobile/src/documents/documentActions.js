import { loadLogoDataUrl } from '../sync/logos';
import { AppError } from '../utils/AppError';
import { buildBillingDocument } from './billingDocument';

/** A logo that never reached this phone does not block sharing offline: the shop's initials replace it. */
function ignoreOfflineError(error) {
  if (error.code !== 'offline') {
    throw error;
  }
}

function presentBillingDocument(kind, record, methodName) {
  return async (dispatch, getState, { services }) => {
    const logoDataUrl = await dispatch(loadLogoDataUrl(record.snapshot.shop.logoStorageKey)).catch(ignoreOfflineError);
    const document = buildBillingDocument({ kind, record, logoDataUrl });
    try {
      await services.pdf[methodName](document);
    } catch (error) {
      throw new AppError('pdf_failed', `${methodName} failed for ${document.fileName}: ${error.message}`);
    }
  };
}

/** Opens the share sheet with the PDF of `record`. `kind` is "quote" or "receipt". */
export function shareBillingDocument(kind, record) {
  return presentBillingDocument(kind, record, 'sharePdf');
}

export function previewBillingDocument(kind, record) {
  return presentBillingDocument(kind, record, 'previewPdf');
}
