import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import * as v from 'valibot';
import type { FieldPatterns } from '../../functions/src/portal/feed/fieldPatterns';
import type { FeedOptions } from '../../functions/src/portal/feed/readFeed';
import { portalSettingsSchema } from '../../functions/src/portal/portalSettings';
import { getSyncWindow } from '../../functions/src/timetable/syncWindow';
import { isCampusDate, toEpochDay } from '../../src/domain/calendar';
import { parseCampusSettings } from '../../src/domain/campusSettings';
import { isTimezone, toCampusTime } from '../../src/domain/campusTime';
import { parseSettingsFile } from '../../src/domain/settingsFile';
import type { DateRange } from '../../src/types/time';

interface OptionValues {
  campus?: string;
  settings?: string;
  timezone?: string;
  from?: string;
  to?: string;
}

const CONFIG_DIRECTORY = resolve(__dirname, '../../config');
const MAX_RANGE_DAYS = 3660;

/** The command contacts no portal, so it accepts a file that has only `patterns`. */
const offlineSettingsSchema = v.partial(portalSettingsSchema, ['feed', 'identity']);

/** npm runs scripts from the project root, so `path` is relative to where npm was invoked. */
export async function readInputFile(path: string): Promise<Buffer> {
  try {
    return await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${(error as Error).message}`);
  }
}

async function readJsonFile(path: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readInputFile(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid JSON: ${(error as Error).message}`);
  }
}

async function loadPatterns(path: string): Promise<FieldPatterns> {
  return parseSettingsFile(path, offlineSettingsSchema, await readJsonFile(path)).patterns;
}

function resolveRange(values: OptionValues, timezone: string): DateRange {
  for (const name of ['from', 'to'] as const) {
    const date = values[name];
    if (date !== undefined && !isCampusDate(date)) {
      throw new Error(`--${name} "${date}" is not a date in the form YYYY-MM-DD.`);
    }
  }

  const referenceDate = values.from ?? values.to ?? toCampusTime(Date.now(), timezone).date;
  const syncWindow = getSyncWindow(referenceDate);
  const { from = syncWindow.from, to = syncWindow.to } = values;
  if (from > to) throw new Error(`--from ${from} is after --to ${to}.`);
  if (toEpochDay(to) - toEpochDay(from) > MAX_RANGE_DAYS) {
    throw new Error(`--from and --to must be at most ${MAX_RANGE_DAYS} days apart.`);
  }
  return { from, to };
}

/** Combines the command-line options with the settings files. Options take precedence. */
export async function loadFeedOptions(values: OptionValues): Promise<FeedOptions> {
  const campusPath = values.campus ?? resolve(CONFIG_DIRECTORY, 'campus.json');
  const settingsPath = values.settings ?? resolve(CONFIG_DIRECTORY, 'portal.json');
  const campus = parseCampusSettings(await readJsonFile(campusPath));

  const timezone = values.timezone ?? campus.timezone;
  if (!isTimezone(timezone)) {
    throw new Error(`--timezone "${timezone}" is not an IANA time zone, such as Europe/London.`);
  }
  return {
    timezone,
    closures: campus.closures,
    patterns: await loadPatterns(settingsPath),
    range: resolveRange(values, timezone),
  };
}
