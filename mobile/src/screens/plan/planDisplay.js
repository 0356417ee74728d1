import { MEDIA_LIMITS, PLAN_LIMITS } from '@hoistbook/domain';

const { basic, pro } = PLAN_LIMITS;

export const PLAN_FEATURES = {
  basic: [
    'Orders, quotes, receipts and reminders',
    `Up to ${basic.members} team members`,
    `${basic.mediaPerOrder} photos per order`,
  ],
  pro: [
    `Up to ${pro.members} team members`,
    `${pro.mediaPerOrder} photos or videos per order`,
    `Videos up to ${MEDIA_LIMITS.videoSeconds} seconds`,
    `Up to ${pro.companies} companies`,
  ],
};

const PERIOD_ADVERBS = { month: 'monthly', year: 'yearly' };

export function describeRenewalTerms({ period }) {
  return `Renews ${PERIOD_ADVERBS[period]} until you cancel in your store account.`;
}
