import { parseLink } from '../domain/links';
import { watchLinks } from '../platform/deviceEvents';
import { updateDevice, type AppStore } from '../store/appStore';
import type { OnboardingProgress, ThemePreference } from '../types/account';
import type { CallableInput, CallableOutput, FriendshipResult } from '../types/callables';
import type { Unsubscribe } from '../types/subscriptions';
import type { SyncOutcome } from '../types/sync';
import { deleteAccount, signIn, signOut } from './account';
import { startAccountListeners } from './accountData';
import type { Adapters } from './adapters';
import { requestAlertPermission, startAlertScheduling } from './alertSchedule';
import { runBackgroundRefresh } from './backgroundRefresh';
import { startConnectionMonitor } from './connection';
import { callServer, createServiceContext, showFailure, showMessage } from './context';
import { startEventAlerts } from './eventAlerts';
import { finishOnboarding, saveOnboardingProgress, verifyStudentId } from './onboarding';
import { startStatusPublishing } from './ownPresence';
import { regenerateQr } from './pairing';
import { startPushRegistration } from './pushRegistration';
import { combineSubscriptions } from './subscriptions';
import { refreshStaleTime, startTicker } from './ticker';
import { dismissChanges, startTimetableUpdates, syncTimetable } from './timetable';
import { startWidgetFeed } from './widgetFeed';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** The app's use cases, as hooks and entry points call them. */
export interface Services extends Pick<Adapters, 'campus' | 'clock'> {
  store: AppStore;
  /** Call it before the first frame is painted. */
  refreshStaleTime: () => void;
  /** Reads the saved data that the first frame does not need. */
  completeHydration: () => Promise<void>;
  /** Loads Firebase and starts all continuous work. Call it after `completeHydration`. */
  start: () => Unsubscribe;
  runBackgroundRefresh: () => Promise<void>;
  enqueueWrite: WriteQueue['enqueueWrite'];
  account: {
    signIn: () => Promise<void>;
    signOut: () => Promise<void>;
    delete: () => Promise<void>;
  };
  onboarding: {
    saveProgress: (progress: OnboardingProgress) => void;
    verifyStudentId: (input: CallableInput<'verifyStudentId'>) => Promise<void>;
    finish: (options: { requestPermission: boolean }) => Promise<void>;
  };
  timetable: {
    sync: () => Promise<SyncOutcome>;
    replaceFeedLink: (feedLink: string) => Promise<SyncOutcome>;
    dismissChanges: () => void;
  };
  friends: {
    sendRequest: (studentId: string) => Promise<FriendshipResult>;
    pairByToken: (input: CallableInput<'pairByToken'>) => Promise<CallableOutput<'pairByToken'>>;
    regenerateQr: () => Promise<void>;
  };
  device: {
    setTheme: (themePreference: ThemePreference) => void;
    requestAlertPermission: () => Promise<void>;
  };
  links: { open: (url: string) => void; clearPending: () => void };
  toast: {
    showMessage: (text: string) => void;
    showFailure: (error: unknown) => void;
    dismiss: () => void;
  };
}

/** Starts reading the saved data at once. That needs neither Firebase nor a network. */
export function createServices(adapters: Adapters): Services {
  const context = createServiceContext(adapters);
  const { store, persistence, campus, clock } = context;
  const queue = createWriteQueue(context);
  void persistence.hydrateOwnData();

  function openLink(url: string): void {
    if (parseLink(url) === null) return;
    void persistence.completeHydration().then(() => updateDevice(store, { pendingLink: url }));
  }

  function start(): Unsubscribe {
    return combineSubscriptions([
      startTicker(context),
      startConnectionMonitor(store),
      watchLinks(openLink),
      context.localAlerts.onOpen(openLink),
      startAccountListeners(context),
      queue.startSending(),
      startTimetableUpdates(context),
      startStatusPublishing(context),
      startPushRegistration(context),
      startEventAlerts(context),
      startAlertScheduling(context),
      startWidgetFeed(context),
    ]);
  }

  return {
    store,
    campus,
    clock,
    refreshStaleTime: () => refreshStaleTime(context),
    completeHydration: persistence.completeHydration,
    start,
    runBackgroundRefresh: () => runBackgroundRefresh(context, queue),
    enqueueWrite: queue.enqueueWrite,
    account: {
      signIn: () => signIn(context),
      signOut: () => signOut(context),
      delete: () => deleteAccount(context),
    },
    onboarding: {
      saveProgress: (progress) => saveOnboardingProgress(context, progress),
      verifyStudentId: (input) => verifyStudentId(context, input),
      finish: (options) => finishOnboarding(context, options),
    },
    timetable: {
      sync: () => syncTimetable(context, 'manual'),
      replaceFeedLink: (feedLink) => callServer(context, 'replaceFeedLink', { feedLink }),
      dismissChanges: () => dismissChanges(context),
    },
    friends: {
      sendRequest: (studentId) => callServer(context, 'sendRequest', { studentId }),
      pairByToken: (input) => callServer(context, 'pairByToken', input),
      regenerateQr: () => regenerateQr(context),
    },
    device: {
      setTheme: (themePreference) => updateDevice(store, { themePreference }),
      requestAlertPermission: () => requestAlertPermission(context),
    },
    links: { open: openLink, clearPending: () => updateDevice(store, { pendingLink: null }) },
    toast: {
      showMessage: (text) => showMessage(context, text),
      showFailure: (error) => showFailure(context, error),
      dismiss: () => store.setState({ toast: null }),
    },
  };
}
