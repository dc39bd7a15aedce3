import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';
import { EXPORTED_APP_URL } from '../../../dev/addresses';
import { DEV_KEY_PREFIX, parseDevState, type DevState } from '../../../dev/app/devStorage';
import { adminDatabase } from '../../../dev/backend/admin';
import { parseTestTime } from '../../support/time';
import { DEVICE_DEFAULTS } from './browser';
import { trackFirestoreStreams } from './firestoreStreams';
import { createNetworkControl } from './network';
import { watchViolations } from './violations';

export interface DeviceOptions extends BrowserContextOptions {
  /** Signs in through the chooser as this student. */
  student?: { email: string };
  /** The device's own time, as for `parseTestTime`. Null follows the server's clock. */
  time?: string | null;
  /** A `campusapp://` link that launches the app. */
  link?: string;
  cameraPermission?: 'granted' | 'denied';
  /** The stand-ins' initial state, such as `hasPushChannel` or `alertPermission`. */
  standIns?: Partial<DevState>;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

function buildStorageState(state: Partial<DevState>) {
  const localStorage = Object.entries(state).map(([name, value]) => ({
    name: DEV_KEY_PREFIX + name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: EXPORTED_APP_URL, localStorage }] };
}

function createClockControl(page: Page) {
  const getTime = (): Promise<number> =>
    page.evaluate(() => window.quadtimeDev.services.clock.now());
  const setInstant = (instant: number) =>
    page.evaluate((now) => window.quadtimeDev.setDeviceTime(now), instant);

  return {
    getTime,
    /** Sets this device's clock alone. It keeps running, so `09:59:58` exercises real timers. */
    setTime: (time: string) => setInstant(parseTestTime(time)),
    advanceMinutes: async (minutes: number) =>
      setInstant((await getTime()) + minutes * millisecondsInMinute),
  };
}

function createStandInReaders(page: Page) {
  async function readState<Name extends keyof DevState>(name: Name) {
    const json = await page.evaluate((key) => localStorage.getItem(key), DEV_KEY_PREFIX + name);
    return parseDevState(name, json);
  }

  async function waitForPushRegistration() {
    const token = await readState('pushToken');
    const query = adminDatabase.deviceTokens.where('token', '==', token);
    await expect.poll(async () => (await query.get()).size, 'registered push tokens').toBe(1);
  }

  return {
    waitForPushRegistration,
    readScheduledAlerts: () => readState('scheduledAlerts'),
    readDeliveredAlerts: () => readState('deliveredAlerts'),
    readPushes: () => readState('receivedPushes'),
    readWidgetTimelines: () => readState('widgetTimelines'),
  };
}

function createAppControl(page: Page) {
  return {
    /** Cold-starts the app on its saved data, optionally from a `campusapp://` link. */
    async launch(link?: string) {
      await page.goto(link ? `/?${new URLSearchParams({ link })}` : '/');
    },
    /** Cold-starts the app as a tap on a notification with this `link` would. */
    async launchFromAlert(link: string) {
      const entry = [`${DEV_KEY_PREFIX}launchAlertLink`, JSON.stringify(link)];
      await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
      await page.goto('/');
    },
    /** Resolves once the sign-in screen has closed. */
    async signIn({ email }: { email: string }) {
      const signInButton = page.getByRole('button', { name: /(Continue|Retry) with Google/ });
      await signInButton.click();
      await page.getByLabel('Other email').fill(email);
      await page.getByRole('button', { name: 'Use email' }).click();
      await signInButton.waitFor({ state: 'detached' });
    },
    /** Taps the banner of the latest delivered alert. */
    tapAlert: () => page.getByLabel('System notification').getByRole('button').first().click(),
    /** Opens a `campusapp://` link in the running app. */
    openLink: (link: string) =>
      page.evaluate((url) => window.quadtimeDev.services.links.open(url), link),
    runBackgroundRefresh: () =>
      page.evaluate(() => window.quadtimeDev.services.runBackgroundRefresh()),
  };
}

/** Creates an independent browser context that stands in for one phone. It launches nothing. */
export async function createDevice(
  browser: Browser,
  options: Omit<DeviceOptions, 'student' | 'link'> = {},
) {
  const { time = '09:30', cameraPermission = 'granted', standIns, ...contextOptions } = options;
  const deviceClockOffset = time === null ? null : parseTestTime(time) - Date.now();
  const context = await browser.newContext({
    ...DEVICE_DEFAULTS,
    // A page that was loaded offline has no address, so reaching loopback needs a permission.
    permissions: ['local-network-access', ...(cameraPermission === 'granted' ? ['camera'] : [])],
    storageState: buildStorageState({ hasClockControl: false, deviceClockOffset, ...standIns }),
    ...contextOptions,
  });
  const page = await context.newPage();
  const endFirestoreStreams = await trackFirestoreStreams(page);
  const { wasNetworkInterrupted, ...networkControl } = await createNetworkControl(page);

  return {
    page,
    close: () => context.close().then(endFirestoreStreams),
    ...networkControl,
    ...(await watchViolations(page, wasNetworkInterrupted)),
    ...createAppControl(page),
    ...createClockControl(page),
    ...createStandInReaders(page),
  };
}
