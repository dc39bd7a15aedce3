import { DEFAULT_PROFILE_SETTINGS } from '../../../src/constants/defaults';
import { getWeekday } from '../../../src/domain/calendar';
import { parseCampusSettings } from '../../../src/domain/campusSettings';
import { toInstant } from '../../../src/domain/campusTime';

export const TIMEZONE = 'Europe/London';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';

export const CAMPUS_FILE = {
  name: 'Test University',
  timezone: TIMEZONE,
  emailDomains: ['student.example.edu'],
  openingHours: { start: '08:00', end: '20:00' },
};
export const CAMPUS = parseCampusSettings(CAMPUS_FILE);

function parseMinute(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Parses "09:00-10:00". */
export function parseInterval(text) {
  const [start, end] = text.split('-').map(parseMinute);
  return { start, end };
}

export function getInstant(time, date = TUESDAY) {
  return toInstant(date, parseMinute(time), TIMEZONE);
}

export function buildSession(times, overrides = {}) {
  const validFrom = overrides.validFrom ?? TUESDAY;
  return {
    externalId: `${validFrom} ${times}`,
    courseCode: 'CS201',
    title: 'Algorithms',
    kind: 'lecture',
    room: 'B-204',
    lecturer: null,
    weekday: getWeekday(validFrom),
    validFrom,
    validTo: validFrom,
    ...parseInterval(times),
    ...overrides,
  };
}

/** Builds the availability of a student whose only classes are `classTimes` on TUESDAY. */
export function buildAvailability(classTimes, overrides = {}) {
  return {
    outlook: { from: TUESDAY, to: WEDNESDAY, days: { [TUESDAY]: classTimes.map(parseInterval) } },
    override: null,
    lunchStart: parseMinute('12:30'),
    lunchEnd: parseMinute('13:30'),
    minGapMinutes: 30,
    ...overrides,
  };
}

export function buildProfile(uid, overrides = {}) {
  const lastSyncAt = getInstant('08:00');
  return {
    ...DEFAULT_PROFILE_SETTINGS,
    id: uid,
    authSubject: uid,
    displayName: uid,
    email: `${uid}@student.example.edu`,
    studentId: 'S1234567',
    idStatus: 'verified',
    qrToken: 'q'.repeat(32),
    timezone: TIMEZONE,
    friendCount: 0,
    createdAt: lastSyncAt,
    lastSyncAt,
    lastSyncOutcome: { at: lastSyncAt, result: 'ok', count: 0, cause: null },
    timetableVersion: 'v1',
    timetableChanges: [],
    closures: [],
    ...overrides,
  };
}

export function buildFriendship(requesterId, addresseeId, overrides = {}) {
  return {
    id: `${requesterId}-${addresseeId}`,
    memberIds: [requesterId, addresseeId].sort(),
    requesterId,
    addresseeId,
    state: 'accepted',
    origin: 'request',
    requesterName: requesterId,
    addresseeName: addresseeId,
    typedStudentId: null,
    alertRecipientId: null,
    createdAt: getInstant('08:00'),
    respondedAt: null,
    ...overrides,
  };
}
