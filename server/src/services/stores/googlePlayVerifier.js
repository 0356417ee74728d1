// Calls purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge of the Google Play Developer API.

import { findProductPlan } from '@hoistbook/domain';

import { sendStoreRequest, StoreUnavailableError, UnknownPurchaseError } from './storeRequests.js';

const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED'];
// A wrong `packageName` returns the same statuses as these do, 400 and 404, with other reasons.
const UNKNOWN_TOKEN_REASONS = ['invalid', 'purchaseTokenNotFound'];
// For a subscription that ended more than 60 days ago.
const EXPIRED_TOKEN_STATUS = 410;

/** A deferred plan change has an item for each plan, and the later one has no `expiryTime` until it starts. */
function findCurrentItem(lineItems) {
  return lineItems
    .filter(({ expiryTime }) => expiryTime)
    .sort((left, right) => Date.parse(left.expiryTime) - Date.parse(right.expiryTime))
    .at(-1);
}

function getRenewalPlan({ productId, autoRenewingPlan, deferredItemReplacement }) {
  if (deferredItemReplacement) {
    return findProductPlan(deferredItemReplacement.productId);
  }
  return autoRenewingPlan?.autoRenewEnabled ? findProductPlan(productId) : null;
}

function getPaidPeriodEnd(subscriptionState, item) {
  const expiryTime = Date.parse(item.expiryTime);
  return PAID_STATES.includes(subscriptionState) ? expiryTime : Math.min(expiryTime, Date.now());
}

/** `authClient` is a client of google-auth-library with the androidpublisher scope. */
export function createGooglePlayVerifier({ apiUrl, packageName, authClient }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function sendRequest(method, path) {
    const headers = await authClient.getRequestHeaders().catch((error) => {
      throw new StoreUnavailableError(`Google issued no access token: ${error.message}`);
    });
    const { ok, status, body } = await sendStoreRequest(purchasesUrl + path, { method, headers });
    const reason = body?.error?.errors?.[0]?.reason;
    if (status === EXPIRED_TOKEN_STATUS || UNKNOWN_TOKEN_REASONS.includes(reason)) {
      throw new UnknownPurchaseError();
    }
    if (!ok) {
      throw new StoreUnavailableError(`Google Play returned status ${status}, reason ${reason}`);
    }
    return body;
  }

  return {
    async verifyPurchase({ purchaseToken }) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const purchase = await sendRequest('GET', `/subscriptionsv2/${tokenPath}`);
      const accountToken = purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId;
      const planItems = purchase.lineItems.filter(({ productId }) => findProductPlan(productId));
      if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING' && planItems.length > 0) {
        return { accountToken, pendingProductId: planItems[0].productId };
      }
      const item = findCurrentItem(planItems);
      if (!item || purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
        throw new UnknownPurchaseError();
      }
      const isExpired = purchase.subscriptionState === 'SUBSCRIPTION_STATE_EXPIRED';
      const acknowledgePurchase = () =>
        sendRequest('POST', `/subscriptions/${item.productId}/${tokenPath}:acknowledge`);
      return {
        sourceId: purchaseToken,
        replacedSourceId: purchase.linkedPurchaseToken,
        accountToken,
        plan: findProductPlan(item.productId),
        planExpiresAt: new Date(getPaidPeriodEnd(purchase.subscriptionState, item)).toISOString(),
        renewalPlan: isExpired ? null : getRenewalPlan(item),
        hasLapsed: purchase.subscriptionState === 'SUBSCRIPTION_STATE_ON_HOLD',
        // Google Play refunds a purchase that is not acknowledged within three days.
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
      };
    },
  };
}
