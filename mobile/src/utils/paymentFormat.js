import { isRefund } from '@hoistbook/domain';

import { formatOrderTitle } from './textFormat';

/** Describes a payment that has a `counterpart`, as in "moved from order #12". */
export function formatPaymentMove({ amount, counterpart }) {
  const orderName = formatOrderTitle({ number: counterpart.orderNumber }).toLowerCase();
  return `moved ${isRefund({ amount }) ? 'to' : 'from'} ${orderName}`;
}
