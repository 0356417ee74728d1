import { buildBillingDocument } from './billingDocument';

/** Opens the share sheet with the PDF of `record`. `kind` is "quote" or "receipt". */
export function shareBillingDocument(kind, record) {
  return (dispatch, getState, { services }) => services.pdf.sharePdf(buildBillingDocument({ kind, record }));
}

export function previewBillingDocument(kind, record) {
  return (dispatch, getState, { services }) => services.pdf.previewPdf(buildBillingDocument({ kind, record }));
}
