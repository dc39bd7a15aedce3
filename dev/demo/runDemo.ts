import { readFile } from 'node:fs/promises';
import { waitUntil } from 'async-wait-until';
import { toCampusTime } from '../../src/domain/campusTime';
import { formatCampusDate, formatMinuteOfDay } from '../../src/domain/formatTime';
import type { Instant } from '../../src/types/time';
import { APP_PORT, APP_URL } from '../addresses';
import { setServerTime } from '../backend/controlClient';
import { runWithBackend } from '../backend/lifecycle';
import { requireFreePorts } from '../backend/prerequisites';
import { runExpo } from '../backend/script';
import { DEV_CAMPUS } from '../campus';
import { parseCampusTime } from '../parseCampusTime';
import { EMULATOR_LOG_PATH } from '../paths';
import { DEMO_LOGINS } from './logins';
import { seedDemoCampus } from './seed';
import { chooseStartTime } from './startTime';

interface DemoOptions {
  /** The path of an iCalendar file. */
  feed?: string;
  /** Campus time, as `YYYY-MM-DD HH:mm`. */
  time?: string;
}

function printInstructions(startTime: Instant): void {
  const { date, minute } = toCampusTime(startTime, DEV_CAMPUS.timezone);
  const { amara, noor } = DEMO_LOGINS;
  console.log(`
Quadtime is ready. Open ${APP_URL}

  Campus time   ${formatCampusDate(date, 'long')} ${formatMinuteOfDay(minute)}, ${DEV_CAMPUS.timezone}
  Full account  ${amara.name}
  New account   ${noor.name}, whose student ID is ${noor.studentId}
  Server log    ${EMULATOR_LOG_PATH}

Press Ctrl-C to stop.
`);
}

function isAppServed(): Promise<boolean> {
  return fetch(APP_URL).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Runs Expo until it exits, and prints the instructions once it serves the app. */
async function serveApp(startTime: Instant, signal: AbortSignal): Promise<number> {
  const args = ['start', '--localhost', `--port=${APP_PORT}`];
  let hasExited = false;
  const exitCode = runExpo(args, signal).finally(() => {
    hasExited = true;
  });
  await waitUntil(async () => hasExited || isAppServed(), { timeout: Infinity });
  if (!hasExited) printInstructions(startTime);
  return exitCode;
}

export async function runDemo({ feed, time }: DemoOptions, signal: AbortSignal): Promise<number> {
  const { timezone } = DEV_CAMPUS;
  const requestedTime = time === undefined ? undefined : parseCampusTime(time);
  const newAccountFeed = feed === undefined ? undefined : await readFile(feed, 'utf8');
  await requireFreePorts([APP_PORT]);

  return runWithBackend(async () => {
    console.log('Seeding the demo campus…');
    const startTime = requestedTime ?? chooseStartTime(Date.now(), timezone);
    await setServerTime(startTime);
    await seedDemoCampus(toCampusTime(startTime, timezone).date, newAccountFeed);
    signal.throwIfAborted();
    return serveApp(startTime, signal);
  }, signal);
}
