import AsyncStorage from '@react-native-async-storage/async-storage';
import { createServices } from '../../../src/services/services';
import { CAMPUS, getInstant } from './builders';
import { createFakeAlerts } from './fakeAlerts';
import { createFakeServer } from './fakeServer';

const mockNetwork = { isConnected: true, listeners: new Set<(isConnected: boolean) => void>() };
const mockForeground = { isActive: true, listeners: new Set<() => void>() };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('../../../src/platform/deviceEvents', () => ({
  isInForeground: () => mockForeground.isActive,
  watchLinks: () => () => {},
  watchForeground(listener) {
    mockForeground.listeners.add(listener);
    return () => mockForeground.listeners.delete(listener);
  },
  watchNetwork(listener) {
    mockNetwork.listeners.add(listener);
    listener(mockNetwork.isConnected);
    return () => mockNetwork.listeners.delete(listener);
  },
}));

export function advanceTime(milliseconds = 1_000) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Advances the fake timers until `promise` settles. */
export async function runToCompletion(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await advanceTime(100);
  return promise;
}

export async function readStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Creates a phone with empty storage at Tuesday 09:30, and a server with the account "ada". */
export async function createTestDevice(adapterOverrides = {}) {
  jest.useFakeTimers({ now: getInstant('09:30') });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  mockNetwork.isConnected = true;
  mockNetwork.listeners.clear();
  mockForeground.isActive = true;
  mockForeground.listeners.clear();

  const server = createFakeServer();
  let googleUid;
  let stopProcess = () => {};

  const device = {
    server,
    ada: server.addAccount('ada'),
    alerts: createFakeAlerts(),
    widgetTimelines: null,
    services: null,
    backend: null,
    getState: () => device.services.store.getState(),

    /** Kills the app's process and creates a new one, which has not started yet. */
    terminate() {
      stopProcess();
      const { backend, terminate } = server.connect();
      stopProcess = terminate;
      device.backend = backend;
      device.services = createServices({
        campus: CAMPUS,
        clock: { now: () => Date.now() },
        loadBackend: async () => backend,
        requestGoogleIdToken: async () => googleUid,
        localAlerts: device.alerts,
        widgetHost: { publish: async (timelines) => void (device.widgetTimelines = timelines) },
        ...adapterOverrides,
      });
    },

    async restart() {
      await advanceTime(0);
      device.terminate();
      await device.services.completeHydration();
      const stopServices = device.services.start();
      const terminate = stopProcess;
      stopProcess = () => [stopServices, terminate].forEach((stop) => stop());
      await advanceTime(0);
    },

    async signIn(uid = 'ada') {
      googleUid = uid;
      await runToCompletion(device.services.account.signIn());
      await advanceTime();
    },

    async setConnected(isConnected) {
      server.isReachable = isConnected;
      mockNetwork.isConnected = isConnected;
      mockNetwork.listeners.forEach((listener) => listener(isConnected));
      server.notifyListeners();
      await advanceTime(0);
    },

    moveToBackground() {
      mockForeground.isActive = false;
    },

    returnToForeground() {
      mockForeground.isActive = true;
      mockForeground.listeners.forEach((listener) => listener());
    },
  };

  await device.restart();
  return device;
}
