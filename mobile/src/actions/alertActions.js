// Keeps the phone's scheduled alerts equal to the pending reminders that the user created. Those of the open company
// come from the store. Those of other companies come from the server, and stay scheduled as they are in between.

import { selectUnsyncedEntries } from '../store/outboxSelectors';
import { compareByDueTime, selectLinkLabel, selectPendingReminders } from '../store/reminderSelectors';
import { selectCompanyId, selectUserId } from '../store/sessionSelectors';
import { createSerialQueue } from '../utils/createSerialQueue';
import { joinDetails } from '../utils/textFormat';
import { showWarningToast } from '../utils/toast';

// iOS keeps at most 64 pending notifications.
const MAX_ALERT_COUNT = 60;
// iOS truncates a trigger to whole seconds, and rejects one that is then in the past.
const MIN_LEAD_TIME_MS = 2000;

const enqueueTask = createSerialQueue();

/** Returns the open company's id once the store has all of its reminders, and null before. */
export const selectLoadedCompanyId = (state) => (state.cache.firstSyncProgress < 1 ? null : selectCompanyId(state));

function findMembership(state, companyId) {
  return state.session.memberships.find((membership) => membership.companyId === companyId);
}

function buildAlert(state, reminder, companyId) {
  const { id, title, dueAt, orderId, customerId } = reminder;
  const companyName = state.session.memberships.length > 1 && findMembership(state, companyId)?.companyName;
  const body = joinDetails(selectLinkLabel(state, reminder), companyName) || 'Reminder';
  return { id, title, body, dueAt, companyId, orderId, customerId };
}

/** Returns the alerts of the open company, with those of `knownAlerts` that belong to the user's other companies. */
function listExpectedAlerts(state, knownAlerts) {
  const loadedCompanyId = selectLoadedCompanyId(state);
  const openCompanyAlerts = (loadedCompanyId ? selectPendingReminders(state) : [])
    .filter((reminder) => reminder.createdBy === selectUserId(state))
    .map((reminder) => buildAlert(state, reminder, loadedCompanyId));
  const otherCompanyAlerts = knownAlerts.filter(
    ({ companyId }) => companyId !== loadedCompanyId && findMembership(state, companyId),
  );
  return [...openCompanyAlerts, ...otherCompanyAlerts].sort(compareByDueTime);
}

async function updateSchedule(state, { notifications, clock }, fetchedAlerts) {
  if (!selectUserId(state)) {
    await notifications.clearAlerts();
    return;
  }
  const scheduledAlerts = await notifications.listScheduledAlerts();
  const expectedAlerts = listExpectedAlerts(state, fetchedAlerts ?? scheduledAlerts);
  const earliestDueAt = new Date(clock.now() + MIN_LEAD_TIME_MS).toISOString();
  const upcomingAlerts = expectedAlerts.filter((alert) => alert.dueAt >= earliestDueAt).slice(0, MAX_ALERT_COUNT);
  // Android can deliver late, so a due alert that is still scheduled is not cancelled.
  const retainedAlerts = [...upcomingAlerts, ...expectedAlerts.filter((alert) => alert.dueAt < earliestDueAt)];

  for (const { id, dueAt } of scheduledAlerts) {
    if (!retainedAlerts.some((alert) => alert.id === id && alert.dueAt === dueAt)) {
      await notifications.cancelAlert(id);
    }
  }
  // Unchanged alerts are scheduled again, because Android drops its alarms on a force stop while Expo still lists them.
  if ((await notifications.getPermission()).granted) {
    await notifications.scheduleAlerts(upcomingAlerts);
  }
}

/** Updates the schedule without the network. `fetchedAlerts` replace the alerts of other companies. Never rejects. */
export function reconcileAlerts(fetchedAlerts) {
  return (dispatch, getState, { services }) =>
    enqueueTask(() => updateSchedule(getState(), services, fetchedAlerts)).catch(() =>
      showWarningToast('Couldn’t update the reminder alerts on this phone.'),
    );
}

/** Fetches the alerts of the companies that are not open, which do not sync. Never rejects. */
export function refreshOtherCompanyAlerts() {
  return async (dispatch, getState, { api }) => {
    const { session } = getState();
    const hasUnsentWrites = selectUnsyncedEntries(getState()).some(
      (entry) => entry.companyId !== session.companyId && !entry.rejection,
    );
    if (session.memberships.length < 2 || hasUnsentWrites) {
      return;
    }
    // After a failed request, the alerts stay as they are until the next refresh.
    const page = await api.sendRequest({ url: '/account/reminders', retryCount: 0 }).catch(() => null);
    if (page) {
      const alerts = page.items.map((reminder) => buildAlert(getState(), reminder, reminder.companyId));
      await dispatch(reconcileAlerts(alerts));
    }
  };
}

/** Asks for the notification permission if the system still allows that, and schedules the alerts that it blocked. */
export function enableAlerts() {
  return async (dispatch, getState, { services }) => {
    await services.notifications.requestPermission();
    await dispatch(reconcileAlerts());
  };
}
