import {
  compareAmounts,
  findApprovedQuote,
  getLocalDate,
  getQuoteStatus,
  isOrderBefore,
  isOrderBooked,
} from '@hoistbook/domain';

import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatGreeting } from '../../utils/textFormat';

/** Returns null unless the order waits for the answer to an unexpired quote. */
function describeQuote(order, { vehicleName, currency, today }) {
  const quote = order.quotes.findLast((candidate) => getQuoteStatus(candidate, today) === 'sent');
  if (!quote || !isOrderBefore(order, 'ready')) {
    return null;
  }
  const subject = findApprovedQuote(order) ? 'The revised quote' : 'The quote';
  return `${subject} for your ${vehicleName} comes to ${formatMoney(quote.total, currency)}. May we go ahead?`;
}

function describeBooking({ bookedFor }, { vehicleName }) {
  return bookedFor
    ? `We have your ${vehicleName} booked for ${formatDayAndTime(bookedFor)}. Let us know if you need another time.`
    : `When would you like to bring in your ${vehicleName}?`;
}

function describeStatus(order, { vehicleName, currency }) {
  const balance =
    compareAmounts(order.balanceDue ?? 0, 0) > 0 ? ` The balance is ${formatMoney(order.balanceDue, currency)}.` : '';
  return {
    received: `We have your ${vehicleName} and will be in touch once we’ve looked at it.`,
    diagnosing: `We’re looking at your ${vehicleName} now and will let you know what we find.`,
    awaiting_approval: findApprovedQuote(order)
      ? `Thank you for your approval. We’ll start on your ${vehicleName} soon.`
      : `How would you like us to go on with your ${vehicleName}?`,
    in_progress: `We’re working on your ${vehicleName} and will tell you when it’s ready.`,
    ready: `Your ${vehicleName} is ready for pickup.${balance}`,
    delivered: `Thank you for bringing in your ${vehicleName}.${balance}`,
    cancelled: `The work on your ${vehicleName} has been cancelled.`,
  }[order.status];
}

/** Returns the prefilled text message to the customer about `order`. */
export function buildCustomerMessage({ order, vehicle, company }) {
  const terms = {
    vehicleName: `${vehicle.make} ${vehicle.model}`,
    currency: company.currency,
    today: getLocalDate(Date.now(), company.timeZone),
  };
  const describeOrder = isOrderBooked(order) ? describeBooking : describeStatus;
  return `${formatGreeting(company)} ${describeQuote(order, terms) ?? describeOrder(order, terms)}`;
}
