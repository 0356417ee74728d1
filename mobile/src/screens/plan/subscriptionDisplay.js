import { PLAN_LABELS } from '../../constants/labels';
import { formatDate } from '../../utils/dateFormat';
import { showToast, showWarningToast } from '../../utils/toast';

export const SUBSCRIPTION_STATE_DISPLAY = {
  active: { label: 'Active', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  grace: { label: 'Grace period', tone: 'warning' },
  expired: { label: 'Expired', tone: 'neutral' },
};

function isSubscriptionPaid({ state }) {
  return state === 'active' || state === 'cancelled';
}

/** Returns the company that has the owner's paid Basic, when that is not the open company. */
export function findOtherBasicCompany(subscription) {
  if (subscription?.plan !== 'basic' || !isSubscriptionPaid(subscription)) {
    return undefined;
  }
  return subscription.companies.find(({ id, isBasicCompany }) => isBasicCompany && id !== subscription.company.id);
}

/** "Renews Feb 3, 2027". A grant and the cached company have no `renewalPlan`. */
export function describePeriodEnd({ plan, state, renewsAt, renewalPlan }) {
  if (state === 'none') {
    return 'Choose one below to start taking orders.';
  }
  const date = formatDate(renewsAt);
  if (!isSubscriptionPaid({ state })) {
    return `Ended ${date}`;
  }
  if (!renewalPlan) {
    return `Runs through ${date}`;
  }
  return renewalPlan === plan ? `Renews ${date}` : `Changes to ${PLAN_LABELS[renewalPlan]} on ${date}`;
}

/** Returns the label of the button that buys `offeredPlan`, or undefined when the subscription already renews as it. */
export function getOfferLabel(offeredPlan, { plan, state, source, renewalPlan = plan }) {
  const planLabel = PLAN_LABELS[offeredPlan];
  if (!isSubscriptionPaid({ state }) || source === 'grant') {
    return `Get ${planLabel}`;
  }
  if (offeredPlan === renewalPlan) {
    return undefined;
  }
  if (offeredPlan === plan) {
    return `Keep ${planLabel}`;
  }
  return offeredPlan === 'pro' ? 'Upgrade to Pro' : 'Switch to Basic';
}

/** Reports the result of a purchase or restore. */
export function showSubscriptionToast(subscription) {
  const planLabel = PLAN_LABELS[subscription.plan];
  if (isSubscriptionPaid(subscription)) {
    showToast(`You’re on ${planLabel}. ${describePeriodEnd(subscription)}.`);
  } else {
    showWarningToast(`Your ${planLabel} plan ended on ${formatDate(subscription.renewsAt)}.`);
  }
}
