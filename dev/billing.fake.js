import { findProductPlan, PRODUCT_IDS } from '@hoistbook/domain';
import { AppError } from '@hoistbook/mobile/src/utils/AppError';
import { randomUUID } from 'expo-crypto';

export const STORE_OUTCOMES = ['success', 'cancel', 'grace', 'expired', 'unreachable'];

const PURCHASE_KEY = 'dev/purchase';
const STATES_BY_OUTCOME = { success: 'active', grace: 'grace', expired: 'expired' };
const PRODUCTS = [
  { platform: 'ios', productId: PRODUCT_IDS.basic, title: 'Basic', price: '$19.99', period: 'month' },
  { platform: 'ios', productId: PRODUCT_IDS.pro, title: 'Pro', price: '$39.99', period: 'month' },
];

/**
 * A BillingService without a store. `setOutcome` takes one of STORE_OUTCOMES and decides what the next calls do.
 * "success", "grace" and "expired" also change the subscription that was last bought, and report it through `onChange`.
 */
export function createFakeBilling(storage) {
  const listeners = new Set();
  let outcome = 'success';

  function assertReachable() {
    if (outcome === 'unreachable') {
      throw new AppError('store_unavailable', 'the fake store is set to unreachable');
    }
  }

  async function readPurchases() {
    return JSON.parse(await storage.getItem(PURCHASE_KEY)) ?? [];
  }

  /** As on the App Store, a purchase keeps the subscription id of the one that it replaces. */
  async function savePurchase(productId, replacedToken) {
    const subscriptionId = replacedToken?.split(':').at(-1) ?? randomUUID();
    const purchaseToken = `fake:${findProductPlan(productId)}:${STATES_BY_OUTCOME[outcome]}:${subscriptionId}`;
    const purchase = { platform: 'ios', productId, purchaseToken };
    await storage.setItem(PURCHASE_KEY, JSON.stringify([purchase]));
    return purchase;
  }

  return {
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async purchase(productId, replacedToken) {
      assertReachable();
      return outcome === 'cancel' ? null : savePurchase(productId, replacedToken);
    },

    async restore() {
      assertReachable();
      return readPurchases();
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async setOutcome(nextOutcome) {
      outcome = nextOutcome;
      const [lastPurchase] = await readPurchases();
      if (lastPurchase && STATES_BY_OUTCOME[outcome]) {
        const changedPurchase = await savePurchase(lastPurchase.productId, lastPurchase.purchaseToken);
        listeners.forEach((listener) => listener(changedPurchase));
      }
    },
  };
}
