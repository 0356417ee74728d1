import { GRACE_PERIOD_DAYS, MAX_SUSPENSION_DAYS } from '@hoistbook/domain';

import { updateCoverage } from '../controllers/planCoverage.js';
import { applyPurchase } from '../controllers/subscriptionChanges.js';
import * as pendingPurchaseModel from '../models/pendingPurchaseModel.js';
import * as subscriptionModel from '../models/subscriptionModel.js';

/** A grant has no store to ask, but its end can let a store subscription of the same owner apply again. */
function recheckSubscription(services, { ownerId, source, purchaseToken }) {
  return source === 'grant'
    ? updateCoverage(services.database, ownerId)
    : applyPurchase(services, { ownerId, platform: source, purchaseToken });
}

/**
 * Applies late first payments, renewals, cancellations and refunds. After a failed check the last known plan stays until
 * the next run.
 */
export async function recheckSubscriptions(services) {
  const { database, logger } = services;
  const pendingPurchases = await pendingPurchaseModel.listPendingPurchases(database);
  const dueSubscriptions = await subscriptionModel.listDueSubscriptions(database, {
    gracePeriodDays: GRACE_PERIOD_DAYS,
    maxSuspensionDays: MAX_SUSPENSION_DAYS,
  });
  for (const subscription of [...pendingPurchases, ...dueSubscriptions]) {
    await recheckSubscription(services, subscription).catch(({ code, message }) => {
      if (code !== 'purchase_pending') {
        logger.warn({ ownerId: subscription.ownerId, message }, 'subscription recheck failed');
      }
    });
  }
}
