import { compareAmounts } from '@hoistbook/domain';

import { formatMoney } from '../../utils/numberFormat';

/** Returns the prefilled text message to the customer for the order's status. */
export function buildCustomerMessage({ order, vehicle, company }) {
  const car = `${vehicle.make} ${vehicle.model}`;
  const quote = order.quotes.findLast(({ status }) => status === 'sent');
  const quoteAmount = quote?.total ? ` comes to ${formatMoney(quote.total, company.currency)}` : ' is ready';
  const balance =
    compareAmounts(order.balanceDue ?? 0, 0) > 0
      ? ` The balance is ${formatMoney(order.balanceDue, company.currency)}.`
      : '';
  const updatesByStatus = {
    received: `We have your ${car} and will be in touch once we’ve looked at it.`,
    diagnosing: `We’re looking at your ${car} now and will let you know what we find.`,
    awaiting_approval: `The quote for your ${car}${quoteAmount}. May we go ahead?`,
    in_progress: `We’re working on your ${car} and will tell you when it’s ready.`,
    ready: `Your ${car} is ready for pickup.${balance}`,
    delivered: `Thank you for bringing in your ${car}.${balance}`,
    cancelled: `The work on your ${car} has been cancelled.`,
  };
  return `Hi, this is ${company.name.replace(/\.$/, '')}. ${updatesByStatus[order.status]}`;
}
