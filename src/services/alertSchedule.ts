import pLimit from 'p-limit';
import { planAlerts } from '../domain/alertPlan';
import { watchForeground } from '../platform/deviceEvents';
import type { AppState } from '../store/appStore';
import { selectProfile, selectSessions, selectToday, selectUid } from '../store/selectors';
import type { ScheduledAlert } from '../types/alerts';
import type { Unsubscribe } from '../types/subscriptions';
import { logFailure, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

// The system has one list of scheduled alerts, so concurrent reconciliations would conflict.
const runExclusive = pLimit(1);

export async function requestAlertPermission(context: ServiceContext): Promise<void> {
  await context.localAlerts.requestPermission();
  await reconcileAlerts(context);
}

function listExpectedAlerts({ store, clock, campus }: ServiceContext): ScheduledAlert[] {
  const state = store.getState();
  const profile = selectProfile(state);
  const sessions = selectSessions(state);
  if (!profile || !sessions || state.alertPermission !== 'granted') return [];
  return planAlerts(sessions, profile, clock.now(), campus.timezone);
}

/** Makes the system's scheduled alerts match the timetable, the toggles and the permission. */
export function reconcileAlerts(context: ServiceContext): Promise<void> {
  const { store, localAlerts } = context;
  return runExclusive(async () => {
    store.setState({ alertPermission: await localAlerts.getPermission() });
    const scheduledIds = await localAlerts.listScheduledIds();
    const expected = listExpectedAlerts(context);
    const obsoleteIds = scheduledIds.filter((id) => !expected.some((alert) => alert.id === id));
    const missing = expected.filter(({ id }) => !scheduledIds.includes(id));

    await Promise.all(obsoleteIds.map((id) => localAlerts.cancel(id)));
    await Promise.all(missing.map((alert) => localAlerts.schedule(alert)));
    if (selectUid(store.getState()) === null) await localAlerts.dismissAll();
  });
}

function selectAlertInputs(state: AppState): unknown[] {
  const { notifyBeforeClass, notifyEveningSummary } = selectProfile(state) ?? {};
  return [notifyBeforeClass, notifyEveningSummary, selectSessions(state), selectToday(state)];
}

export function startAlertScheduling(context: ServiceContext): Unsubscribe {
  // A force stop on Android clears the alarms but leaves them listed, so a launch sets them again.
  runExclusive(context.localAlerts.cancelAll).catch(logFailure);
  const updateAlerts = (): void => void reconcileAlerts(context).catch(logFailure);
  return combineSubscriptions([
    observeState(context.store, selectAlertInputs, updateAlerts),
    watchForeground(updateAlerts),
  ]);
}
