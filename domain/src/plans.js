import { DAY_MS } from './dates.js';

export const GRACE_PERIOD_DAYS = 7;

export const PRODUCT_IDS = { basic: 'hoistbook_basic', pro: 'hoistbook_pro' };

export const PLAN_LIMITS = {
  none: { companies: 1, members: 1, mediaPerOrder: 0, video: false },
  basic: { companies: 1, members: 2, mediaPerOrder: 5, video: false },
  pro: { companies: 3, members: 15, mediaPerOrder: 30, video: true },
};

/** Returns the plan whose limits apply at `now` (epoch milliseconds): "none" once the grace period has ended. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  const isCovered = plan !== 'none' && now < Date.parse(planExpiresAt) + GRACE_PERIOD_DAYS * DAY_MS;
  return isCovered ? plan : 'none';
}

export function isCompanyReadOnly(company, now) {
  return getEffectivePlan(company, now) === 'none';
}
