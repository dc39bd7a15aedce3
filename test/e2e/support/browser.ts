import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { EXPORTED_APP_URL, HOST } from '../../../dev/addresses';
import { DEV_CAMPUS } from '../../../dev/campus';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const DEVICE_DEFAULTS = {
  baseURL: EXPORTED_APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: DEV_CAMPUS.timezone,
} satisfies BrowserContextOptions;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    // The resolver rule stops Chromium's own background requests, which a page route cannot see.
    args: [
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ...extraArgs,
    ],
  };
}
