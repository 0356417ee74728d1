import {
  findBestSubscription,
  getEffectivePlan,
  getPlanState,
  isOpenStoreSubscription,
  PLAN_LIMITS,
  PRODUCT_IDS,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as pendingPurchaseModel from '../models/pendingPurchaseModel.js';
import * as subscriptionModel from '../models/subscriptionModel.js';
import { requireRecord } from '../utils/assertions.js';
import { updateCoverage } from './planCoverage.js';
import { applyPurchase } from './subscriptionChanges.js';

// Each verification uses the stores' request quota, and App Store transaction ids are short enough to guess.
const VERIFICATIONS_PER_USER = { name: 'purchase_verifications', points: 60, durationSeconds: 60 * 60 };

const NO_SUBSCRIPTION = { source: null, purchaseToken: null, plan: 'none', planExpiresAt: null, renewalPlan: null };

/** A store subscription that is paid and does not renew is "cancelled". */
function getSubscriptionState(subscription, now) {
  const state = getPlanState(subscription, now);
  return state === 'active' && subscription.source !== 'grant' && !subscription.renewalPlan ? 'cancelled' : state;
}

/** Lists what a new purchase must replace, also when a grant or another store provides the plan. */
function listStoreSubscriptions(subscriptions, now) {
  return subscriptions
    .filter((subscription) => isOpenStoreSubscription(subscription, now))
    .map(({ source, renewalPlan, purchaseToken }) => ({ platform: source, renewalPlan, purchaseToken }));
}

/** `plan` and `state` are the owner's. `limits` are those of the request's company, which Basic may not cover. */
export async function getSubscription({ db, userId, companyId }) {
  const now = Date.now();
  const subscriptions = await subscriptionModel.listSubscriptions(db, userId);
  const subscription = findBestSubscription(subscriptions, now) ?? NO_SUBSCRIPTION;
  const companies = await subscriptionModel.listOwnedCompanies(db, userId);
  const company = requireRecord(await companyModel.findMemberCompany(db, { companyId, userId }), 'company', companyId);
  return {
    plan: subscription.plan,
    state: getSubscriptionState(subscription, now),
    renewsAt: subscription.planExpiresAt,
    renewalPlan: subscription.renewalPlan,
    source: subscription.source,
    productId: PRODUCT_IDS[subscription.plan] ?? null,
    purchaseToken: subscription.purchaseToken,
    storeSubscriptions: listStoreSubscriptions(subscriptions, now),
    pendingPurchase: (await pendingPurchaseModel.findPendingPurchase(db, userId)) ?? null,
    limits: PLAN_LIMITS[getEffectivePlan(company, now)],
    usage: { companies: companies.length, members: companies.find(({ id }) => id === companyId).memberCount },
    companies,
    company,
  };
}

export async function verifyPurchase(context) {
  const { userId, body, services } = context;
  await services.rateLimiter.consumeAttempt(VERIFICATIONS_PER_USER, userId);
  await applyPurchase(services, { ...body, ownerId: userId });
  return getSubscription(context);
}

export async function chooseBasicCompany(context) {
  const { userId, body, services } = context;
  await updateCoverage(services.database, userId, async (db) => {
    const companyIds = (await subscriptionModel.listOwnedCompanies(db, userId)).map(({ id }) => id);
    requireRecord(companyIds.includes(body.basicCompanyId), 'company', body.basicCompanyId);
    for (const companyId of companyIds) {
      await subscriptionModel.updateBasicChoice(db, { companyId, isBasicChoice: companyId === body.basicCompanyId });
    }
  });
  return getSubscription(context);
}
