import { compareStrings } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { formatOrderTitle, joinDetails } from '../utils/textFormat';
import { selectCustomer, selectOrder, selectTables } from './recordSelectors';
import { listRecords } from './recordTable';

export function compareByDueTime(left, right) {
  return compareStrings(left.dueAt, right.dueAt) || compareStrings(left.id, right.id);
}

const selectReminders = createSelector([(state) => selectTables(state).reminders], listRecords);

/** Earliest first. */
export const selectPendingReminders = createSelector([selectReminders], (reminders) =>
  reminders.filter((reminder) => !reminder.done).sort(compareByDueTime),
);

/** Most recently changed first. */
export const selectDoneReminders = createSelector([selectReminders], (reminders) =>
  reminders.filter((reminder) => reminder.done).sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
);

/** Returns "Order #1042 · Elena Ruiz", "Elena Ruiz", or an empty string for a reminder without a link. */
export function selectLinkLabel(state, { orderId, orderNumber, customerId, customerName }) {
  return joinDetails(
    orderId && formatOrderTitle(selectOrder(state, orderId) ?? { number: orderNumber }),
    customerId && (selectCustomer(state, customerId)?.name ?? customerName),
  );
}
