import { minutesInHour } from 'date-fns/constants';
import * as v from 'valibot';
import type { CampusSettings, Closure } from '../types/campus';
import type { CampusDate } from '../types/time';
import { containsDate, isCampusDate } from './calendar';
import { isTimezone } from './campusTime';
import { nonEmptyTextSchema, parseSettingsFile, regExpSourceSchema } from './settingsFile';

const dateSchema = v.pipe(
  v.string(),
  v.check(isCampusDate, ({ received }) => `${received} is not a date in the form YYYY-MM-DD`),
);

const timeSchema = v.pipe(
  v.string(),
  v.regex(
    /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
    ({ received }) => `${received} is not a time in the form HH:mm`,
  ),
  v.transform((time) => Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3))),
);

const emailDomainSchema = v.pipe(
  nonEmptyTextSchema,
  v.toLowerCase(),
  v.regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/, ({ received }) => `${received} is not a domain name`),
);

const closureSchema = v.pipe(
  v.strictObject({ name: nonEmptyTextSchema, from: dateSchema, to: dateSchema }),
  v.check(({ from, to }) => from <= to, '"from" must not be after "to"'),
);

const campusSettingsSchema = v.strictObject({
  name: nonEmptyTextSchema,
  timezone: v.pipe(
    v.string(),
    v.check(isTimezone, ({ received }) => `${received} is not an IANA time zone`),
  ),
  emailDomains: v.pipe(v.array(emailDomainSchema), v.nonEmpty('Must list at least one domain')),
  studentIdPattern: v.pipe(
    v.optional(regExpSourceSchema, '[A-Z0-9]{6,12}'),
    v.transform((source) => new RegExp(`^(?:${source})$`, 'iu')),
  ),
  studentIdHint: v.optional(nonEmptyTextSchema, '6–12 letters or digits'),
  openingHours: v.pipe(
    v.strictObject({ start: timeSchema, end: timeSchema }),
    v.check(({ start, end }) => start < end, '"start" must be before "end"'),
  ),
  closures: v.optional(v.array(closureSchema), []),
  feedLinkInstructions: v.nullish(nonEmptyTextSchema, null),
  functionsRegion: v.optional(nonEmptyTextSchema, 'us-central1'),
});

export function parseCampusSettings(contents: unknown): CampusSettings {
  return parseSettingsFile('campus.json', campusSettingsSchema, contents);
}

export function findClosure(closures: readonly Closure[], date: CampusDate): Closure | null {
  return closures.find((closure) => containsDate(closure, date)) ?? null;
}
