// Calls purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge of the Google Play Developer API.

import { findProductPlan } from '@hoistbook/domain';

import { ConflictError } from '../../utils/errors.js';
import { sendStoreRequest, StoreUnavailableError, UnknownPurchaseError } from './storeRequests.js';

const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED'];
// 410 is the answer for a subscription that ended more than 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A deferred plan change has an item for each plan, and the later one has no `expiryTime` until it starts. */
function findCurrentItem(lineItems) {
  return lineItems
    .filter(({ productId, expiryTime }) => expiryTime && findProductPlan(productId))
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
    if (UNKNOWN_TOKEN_STATUSES.includes(status)) {
      throw new UnknownPurchaseError();
    }
    if (!ok) {
      throw new StoreUnavailableError(`Google Play returned status ${status}`);
    }
    return body;
  }

  return {
    async verifyPurchase({ purchaseToken }) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const purchase = await sendRequest('GET', `/subscriptionsv2/${tokenPath}`);
      if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
        throw new ConflictError('purchase_pending', 'the payment of purchaseToken is pending');
      }
      const item = findCurrentItem(purchase.lineItems);
      if (!item || purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
        throw new UnknownPurchaseError();
      }
      const acknowledgePurchase = () =>
        sendRequest('POST', `/subscriptions/${item.productId}/${tokenPath}:acknowledge`);
      return {
        sourceId: purchaseToken,
        replacedSourceId: purchase.linkedPurchaseToken,
        plan: findProductPlan(item.productId),
        planExpiresAt: new Date(getPaidPeriodEnd(purchase.subscriptionState, item)).toISOString(),
        renewalPlan: getRenewalPlan(item),
        // Google Play refunds a purchase that is not acknowledged within three days.
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
      };
    },
  };
}
