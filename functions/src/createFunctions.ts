import { getFunctions } from 'firebase-admin/functions';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { COLLECTIONS } from '../../src/constants/collections';
import type { CallableName } from '../../src/types/callables';
import type { Friendship } from '../../src/types/friends';
import type { DeviceToken } from '../../src/types/profile';
import { sweepDeletions } from './account/deletion';
import { invokeCallable } from './callables';
import { createContext, type ServerAdapters, type ServerContext } from './context';
import { copyDisplayName } from './friends/copyDisplayName';
import { deduplicateDeviceToken } from './push/deviceTokens';
import { sendPush } from './push/sendPush';
import { forEachVerifiedStudent, runScheduledSync } from './timetable/scheduledSync';
import { buildSyncCron, SYNCS_PER_SECOND } from './timetable/syncSchedule';

interface SyncTask {
  uid: string;
}

type Callables = Record<CallableName, CallableFunction<unknown, unknown>>;
type Triggers = Record<'copyDisplayName' | 'sendPush' | 'deduplicateDeviceToken', unknown>;

interface Jobs {
  enqueueSyncs: ScheduleFunction;
  runScheduledSync: TaskQueueFunction<SyncTask>;
  sweepDeletions: ScheduleFunction;
}

/** The default of 80 concurrent requests in 256 MiB cannot hold that many 5 MB feeds. */
const FEED_READER_OPTIONS = { memory: '1GiB', concurrency: 10 } as const;
/** The longest timeout that a scheduled function may have. */
const JOB_TIMEOUT_SECONDS = 1800;

function createCallables(context: ServerContext): Callables {
  const define = (name: CallableName, options: CallableOptions = {}): Callables[CallableName] =>
    onCall<unknown>(options, ({ auth, data }) => invokeCallable(context, name, auth?.uid, data));

  return {
    verifyStudentId: define('verifyStudentId', FEED_READER_OPTIONS),
    replaceFeedLink: define('replaceFeedLink', FEED_READER_OPTIONS),
    syncTimetable: define('syncTimetable', FEED_READER_OPTIONS),
    sendRequest: define('sendRequest'),
    respondRequest: define('respondRequest'),
    pairByToken: define('pairByToken'),
    regenerateQr: define('regenerateQr'),
    removeFriend: define('removeFriend'),
    blockStudent: define('blockStudent'),
    unblockStudent: define('unblockStudent'),
    requestDeletion: define('requestDeletion'),
  };
}

/** Triggers that repair stored data are idempotent and retried. A push is sent at most once. */
function createTriggers(context: ServerContext): Triggers {
  return {
    copyDisplayName: onDocumentUpdated(
      { document: `${COLLECTIONS.profiles}/{uid}`, retry: true },
      async (event) => {
        if (event.data?.before.get('displayName') === event.data?.after.get('displayName')) return;
        await copyDisplayName(context.database, event.params.uid);
      },
    ),
    sendPush: onDocumentWritten(`${COLLECTIONS.friendships}/{id}`, async (event) => {
      const before = event.data?.before.data() as Friendship | undefined;
      const after = event.data?.after.data() as Friendship | undefined;
      await sendPush(context, before, after);
    }),
    deduplicateDeviceToken: onDocumentWritten(
      { document: `${COLLECTIONS.deviceTokens}/{id}`, retry: true },
      async (event) => {
        const device = event.data?.after.data() as DeviceToken | undefined;
        if (device) await deduplicateDeviceToken(context.database, device.token);
      },
    ),
  };
}

function createJobs(context: ServerContext): Jobs {
  const { campus, database } = context;
  return {
    enqueueSyncs: onSchedule(
      {
        schedule: buildSyncCron(campus.openingHours.start),
        timeZone: campus.timezone,
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      async () => {
        const queueName = `locations/${campus.functionsRegion}/functions/runScheduledSync`;
        const queue = getFunctions().taskQueue<SyncTask>(queueName);
        await forEachVerifiedStudent(database, (uid) => queue.enqueue({ uid }));
      },
    ),
    runScheduledSync: onTaskDispatched<SyncTask>(
      {
        ...FEED_READER_OPTIONS,
        rateLimits: { maxDispatchesPerSecond: SYNCS_PER_SECOND, maxConcurrentDispatches: 50 },
        // A portal failure is a logged outcome, so only infrastructure errors are retried.
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 60 },
      },
      ({ data }) => runScheduledSync(context, data.uid),
    ),
    sweepDeletions: onSchedule({ schedule: '0 * * * *', timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
      sweepDeletions(context),
    ),
  };
}

/** Returns every Cloud Function by name. Call `initializeApp` and `setGlobalOptions` first. */
export function createFunctions(adapters: ServerAdapters): Callables & Triggers & Jobs {
  const context = createContext(adapters);
  return { ...createCallables(context), ...createTriggers(context), ...createJobs(context) };
}
