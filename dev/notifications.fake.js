/**
 * An in-memory `notifications` service with the permission granted. `deliverDueAlerts` and `pressAlert` do what the
 * operating system and the user do on a phone.
 */
export function createFakeNotifications() {
  const alertsById = new Map();
  const pressListeners = new Set();
  let pressedAlert = null;

  return {
    getPermission: async () => ({ granted: true, canAskAgain: true }),
    requestPermission: async () => {},
    hasExactAlarmSetting: false,
    listScheduledAlerts: async () => [...alertsById.values()],
    scheduleAlerts: async (alerts) => alerts.forEach((alert) => alertsById.set(alert.id, alert)),
    cancelAlert: async (id) => alertsById.delete(id),
    clearAlerts: async () => alertsById.clear(),
    getPressedAlert: () => pressedAlert,
    clearPressedAlert() {
      pressedAlert = null;
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },

    /** Unschedules and returns the alerts that are due at `now` (epoch milliseconds). */
    deliverDueAlerts(now) {
      const dueAlerts = [...alertsById.values()].filter((alert) => Date.parse(alert.dueAt) <= now);
      dueAlerts.forEach((alert) => alertsById.delete(alert.id));
      return dueAlerts;
    },
    pressAlert(alert) {
      pressedAlert = alert;
      pressListeners.forEach((listener) => listener());
    },
  };
}
