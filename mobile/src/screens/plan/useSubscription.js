import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchSubscription } from '../../actions/subscriptionActions';
import { useCompany } from '../../hooks/useCompany';
import { selectUnconfirmedPurchase } from '../../store/purchaseSlice';

/**
 * Fetches the owner's subscription while `isEnabled`, and again when the company's plan or the unconfirmed purchase
 * changes. `subscription` is null until the server responds, and callers show the cached company meanwhile, so a failed
 * fetch shows no error.
 */
export function useSubscription(isEnabled) {
  const dispatch = useDispatch();
  const { plan, planExpiresAt } = useCompany();
  const unconfirmedToken = useSelector(selectUnconfirmedPurchase)?.purchaseToken;
  const [subscription, setSubscription] = useState(null);
  const reloadSubscription = useCallback(
    () => dispatch(fetchSubscription()).then(setSubscription, () => {}),
    [dispatch],
  );

  useEffect(() => {
    if (isEnabled) {
      reloadSubscription();
    }
  }, [isEnabled, plan, planExpiresAt, unconfirmedToken, reloadSubscription]);

  return { subscription, setSubscription, reloadSubscription };
}
