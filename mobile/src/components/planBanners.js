import { DAY_MS, getGraceEndTime, getPlanState } from '@hoistbook/domain';

import { PLAN_LABELS } from '../constants/labels';
import { formatCount } from '../utils/numberFormat';

/** The server learns of a renewal at its next hourly check. Until then, a plan that renewed looks as if it had ended. */
const RENEWAL_CHECK_DELAY_MS = 2 * 60 * 60 * 1000;

/** Returns `{ tone, icon, message, actionLabel }` for a company without a paid plan, and otherwise undefined. */
export function getPlanBanner({ company, isOwner }, now) {
  const state = getPlanState(company, now);
  if (state === 'none') {
    const message = 'Welcome! Look around, and choose a plan when your first car comes in.';
    return { tone: 'info', icon: 'hand-wave-outline', message, actionLabel: 'See plans' };
  }
  const advice = isOwner ? '' : ' Ask the owner to renew.';
  if (state === 'expired') {
    const message = `Read-only: this shop’s plan has ended. You can still view everything.${advice}`;
    return { tone: 'danger', icon: 'lock-outline', message, actionLabel: 'Renew' };
  }
  if (state === 'grace' && now >= Date.parse(company.planExpiresAt) + RENEWAL_CHECK_DELAY_MS) {
    const remainingDays = formatCount(Math.ceil((getGraceEndTime(company) - now) / DAY_MS), 'day');
    const message = `${PLAN_LABELS[company.plan]} has ended. ${remainingDays} left before this shop is read-only.${advice}`;
    return { tone: 'warning', icon: 'clock-alert-outline', message, actionLabel: 'Renew' };
  }
  return undefined;
}
