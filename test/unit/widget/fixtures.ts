import { DEFAULT_PROFILE_SETTINGS } from '../../../src/constants/defaults';
import { getWeekday } from '../../../src/domain/calendar';
import { toInstant } from '../../../src/domain/campusTime';
import { buildOutlook } from '../../../src/domain/outlook';
import type { Session } from '../../../src/types/timetable';
import type { PinnedFriend, WidgetSource } from '../../../src/types/widget';

export const TIMEZONE = 'America/New_York';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';

function parseTime(time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function getInstant(date: string, time: string) {
  return toInstant(date, parseTime(time), TIMEZONE);
}

export const PUBLISHED_AT = getInstant(TUESDAY, '09:30');

export function createSession(date: string, start: string, end: string, overrides = {}): Session {
  return {
    externalId: `${date} ${start}`,
    courseCode: 'CS201',
    title: 'Algorithms',
    kind: 'lecture',
    room: 'B12',
    lecturer: null,
    weekday: getWeekday(date),
    start: parseTime(start),
    end: parseTime(end),
    validFrom: date,
    validTo: date,
    ...overrides,
  };
}

export function createFriend(name: string, sessions: Session[] = []): PinnedFriend {
  const { lunchStart, lunchEnd, minGapMinutes } = DEFAULT_PROFILE_SETTINGS;
  const outlook = buildOutlook(sessions, TUESDAY);
  return {
    friendId: name.toLowerCase(),
    name,
    presence: { lunchStart, lunchEnd, minGapMinutes, outlook, override: null },
    confirmedAt: PUBLISHED_AT,
  };
}

const SESSIONS = [
  createSession(TUESDAY, '09:00', '10:00'),
  createSession(TUESDAY, '11:00', '12:00', { title: 'Databases', room: 'Lab 3' }),
  createSession(WEDNESDAY, '09:00', '10:30', { title: 'Networks', room: 'A1' }),
];

/** In class at `PUBLISHED_AT`. */
export const ADA = createFriend('Ada', SESSIONS);
/** Free at `PUBLISHED_AT`. */
export const BEN = createFriend('Ben', [
  createSession(TUESDAY, '08:00', '09:00'),
  createSession(TUESDAY, '11:30', '12:30'),
]);
export const SOURCE: WidgetSource = { pinnedFriends: [ADA, BEN], sessions: SESSIONS };
