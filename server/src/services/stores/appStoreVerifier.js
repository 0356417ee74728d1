// Calls "Get All Subscription Statuses" of the App Store Server API. The purchase token is a transaction id.

import { createPrivateKey } from 'node:crypto';

import { findBestSubscription, findProductPlan } from '@hoistbook/domain';
import jwt from 'jsonwebtoken';

import { sendStoreRequest, StoreUnavailableError, UnknownPurchaseError } from './storeRequests.js';

const STATUSES = { active: 1, expired: 2, billingRetry: 3, billingGrace: 4, revoked: 5 };
const RENEWABLE_STATUSES = [STATUSES.active, STATUSES.billingRetry, STATUSES.billingGrace];
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_NOT_FOUND = 4040010;

function getPaidPeriodEnd({ status, transaction, renewal }) {
  if (status === STATUSES.revoked) {
    return transaction.revocationDate;
  }
  if (status === STATUSES.billingGrace) {
    return renewal.gracePeriodExpiresDate ?? Date.now();
  }
  if (status === STATUSES.billingRetry) {
    return Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  }
  return transaction.expiresDate;
}

/** The signed values come straight from Apple over TLS, so their signatures are not checked again. */
function convertToSubscription({ status, originalTransactionId, signedTransactionInfo, signedRenewalInfo }) {
  const transaction = jwt.decode(signedTransactionInfo);
  // Without renewal information the subscription counts as renewing, so that the app does not sell a second one.
  const renewal = signedRenewalInfo
    ? jwt.decode(signedRenewalInfo)
    : { autoRenewStatus: 1, autoRenewProductId: transaction.productId };
  const willRenew = renewal.autoRenewStatus === 1 && RENEWABLE_STATUSES.includes(status);
  return {
    sourceId: originalTransactionId,
    accountToken: transaction.appAccountToken,
    plan: findProductPlan(transaction.productId),
    planExpiresAt: new Date(getPaidPeriodEnd({ status, transaction, renewal })).toISOString(),
    renewalPlan: willRenew ? findProductPlan(renewal.autoRenewProductId) : null,
    hasLapsed: status === STATUSES.billingRetry || status === STATUSES.expired,
  };
}

/** `privateKey` is the PEM text of an In-App Purchase key. */
export function createAppStoreVerifier({ productionUrl, sandboxUrl, bundleId, issuerId, keyId, privateKey }) {
  const signingKey = createPrivateKey(privateKey);

  async function requestStatuses(baseUrl, transactionId) {
    const token = jwt.sign({ bid: bundleId }, signingKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: issuerId,
      audience: 'appstoreconnect-v1',
      expiresIn: '5m',
    });
    const url = `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    return sendStoreRequest(url, { headers: { Authorization: `Bearer ${token}` } });
  }

  /** App Review and TestFlight buy in the sandbox. Production returns 401 until the app's first release. */
  async function findStatuses(transactionId) {
    const response = await requestStatuses(productionUrl, transactionId);
    if (response.status === 401) {
      const sandboxResponse = await requestStatuses(sandboxUrl, transactionId);
      // A purchase that the sandbox does not have can still be in production.
      return sandboxResponse.ok ? sandboxResponse : response;
    }
    return response.body?.errorCode === TRANSACTION_NOT_FOUND ? requestStatuses(sandboxUrl, transactionId) : response;
  }

  return {
    async verifyPurchase({ purchaseToken }) {
      const { ok, status, body } = await findStatuses(purchaseToken);
      if ([INVALID_TRANSACTION_ID, TRANSACTION_NOT_FOUND].includes(body?.errorCode)) {
        throw new UnknownPurchaseError();
      }
      if (!ok) {
        throw new StoreUnavailableError(`the App Store returned status ${status}, errorCode ${body?.errorCode}`);
      }
      const subscriptions = body.data
        .flatMap((group) => group.lastTransactions)
        .map(convertToSubscription)
        .filter(({ plan }) => plan);
      if (subscriptions.length === 0) {
        throw new UnknownPurchaseError();
      }
      return findBestSubscription(subscriptions, Date.now());
    },
  };
}
