import { useDispatch } from 'react-redux';

import { previewBillingDocument, shareBillingDocument } from '../actions/documentActions';

/** Returns `shareDocument(source)` and `previewDocument(source)`. `source` is `{ kind, order, record }`. */
export function useShareDocument() {
  const dispatch = useDispatch();
  return {
    shareDocument: ({ kind, record }) => dispatch(shareBillingDocument(kind, record)),
    previewDocument: ({ kind, record }) => dispatch(previewBillingDocument(kind, record)),
  };
}
