// A prompt is `{ title, message, plans }`, where `plans` are those without the limit. It is empty at a limit of Pro.

import { getEffectivePlan, PAID_PLANS, PLAN_LIMITS } from '@hoistbook/domain';

import { PLAN_LABELS } from '../../constants/labels';
import { formatDate } from '../../utils/dateFormat';

const { basic, pro } = PLAN_LIMITS;

const BASIC_LIMIT_PROMPTS = {
  companies: {
    title: 'Add companies with Pro',
    message: `Basic covers one company. Pro covers up to ${pro.companies}.`,
  },
  members: {
    title: 'Your team is full',
    message: `Basic has room for ${basic.members} team members, including the owner.`,
  },
  media_per_order: { title: 'Photo limit reached', message: `Basic holds ${basic.mediaPerOrder} photos per order.` },
  video: { title: 'Videos are part of Pro', message: 'Basic takes photos only. With Pro you can add videos too.' },
};

const PRO_LIMIT_PROMPTS = {
  companies: { title: 'Company limit reached', message: `Pro, our largest plan, covers ${pro.companies} companies.` },
  members: {
    title: 'Your team is full',
    message: `Pro, our largest plan, has room for ${pro.members} team members. Remove someone to make room.`,
  },
  media_per_order: {
    title: 'This order is full',
    message: `Pro, our largest plan, holds ${pro.mediaPerOrder} photos or videos per order. Delete one to make room.`,
  },
};

function getReadOnlyPrompt({ company, otherBasicCompany }) {
  if (company.plan === 'none') {
    const message = 'A plan lets you add customers, vehicles and orders.';
    return { title: 'Choose a plan to start', message, plans: PAID_PLANS };
  }
  const title = 'This shop is read-only';
  if (otherBasicCompany) {
    const message = `Your Basic plan covers ${otherBasicCompany.name}. Get Pro for all your companies, or move Basic here on the Plan screen.`;
    return { title, message, plans: ['pro'] };
  }
  const message = `${PLAN_LABELS[company.plan]} ended on ${formatDate(company.planExpiresAt)}. Everything is still here, but adding or changing anything needs a plan.`;
  return { title, message, plans: PAID_PLANS };
}

/** Returns the prompt for `limit`, a limit code of the API, or undefined when the company's plan no longer has it. */
export function getUpgradePrompt({ limit, company, ownedCompanyCount, otherBasicCompany }, now) {
  const plan = getEffectivePlan(company, now);
  if (limit === 'read_only') {
    return plan === 'none' ? getReadOnlyPrompt({ company, otherBasicCompany }) : undefined;
  }
  const isProLimit = limit === 'companies' ? ownedCompanyCount >= pro.companies : plan === 'pro';
  if (isProLimit) {
    return PRO_LIMIT_PROMPTS[limit] && { ...PRO_LIMIT_PROMPTS[limit], plans: [] };
  }
  return { ...BASIC_LIMIT_PROMPTS[limit], plans: ['pro'] };
}
