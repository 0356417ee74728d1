import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { loadLogoDataUrl } from '../../actions/logoActions';
import { listRecords } from '../../store/recordTable';
import { selectCompany, selectIsOffline } from '../../store/sessionSelectors';

/** The current logo, and the earlier ones that cached quotes and receipts print. */
const selectLogoStorageKeys = createSelector(
  [(state) => selectCompany(state)?.logoStorageKey, (state) => state.cache.tables.orders],
  (currentKey, orderTable) => {
    const documents = listRecords(orderTable).flatMap((order) => order.quotes.concat(order.receipts));
    const printedKeys = documents.map(({ snapshot }) => snapshot?.shop.logoStorageKey);
    return [...new Set([currentKey, ...printedKeys])].filter(Boolean);
  },
);

/** Downloads each logo that a PDF can need, so that it prints offline. A failed download is repeated on reconnect. */
export function useLogoPrefetch() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const logoStorageKeys = useSelector(selectLogoStorageKeys, shallowEqual);

  useEffect(() => {
    if (!isOffline) {
      logoStorageKeys.forEach((logoStorageKey) => dispatch(loadLogoDataUrl(logoStorageKey)));
    }
  }, [dispatch, isOffline, logoStorageKeys]);
}

/** Returns the logo's data URL once it has loaded. */
export function useLogoDataUrl(logoStorageKey) {
  const dispatch = useDispatch();
  const [dataUrlsByKey, setDataUrlsByKey] = useState({});

  useEffect(() => {
    if (logoStorageKey) {
      dispatch(loadLogoDataUrl(logoStorageKey)).then((dataUrl) =>
        setDataUrlsByKey((current) => ({ ...current, [logoStorageKey]: dataUrl })),
      );
    }
  }, [dispatch, logoStorageKey]);

  return dataUrlsByKey[logoStorageKey];
}
