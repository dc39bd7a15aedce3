import { selectPhase } from '../store/selectors';
import { refreshAccountData, refreshProfile } from './accountData';
import { reconcileAlerts } from './alertSchedule';
import { logFailure, type ServiceContext } from './context';
import { notifyNewEvents } from './eventAlerts';
import { publishStatus } from './ownPresence';
import { refreshSessions, syncTimetableIfDue } from './timetable';
import { publishWidgets } from './widgetFeed';
import type { WriteQueue } from './writeQueue';

async function refreshTimetable(context: ServiceContext): Promise<void> {
  const hasSynced = await syncTimetableIfDue(context).catch(logFailure);
  if (hasSynced) await refreshProfile(context);
  await refreshSessions(context);
}

/** Does once what the running app does continuously. A failed step does not stop the next. */
export async function runBackgroundRefresh(
  context: ServiceContext,
  queue: WriteQueue,
): Promise<void> {
  const { store, persistence, clock } = context;
  await persistence.hydrate();
  store.setState({ now: clock.now() });

  const serverSteps = [queue.flush, refreshAccountData, refreshTimetable, publishStatus];
  const deviceSteps = [notifyNewEvents, reconcileAlerts, publishWidgets];
  const isReady = selectPhase(store.getState()) === 'ready';
  for (const runStep of isReady ? [...serverSteps, ...deviceSteps] : deviceSteps) {
    await runStep(context).catch(logFailure);
  }
  await persistence.flush();
}
