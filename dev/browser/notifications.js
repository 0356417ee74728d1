import { showToast } from '@hoistbook/mobile/src/utils/toast';

import { createFakeNotifications } from '../notifications.fake.js';

const POLL_INTERVAL_MS = 1000;

/** Shows a due alert as a toast, while the page is open. */
export function createBrowserNotifications() {
  const notifications = createFakeNotifications();

  function showDueAlerts() {
    for (const alert of notifications.deliverDueAlerts(Date.now())) {
      showToast(`Reminder: ${alert.title}`, { label: 'Open', onPress: () => notifications.pressAlert(alert) });
    }
  }

  setInterval(showDueAlerts, POLL_INTERVAL_MS);
  return notifications;
}
