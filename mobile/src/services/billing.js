// BillingService. A store build binds these four methods to StoreKit and Google Play Billing in this file.
// Until then they report that purchases are unavailable.
//
//   Product:  { productId, title, price, period }      `price` is formatted by the store; `period` is "month" or "year".
//   Purchase: { platform, productId, purchaseToken }   `platform` is "ios" or "android".

import { AppError } from '../utils/AppError';

async function rejectAsUnavailable() {
  throw new AppError('billing_unavailable', 'this build has no store billing binding');
}

export const billing = {
  /** Resolves to the store's Products. */
  getProducts: rejectAsUnavailable,

  /** Takes `productId` and the token of the purchase that it replaces. Resolves to a Purchase, or null on cancel. */
  purchase: rejectAsUnavailable,

  /** Resolves to the store account's Purchases. */
  restore: rejectAsUnavailable,

  /** Takes a listener for Purchases that change outside the app. Returns a function that removes the listener. */
  onChange: () => () => {},
};
