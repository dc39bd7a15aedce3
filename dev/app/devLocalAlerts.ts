import { millisecondsInDay } from 'date-fns/constants';
import { EventEmitter } from 'eventemitter3';
import { create } from 'zustand';
import type { LocalAlerts } from '../../src/platform/localAlerts';
import type { LocalAlert, ScheduledAlert } from '../../src/types/alerts';
import { devClock } from './devClock';
import { readDevState, writeDevState } from './devStorage';

export const useBannerAlert = create<{ alert: LocalAlert | null }>(() => ({ alert: null }));

const events = new EventEmitter<{ open: [link: string] }>();
let deliveryTimer: ReturnType<typeof setTimeout> | undefined;

function omitAlert<Alert extends LocalAlert>(alerts: Alert[], alertId: string): Alert[] {
  return alerts.filter(({ id }) => id !== alertId);
}

/** A repeated id is recorded again, so that a test can detect a duplicate notification. */
function deliverAlert({ id, title, body, link }: LocalAlert): void {
  if (readDevState('alertPermission') !== 'granted') return;
  const alert = { id, title, body, link };
  console.info(`[alert] ${title}: ${body}`);
  writeDevState('deliveredAlerts', [...readDevState('deliveredAlerts'), alert]);
  useBannerAlert.setState({ alert });
}

/** Delivers the alerts that are due, saves the others, and sets a timer for the earliest. */
function updateSchedule(alerts: ScheduledAlert[] = readDevState('scheduledAlerts')): void {
  const now = devClock.now();
  const sortedAlerts = alerts.toSorted((left, right) => left.fireAt - right.fireAt);
  const futureAlerts = sortedAlerts.filter(({ fireAt }) => fireAt > now);
  writeDevState('scheduledAlerts', futureAlerts);
  sortedAlerts.filter(({ fireAt }) => fireAt <= now).forEach(deliverAlert);

  clearTimeout(deliveryTimer);
  const [nextAlert] = futureAlerts;
  if (!nextAlert) return;
  // Capped, because a delay of more than 24 days overflows and fires immediately.
  const delay = Math.min(nextAlert.fireAt - now, millisecondsInDay);
  deliveryTimer = setTimeout(() => updateSchedule(), delay);
}

export function startAlertDelivery(): void {
  devClock.onAdjust(() => updateSchedule());
  updateSchedule();
}

export function dismissBanner(): void {
  useBannerAlert.setState({ alert: null });
}

export function openAlert({ link }: LocalAlert): void {
  dismissBanner();
  const hasHandler = events.emit('open', link);
  if (!hasHandler) writeDevState('launchAlertLink', link);
}

/** Stands in for expo-notifications, which cannot schedule in a browser. */
export const devLocalAlerts: LocalAlerts = {
  getPermission: () => Promise.resolve(readDevState('alertPermission')),
  requestPermission() {
    if (readDevState('alertPermission') === 'undetermined') {
      writeDevState('alertPermission', readDevState('alertPromptResult'));
    }
    return devLocalAlerts.getPermission();
  },
  present: (alert) => Promise.resolve(deliverAlert(alert)),
  schedule(alert) {
    updateSchedule([...omitAlert(readDevState('scheduledAlerts'), alert.id), alert]);
    return Promise.resolve();
  },
  listScheduledIds: () => Promise.resolve(readDevState('scheduledAlerts').map(({ id }) => id)),
  cancel(alertId) {
    updateSchedule(omitAlert(readDevState('scheduledAlerts'), alertId));
    return Promise.resolve();
  },
  cancelAll: () => Promise.resolve(updateSchedule([])),
  dismissAll() {
    writeDevState('deliveredAlerts', []);
    dismissBanner();
    return Promise.resolve();
  },
  onOpen(handler) {
    events.on('open', handler);
    const launchLink = readDevState('launchAlertLink');
    if (launchLink !== null) {
      writeDevState('launchAlertLink', null);
      handler(launchLink);
    }
    return () => events.off('open', handler);
  },
};
