/** A reminder that links to `order` also links to that order's customer. `order` is undefined for any other. */
export function linkReminder(reminder, order) {
  return order ? { ...reminder, customerId: order.customerId } : reminder;
}

/** Returns those of an order's `reminders` that the answer to its quote completes. */
export function listQuoteFollowUps(reminders) {
  return reminders.filter((reminder) => reminder.kind === 'quoteFollowUp' && !reminder.done);
}

/** Returns `reminder` with `changes`. A new future time reopens it, unless it was completed after `writtenAt`. */
export function applyReminderChanges(reminder, changes, writtenAt) {
  const isRescheduled = changes.dueAt !== reminder.dueAt && changes.dueAt > writtenAt;
  const isReopened = isRescheduled && writtenAt >= reminder.updatedAt;
  return { ...reminder, ...(isReopened && { done: false }), ...changes };
}
