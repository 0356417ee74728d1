import { GRACE_PERIOD_DAYS } from '@hoistbook/domain';

import { updateCoverage } from '../controllers/planCoverage.js';
import { applyPurchase } from '../controllers/subscriptionChanges.js';
import * as subscriptionModel from '../models/subscriptionModel.js';

/** A grant has no store to ask, but its end can let a store subscription of the same owner apply again. */
function recheckSubscription(services, { ownerId, source, purchaseToken }) {
  return source === 'grant'
    ? updateCoverage(services.database, ownerId)
    : applyPurchase(services, { ownerId, platform: source, purchaseToken });
}

/** Applies renewals, cancellations and refunds. After a failed check the last known plan stays until the next run. */
export async function recheckSubscriptions(services) {
  for (const subscription of await subscriptionModel.listDueSubscriptions(services.database, GRACE_PERIOD_DAYS)) {
    await recheckSubscription(services, subscription).catch(({ message }) =>
      services.logger.warn({ ownerId: subscription.ownerId, message }, 'subscription recheck failed'),
    );
  }
}
