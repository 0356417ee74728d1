// A purchase is stored on the phone until the server has accepted or rejected it, so a lost connection loses no payment.

import { isTransientStatus } from '../api/createHttpClient';
import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { purchaseDeferred, purchaseResolved } from '../store/purchaseSlice';
import { selectUserId } from '../store/sessionSelectors';
import { runInBackground } from '../sync/synchronizeRecords';
import { AppError } from '../utils/AppError';
import { verifyPurchase } from './subscriptionActions';

const RETRY_INTERVAL_MS = 5 * 60_000;

const buildPurchaseKey = (userId) => `${userId}/unverifiedPurchase`;

function canSucceedLater({ code, details }) {
  return code === 'purchase_pending' || code === 'unauthorized' || isTransientStatus(details?.status);
}

function removeStoredPurchase(purchaseKey) {
  return async (dispatch, getState, { services: { storage } }) => {
    await storage.removeItem(purchaseKey);
    dispatch(purchaseResolved());
  };
}

/** Resolves to the subscription, or to null when no purchase is waiting. */
export function verifyStoredPurchase() {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    const purchaseKey = buildPurchaseKey(userId);
    const purchase = await readOptionalValue(services, purchaseKey);
    if (!purchase) {
      return null;
    }
    try {
      const subscription = await dispatch(verifyPurchase(purchase));
      await dispatch(removeStoredPurchase(purchaseKey));
      return subscription;
    } catch (error) {
      if (!canSucceedLater(error)) {
        await dispatch(removeStoredPurchase(purchaseKey));
        throw error;
      }
      dispatch(purchaseDeferred({ userId, purchase }));
      throw error.code === 'purchase_pending' ? error : new AppError('purchase_unconfirmed', error.message);
    }
  };
}

export function submitPurchase(purchase) {
  return async (dispatch, getState, { services: { storage } }) => {
    await storage.setItem(buildPurchaseKey(selectUserId(getState())), serializeValue(purchase));
    return dispatch(verifyStoredPurchase());
  };
}

/** Returns the token that the store must replace. Throws when a purchase would make the owner pay twice. */
function findReplacedToken(product, { storeSubscriptions, pendingPurchase }) {
  if (pendingPurchase) {
    throw new AppError('purchase_pending', `the payment of ${pendingPurchase.productId} is pending`);
  }
  if (storeSubscriptions.some(({ platform, renewalPlan }) => platform !== product.platform && renewalPlan)) {
    throw new AppError('billed_by_other_store', `a subscription renews in a store other than ${product.platform}`);
  }
  return storeSubscriptions.find(({ platform }) => platform === product.platform)?.purchaseToken;
}

/** Opens the store's purchase sheet. Resolves to the new subscription, or to null when the user cancels. */
export function purchaseProduct(product, currentSubscription) {
  return async (dispatch, getState, { services: { billing } }) => {
    const replacedToken = findReplacedToken(product, currentSubscription);
    const purchase = await billing.purchase(product.productId, replacedToken, selectUserId(getState()));
    return purchase && dispatch(submitPurchase(purchase));
  };
}

/** Resolves to the subscription, or to null when the store has no purchase. Rejects only when every purchase fails. */
export function restorePurchases() {
  return async (dispatch, getState, { services: { billing } }) => {
    let subscription = null;
    let lastError = null;
    for (const purchase of await billing.restore()) {
      try {
        subscription = await dispatch(verifyPurchase(purchase));
      } catch (error) {
        lastError = error;
      }
    }
    if (lastError && !subscription) {
      throw lastError;
    }
    return subscription;
  };
}

/**
 * Verifies the purchases that the store reports, and retries a stored one now, on reconnect and periodically.
 * Failures are not shown, because the user started none of these. Returns a function that stops it.
 */
export function watchPurchases() {
  return (dispatch, getState, { services: { billing, network } }) => {
    const retryStoredPurchase = () => dispatch(runInBackground(verifyStoredPurchase()));

    const removeStoreListener = billing.onChange((purchase) => dispatch(runInBackground(submitPurchase(purchase))));
    const removeConnectionListener = network.addConnectionListener(
      (isConnected) => isConnected && retryStoredPurchase(),
    );
    const timer = setInterval(retryStoredPurchase, RETRY_INTERVAL_MS);
    retryStoredPurchase();

    return () => {
      removeStoreListener();
      removeConnectionListener();
      clearInterval(timer);
    };
  };
}
