import { DAY_MS } from '@hoistbook/domain';
import { ValidationError } from '@hoistbook/server/src/utils/errors.js';

const TOKEN_PATTERN = /^fake:(basic|pro):(active|cancelled|grace|expired):(.+)$/;
const PAID_DAYS_BY_STATE = { active: 30, cancelled: 10, grace: -3, expired: -8 };

/** Accepts tokens of the form `fake:<plan>:<state>:<subscriptionId>`. */
export const fakePurchaseVerifier = {
  async verifyPurchase({ purchaseToken }) {
    const [, plan, state, subscriptionId] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
    if (!plan) {
      throw new ValidationError({ purchaseToken: 'The store does not know this purchase.' });
    }
    const expiresAt = new Date(Date.now() + PAID_DAYS_BY_STATE[state] * DAY_MS).toISOString();
    return { subscriptionId, plan, expiresAt, autoRenews: state === 'active' };
  },
};
