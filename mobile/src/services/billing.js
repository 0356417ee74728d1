// BillingService. A store build binds these four methods to StoreKit and Google Play Billing in this file, as
// docs/plans.md describes. Until then they report that purchases are unavailable.
//
//   Product:  { platform, productId, title, price, period }
//   Purchase: { platform, productId, purchaseToken }
//
// `platform` is "ios" or "android", `price` is formatted by the store, and `period` is "month" or "year".
// `purchaseToken` is StoreKit's transaction id or Google Play's purchase token.
// A method rejects with the AppError code "store_unavailable" when the store cannot be reached.

import { AppError } from '../utils/AppError';

async function rejectAsUnavailable() {
  throw new AppError('billing_unavailable', 'this build has no store billing binding');
}

export const billing = {
  /** Resolves to the store's Products. */
  getProducts: rejectAsUnavailable,

  /**
   * Takes `productId`, the token of the purchase that it replaces, if any, and `accountToken`, a UUID for StoreKit's
   * `appAccountToken` and Google Play's `setObfuscatedAccountId`. Resolves to a Purchase, also for one that Google Play
   * reports as pending, or to null on cancel.
   */
  purchase: rejectAsUnavailable,

  /** Resolves to the store account's Purchases. */
  restore: rejectAsUnavailable,

  /** Takes a listener for each Purchase that changes outside the app. Returns a function that removes the listener. */
  onChange: () => () => {},
};
