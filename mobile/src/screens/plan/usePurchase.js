import { PRODUCT_IDS } from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { purchaseProduct, verifyStoredPurchase } from '../../actions/purchaseActions';
import { fetchSubscription } from '../../actions/subscriptionActions';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import DowngradeSheet from './DowngradeSheet';
import { showSubscriptionToast } from './subscriptionDisplay';

/**
 * Returns `getButtonProps(product)`, the props of a Button that buys `product`, which is undefined without a price.
 * `onPurchase` gets the subscription after a verified purchase.
 */
export function usePurchase(onPurchase) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const [chosenProduct, setChosenProduct] = useState(null);

  // The subscription is fetched first, so that nobody pays while the server is unreachable.
  async function buyProduct(product) {
    const subscription = await dispatch(fetchSubscription());
    const isDowngrade = subscription.plan === 'pro' && product.productId === PRODUCT_IDS.basic;
    if (isDowngrade && !(await openOverlay(DowngradeSheet, { subscription }))) {
      return null;
    }
    return dispatch(purchaseProduct(product, subscription));
  }

  const [handlePurchase, isPurchasing] = useAction(async (product) => {
    setChosenProduct(product);
    const subscription = (await dispatch(verifyStoredPurchase())) ?? (await buyProduct(product));
    if (subscription) {
      showSubscriptionToast(subscription);
      onPurchase(subscription);
    }
  });

  return (product) => ({
    disabled: !product,
    isLoading: isPurchasing && product === chosenProduct,
    onPress: () => handlePurchase(product),
  });
}
