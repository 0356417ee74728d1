import { DAY_MS } from '@hoistbook/domain';
import { UnknownPurchaseError } from '@hoistbook/server/src/services/stores/storeRequests.js';

const TOKEN_PATTERN = /^fake:(basic|pro):(active|cancelled|grace|expired):(.{1,200})$/;
const PAID_DAYS_BY_STATE = { active: 30, cancelled: 10, grace: -3, expired: -8 };

/** Accepts tokens of the form `fake:<plan>:<state>:<subscriptionId>`. */
export const fakePurchaseVerifier = {
  async verifyPurchase({ purchaseToken }) {
    const [, plan, state, sourceId] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
    if (!plan) {
      throw new UnknownPurchaseError();
    }
    const planExpiresAt = new Date(Date.now() + PAID_DAYS_BY_STATE[state] * DAY_MS).toISOString();
    return { sourceId, plan, planExpiresAt, renewalPlan: state === 'active' ? plan : null };
  },
};
