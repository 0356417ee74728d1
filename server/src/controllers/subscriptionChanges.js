import * as subscriptionModel from '../models/subscriptionModel.js';
import * as userModel from '../models/userModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError } from '../utils/errors.js';
import { updateCoverage } from './planCoverage.js';

/** The owner is checked after the upsert, which waits for a concurrent insert of the same subscription. */
async function saveStoreSubscription(db, subscription) {
  const { source, sourceId, replacedSourceId, ownerId, checkedAt } = subscription;
  await subscriptionModel.upsertSubscription(db, subscription);
  if (await subscriptionModel.hasOtherOwner(db, { source, sourceIds: [sourceId, replacedSourceId], ownerId })) {
    throw new ConflictError('purchase_in_use', 'the subscription of purchaseToken belongs to another owner');
  }
  if (replacedSourceId) {
    await subscriptionModel.endReplacedSubscription(db, { source, sourceId: replacedSourceId, replacedAt: checkedAt });
  }
}

/** Stores what the store says about a purchase. The store is called outside the transaction, so no lock waits for it. */
export async function applyPurchase({ database, logger, purchaseVerifier }, { ownerId, platform, purchaseToken }) {
  const checkedAt = new Date().toISOString();
  const { acknowledgePurchase, ...storeFields } = await purchaseVerifier.verifyPurchase({ platform, purchaseToken });
  const subscription = { ...storeFields, source: platform, ownerId, purchaseToken, checkedAt };
  await updateCoverage(database, ownerId, (db) => saveStoreSubscription(db, subscription));
  // The plan is already granted, and the next recheck repeats a failed acknowledgement.
  await acknowledgePurchase?.().catch(({ message }) => logger.warn({ ownerId, message }, 'acknowledgement failed'));
}

/**
 * Gives the user with `email` a plan through `lastDate`, in the time zone of their oldest company, or UTC without one.
 * It replaces that user's earlier grant. Resolves to the instant at which the grant ends.
 */
export async function grantPlan(database, { email, plan, lastDate }) {
  const { id: ownerId } = requireRecord(await userModel.findUserByEmail(database, email), 'user', email);
  const [oldestCompany] = await subscriptionModel.listOwnedCompanies(database, ownerId);
  const timeZone = oldestCompany?.timeZone ?? 'UTC';
  const planExpiresAt = await subscriptionModel.getEndOfDay(database, { localDate: lastDate, timeZone });
  const grant = { source: 'grant', sourceId: ownerId, ownerId, plan, planExpiresAt, checkedAt: new Date() };
  await updateCoverage(database, ownerId, (db) => subscriptionModel.upsertSubscription(db, grant));
  return planExpiresAt;
}
