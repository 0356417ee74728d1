import { buildBillingDocument } from '../documents/billingDocument';
import { AppError } from '../utils/AppError';
import { loadLogoDataUrl } from './logoActions';

/** Passes the result of `buildDocument(logoDataUrl)` to the pdf service's "sharePdf" or "previewPdf". */
export function presentDocument({ methodName, logoStorageKey, buildDocument }) {
  return async (dispatch, getState, { services }) => {
    const document = buildDocument(await dispatch(loadLogoDataUrl(logoStorageKey)));
    try {
      await services.pdf[methodName](document);
    } catch (error) {
      throw new AppError('pdf_failed', `${methodName} failed for ${document.fileName}: ${error.message}`);
    }
  };
}

function presentBillingDocument(kind, record, methodName) {
  return presentDocument({
    methodName,
    logoStorageKey: record.snapshot.shop.logoStorageKey,
    buildDocument: (logoDataUrl) => buildBillingDocument({ kind, record, logoDataUrl }),
  });
}

/** Opens the share sheet with the PDF of `record`. `kind` is "quote" or "receipt". */
export function shareBillingDocument(kind, record) {
  return presentBillingDocument(kind, record, 'sharePdf');
}

export function previewBillingDocument(kind, record) {
  return presentBillingDocument(kind, record, 'previewPdf');
}
