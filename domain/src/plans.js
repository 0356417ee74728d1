// In this file `now` is epoch milliseconds.

import { compareStrings } from './compareStrings.js';
import { DAY_MS } from './dates.js';

export const GRACE_PERIOD_DAYS = 7;

/** How long after its end a store can still charge for a subscription: a pause of 3 months, then 60 days of retries. */
export const MAX_SUSPENSION_DAYS = 92 + 60;

export const PRODUCT_IDS = { basic: 'hoistbook_basic', pro: 'hoistbook_pro' };

export const PAID_PLANS = Object.keys(PRODUCT_IDS);

export const PLAN_LIMITS = {
  none: { companies: 1, members: 1, mediaPerOrder: 0, video: false },
  basic: { companies: 1, members: 2, mediaPerOrder: 5, video: false },
  pro: { companies: 3, members: 15, mediaPerOrder: 30, video: true },
};

export function findProductPlan(productId) {
  return PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Returns the epoch milliseconds at which a company with a plan becomes read-only. */
export function getGraceEndTime({ planExpiresAt }) {
  return Date.parse(planExpiresAt) + GRACE_PERIOD_DAYS * DAY_MS;
}

/** Returns "none", "active" (the paid period), "grace" or "expired". */
export function getPlanState({ plan, planExpiresAt }, now) {
  if (plan === 'none') {
    return 'none';
  }
  if (now < Date.parse(planExpiresAt)) {
    return 'active';
  }
  return now < getGraceEndTime({ planExpiresAt }) ? 'grace' : 'expired';
}

/** Returns the plan whose limits apply at `now`: "none" once the grace period has ended. */
export function getEffectivePlan(company, now) {
  return getPlanState(company, now) === 'expired' ? 'none' : company.plan;
}

export function isCompanyReadOnly(company, now) {
  return getEffectivePlan(company, now) === 'none';
}

/**
 * Returns the one of `subscriptions`, each `{ plan, planExpiresAt }`, that applies at `now`: a Pro subscription in its
 * paid period, and otherwise the one that ends last. Returns undefined for an empty list.
 */
export function findBestSubscription(subscriptions, now) {
  const latestFirst = [...subscriptions].sort((left, right) => compareStrings(right.planExpiresAt, left.planExpiresAt));
  const isActivePro = (subscription) => subscription.plan === 'pro' && getPlanState(subscription, now) === 'active';
  return latestFirst.find(isActivePro) ?? latestFirst[0];
}

/** Whether a new purchase must replace `subscription`: it is a store's, and is paid, on hold or paused at `now`. */
export function isOpenStoreSubscription({ source, planExpiresAt, renewalPlan }, now) {
  const suspensionMs = renewalPlan ? MAX_SUSPENSION_DAYS * DAY_MS : 0;
  return source !== 'grant' && now < Date.parse(planExpiresAt) + suspensionMs;
}

/**
 * Returns the `{ plan, planExpiresAt }` that its owner's `subscriptions` give a company. Basic covers one company.
 * The others have only the Pro periods, each of which ends at a subscription's `proExpiresAt`.
 */
export function getCompanyCoverage({ subscriptions, isBasicCompany }, now) {
  const proPeriods = subscriptions
    .filter(({ proExpiresAt }) => proExpiresAt)
    .map(({ proExpiresAt }) => ({ plan: 'pro', planExpiresAt: proExpiresAt }));
  const best = findBestSubscription(isBasicCompany ? subscriptions : proPeriods, now);
  return { plan: best?.plan ?? 'none', planExpiresAt: best?.planExpiresAt ?? null };
}
