import { selectPhase } from '../store/selectors';
import { refreshAccountData } from './accountData';
import { reconcileAlerts } from './alertSchedule';
import { expireOfflineState } from './connection';
import { logFailure, type ServiceContext } from './context';
import { notifyNewEvents } from './eventAlerts';
import { publishStatus } from './ownPresence';
import { refreshStaleTime } from './ticker';
import { refreshSessions, syncTimetableIfDue } from './timetable';
import { publishWidgets } from './widgetFeed';
import type { WriteQueue } from './writeQueue';

/** Stops at the first failed read, so a dead network costs one timeout and not one for each step. */
async function exchangeWithServer(context: ServiceContext, queue: WriteQueue): Promise<void> {
  if (selectPhase(context.store.getState()) !== 'ready') return;
  await refreshAccountData(context);
  await queue.sendQueuedWrites().catch(logFailure);
  await refreshSessions(context);
  await publishStatus(context);
}

async function updateDeviceOutputs(context: ServiceContext): Promise<void> {
  await notifyNewEvents(context).catch(logFailure);
  await reconcileAlerts(context).catch(logFailure);
  await publishWidgets(context).catch(logFailure);
  await context.persistence.saveChanges();
}

/** Does once what the running app does continuously. */
export async function runBackgroundRefresh(
  context: ServiceContext,
  queue: WriteQueue,
): Promise<void> {
  await context.persistence.completeHydration();
  refreshStaleTime(context);
  expireOfflineState(context.store);

  async function refreshDevice(): Promise<void> {
    await exchangeWithServer(context, queue).catch(logFailure);
    await updateDeviceOutputs(context);
  }

  await refreshDevice();
  // A portal sync can outlast the system's time limit, so it comes after everything else.
  const hasSynced = await syncTimetableIfDue(context).catch(logFailure);
  if (hasSynced) await refreshDevice();
}
