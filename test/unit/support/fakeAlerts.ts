export function createFakeAlerts() {
  const alerts = {
    permission: 'granted',
    /** A list, so that scheduling one alert twice would show as a duplicate. */
    scheduled: [],
    presented: [],
    getPermission: async () => alerts.permission,
    requestPermission: async () => (alerts.permission = 'granted'),
    present: async (alert) => void alerts.presented.push(alert),
    schedule: async (alert) => void alerts.scheduled.push(alert),
    listScheduledIds: async () => alerts.scheduled.map(({ id }) => id),
    cancel: async (alertId) =>
      void (alerts.scheduled = alerts.scheduled.filter(({ id }) => id !== alertId)),
    cancelAll: async () => void (alerts.scheduled = []),
    dismissAll: async () => void (alerts.presented = []),
    onOpen: () => () => {},
  };
  return alerts;
}
