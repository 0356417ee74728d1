import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { watchPurchases } from '../../actions/purchaseActions';
import { selectOwnedCompanyCount } from '../../store/accountSelectors';

/** While the user owns a company, sends the server each purchase that changes outside the app or is still unverified. */
export function usePurchaseWatcher() {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectOwnedCompanyCount) > 0;
  useEffect(() => (isOwner ? dispatch(watchPurchases()) : undefined), [dispatch, isOwner]);
}
