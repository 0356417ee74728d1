import { PRODUCT_IDS } from '@hoistbook/domain';
import { AppError } from '@hoistbook/mobile/src/utils/AppError';
import { randomUUID } from 'expo-crypto';

export const STORE_OUTCOMES = ['success', 'cancel', 'grace', 'expired', 'unreachable'];

const PURCHASE_KEY = 'dev/purchase';
const PRODUCTS = [
  { productId: PRODUCT_IDS.basic, title: 'Basic', price: '$19.99', period: 'month' },
  { productId: PRODUCT_IDS.pro, title: 'Pro', price: '$39.99', period: 'month' },
];

/** A BillingService without a store. `setOutcome` takes one of STORE_OUTCOMES and decides what the next calls do. */
export function createFakeBilling(storage) {
  let outcome = 'success';

  function assertReachable() {
    if (outcome === 'unreachable') {
      throw new AppError('store_unavailable', 'the fake store is set to unreachable');
    }
  }

  return {
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async purchase(productId) {
      assertReachable();
      if (outcome === 'cancel') {
        return null;
      }
      const plan = productId === PRODUCT_IDS.pro ? 'pro' : 'basic';
      const state = outcome === 'success' ? 'active' : outcome;
      const purchase = { platform: 'ios', productId, purchaseToken: `fake:${plan}:${state}:${randomUUID()}` };
      await storage.setItem(PURCHASE_KEY, JSON.stringify([purchase]));
      return purchase;
    },

    async restore() {
      assertReachable();
      return JSON.parse(await storage.getItem(PURCHASE_KEY)) ?? [];
    },

    onChange: () => () => {},

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
