import { StoreUnavailableError } from './stores/storeRequests.js';

/** `verifiersByPlatform` has an entry for each store whose credentials are configured. */
export function createPurchaseVerifier(verifiersByPlatform) {
  return {
    /**
     * Resolves to the store's `{ sourceId, plan, planExpiresAt, renewalPlan }` for the purchase. Google Play can add
     * `replacedSourceId`, and `acknowledgePurchase`, which the caller runs after it has granted the plan.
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
