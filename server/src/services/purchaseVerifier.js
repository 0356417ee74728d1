import { HttpError } from '../utils/errors.js';

/** `verifiersByPlatform` has an entry for each store whose credentials are configured. */
export function createPurchaseVerifier(verifiersByPlatform) {
  return {
    /** Resolves to the store's `{ subscriptionId, plan, expiresAt, autoRenews }` for the purchase. */
    async verifyPurchase(purchase) {
      const verifier = verifiersByPlatform[purchase.platform];
      if (!verifier) {
        throw new HttpError(503, 'store_unavailable', `no store credentials for platform ${purchase.platform}`);
      }
      return verifier.verifyPurchase(purchase);
    },
  };
}
