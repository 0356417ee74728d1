import { idSchema } from '@hoistbook/domain';

import * as pendingPurchaseModel from '../models/pendingPurchaseModel.js';
import * as subscriptionModel from '../models/subscriptionModel.js';
import * as userModel from '../models/userModel.js';
import { UnknownPurchaseError } from '../services/stores/storeRequests.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError } from '../utils/errors.js';
import { updateCoverage } from './planCoverage.js';

class PurchaseInUseError extends ConflictError {
  constructor() {
    super('purchase_in_use', 'the subscription of purchaseToken belongs to another owner');
  }
}

/** The app gives the store the user's id as `accountToken`. Resolves to undefined without one, or for a deleted user. */
async function findBuyer(db, accountToken) {
  const { data: userId } = idSchema.safeParse(accountToken);
  return userId && userModel.findUser(db, userId);
}

/** After its own grace period a store reports the earlier end again, which must not shorten our grace period. */
async function getPaidPeriodEnd(db, subscription) {
  const { hasLapsed, planExpiresAt, checkedAt } = subscription;
  const storedSubscription = hasLapsed && (await subscriptionModel.findSubscription(db, subscription));
  if (!storedSubscription) {
    return planExpiresAt;
  }
  const elapsedEndTime = Math.min(Date.parse(storedSubscription.planExpiresAt), Date.parse(checkedAt));
  return new Date(Math.max(elapsedEndTime, Date.parse(planExpiresAt))).toISOString();
}

/** The owner is checked after the upsert, which waits for a concurrent insert of the same subscription. */
async function saveStoreSubscription(db, subscription) {
  const { source, replacedSourceId, ownerId, checkedAt: replacedAt } = subscription;
  const planExpiresAt = await getPaidPeriodEnd(db, subscription);
  await subscriptionModel.upsertSubscription(db, { ...subscription, planExpiresAt });
  const otherOwnerIds = await subscriptionModel.listOtherOwnerIds(db, subscription);
  if (otherOwnerIds.length > 0) {
    throw new PurchaseInUseError();
  }
  if (replacedSourceId) {
    await subscriptionModel.endReplacedSubscription(db, { source, sourceId: replacedSourceId, ownerId, replacedAt });
  }
}

/** A store account has one subscription. When another user buys with that account, the earlier user's plan ends. */
async function endForOtherOwners(database, subscription) {
  const { source, checkedAt: replacedAt } = subscription;
  const sourceIds = [subscription.sourceId, subscription.replacedSourceId].filter(Boolean);
  for (const ownerId of await subscriptionModel.listOtherOwnerIds(database, subscription)) {
    await updateCoverage(database, ownerId, async (db) => {
      for (const sourceId of sourceIds) {
        await subscriptionModel.endReplacedSubscription(db, { source, sourceId, ownerId, replacedAt });
        await subscriptionModel.releaseSourceId(db, { source, sourceId, ownerId });
      }
    });
  }
}

/** The store is called outside the transaction, so no lock waits for it. */
async function verifyAndSavePurchase({ database, logger, purchaseVerifier }, purchase) {
  const { ownerId, platform, purchaseToken } = purchase;
  const checkedAt = new Date().toISOString();
  const { accountToken, pendingProductId, acknowledgePurchase, ...storeFields } =
    await purchaseVerifier.verifyPurchase(purchase);
  const buyer = await findBuyer(database, accountToken);
  if (buyer && buyer.id !== ownerId) {
    throw new PurchaseInUseError();
  }
  if (pendingProductId) {
    await pendingPurchaseModel.insertPendingPurchase(database, { ...purchase, productId: pendingProductId });
    throw new ConflictError('purchase_pending', 'the payment of purchaseToken is pending');
  }
  const subscription = { ...storeFields, source: platform, ownerId, purchaseToken, checkedAt };
  if (buyer) {
    await endForOtherOwners(database, subscription);
  }
  await updateCoverage(database, ownerId, (db) => saveStoreSubscription(db, subscription));
  // The plan is already granted, and the next recheck repeats a failed acknowledgement.
  await acknowledgePurchase?.().catch(({ message }) => logger.warn({ ownerId, message }, 'acknowledgement failed'));
}

/**
 * Stores the store's state of `purchase`, which is `{ ownerId, platform, purchaseToken }`. A purchase whose payment
 * is pending is kept for the recheck, until it is paid or rejected.
 */
export async function applyPurchase(services, purchase) {
  try {
    await verifyAndSavePurchase(services, purchase);
    await pendingPurchaseModel.deletePendingPurchase(services.database, purchase);
  } catch (error) {
    if (error instanceof UnknownPurchaseError || error instanceof PurchaseInUseError) {
      await pendingPurchaseModel.deletePendingPurchase(services.database, purchase);
    }
    throw error;
  }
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
