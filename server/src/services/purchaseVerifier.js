import { StoreUnavailableError } from './stores/storeRequests.js';

/** `verifiersByPlatform` has an entry for each store whose credentials are configured. */
export function createPurchaseVerifier(verifiersByPlatform) {
  return {
    /**
     * Resolves to the store's `{ sourceId, accountToken, plan, planExpiresAt, renewalPlan, hasLapsed }` for the purchase.
     * `hasLapsed` is true when the subscription ended for lack of a renewal payment. Google Play can add
     * `replacedSourceId`, and `acknowledgePurchase`, which the caller runs after it has granted the plan.
     * A purchase that waits for its first payment resolves to `{ accountToken, pendingProductId }`.
     */
    async verifyPurchase({ platform, purchaseToken }) {
      const verifier = verifiersByPlatform[platform];
      if (!verifier) {
        throw new StoreUnavailableError(`no store credentials for platform ${platform}`);
      }
      return verifier.verifyPurchase({ purchaseToken });
    },
  };
}
