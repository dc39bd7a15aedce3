import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { SYNC_FAILURE_MESSAGES } from '../constants/messages';
import { isCampusDate } from '../domain/calendar';
import {
  ONBOARDING_STEPS,
  THEME_PREFERENCES,
  type AccountData,
  type DeviceData,
} from '../types/account';
import { FRIENDSHIP_STATES, REQUEST_RESPONSES } from '../types/friends';
import { OVERRIDE_KINDS } from '../types/presence';
import type { SyncFailureCause } from '../types/sync';
import type { Interval, MinuteOfDay } from '../types/time';
import { CHANGE_TYPES, CLASS_KINDS } from '../types/timetable';

/** Increment this when stored data would fail these schemas, and add a tested migration. */
export const SAVED_DATA_VERSION = 1;

/** One schema for each field, so that one damaged field does not discard the others. */
export type FieldSchemas<Data> = { [Field in keyof Data]: v.GenericSchema<unknown, Data[Field]> };

function isMinuteOfDay(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= minutesInDay;
}

const text = v.string();
const flag = v.boolean();
const ids = v.array(text);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const minute = v.custom<MinuteOfDay>(isMinuteOfDay);
const instant = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999, 0)));
const date = v.pipe(text, v.check(isCampusDate));

const interval = { start: minute, end: minute };
const dateRange = { from: date, to: date };
const dayPreferences = { lunchStart: minute, lunchEnd: minute, minGapMinutes: minute };
const override = v.nullable(v.object({ status: v.picklist(OVERRIDE_KINDS), expiresAt: instant }));
const group = v.object({ id: text, name: text, memberIds: ids });
const target = v.object({ friendId: text, friendshipId: text });

const classDetails = {
  ...interval,
  courseCode: text,
  title: text,
  kind: v.picklist(CLASS_KINDS),
  room: text,
  lecturer: v.nullable(text),
};
const datedClass = v.object({ ...classDetails, date });
const session = v.object({
  ...classDetails,
  externalId: text,
  weekday: count,
  validFrom: date,
  validTo: date,
});

const profileSettings = v.object({
  ...dayPreferences,
  displayName: text,
  sharingOn: flag,
  notifyRequestReceived: flag,
  notifyRequestAccepted: flag,
  notifyBeforeClass: flag,
  notifyEveningSummary: flag,
  notifyTimetableChanges: flag,
});

const syncOutcome = v.object({
  at: instant,
  result: v.picklist(['ok', 'failed']),
  count,
  cause: v.nullable(v.picklist(Object.keys(SYNC_FAILURE_MESSAGES) as SyncFailureCause[])),
});

const timetableChange = v.object({
  type: v.picklist(CHANGE_TYPES),
  detectedAt: instant,
  current: datedClass,
  previous: v.nullable(datedClass),
});

const profile = v.object({
  ...profileSettings.entries,
  id: text,
  authSubject: text,
  email: text,
  studentId: text,
  idStatus: v.literal('verified'),
  qrToken: text,
  timezone: text,
  friendCount: count,
  createdAt: instant,
  lastSyncAt: v.nullable(instant),
  lastSyncOutcome: v.nullable(syncOutcome),
  timetableVersion: v.nullable(text),
  timetableChanges: v.array(timetableChange),
  closures: v.array(v.object({ ...dateRange, name: text })),
});

const friendship = v.object({
  id: text,
  memberIds: ids,
  requesterId: text,
  addresseeId: text,
  state: v.picklist(FRIENDSHIP_STATES),
  origin: v.picklist(['request', 'qr']),
  requesterName: text,
  addresseeName: v.nullable(text),
  typedStudentId: v.nullable(text),
  alertRecipientId: v.nullable(text),
  createdAt: instant,
  respondedAt: v.nullable(instant),
});

/** 200 friends have about 8,000 intervals, too many for a schema each before the first frame. */
const intervalList = v.custom<Interval[]>(
  (list) =>
    Array.isArray(list) &&
    list.every(
      (item?: Partial<Interval>) => isMinuteOfDay(item?.start) && isMinuteOfDay(item?.end),
    ),
);
const outlook = v.object({ ...dateRange, days: v.record(text, intervalList) });
const availability = v.object({ ...dayPreferences, override, outlook: v.nullable(outlook) });

const write = v.variant('type', [
  v.object({ type: v.literal('updateSettings'), changes: v.partial(profileSettings) }),
  v.object({ type: v.literal('setOverride'), override }),
  v.object({ type: v.literal('addPin'), friendId: text }),
  v.object({ type: v.literal('removePin'), friendId: text }),
  v.object({ type: v.literal('movePin'), friendId: text, toIndex: count }),
  v.object({ type: v.literal('saveGroup'), group }),
  v.object({ type: v.literal('deleteGroup'), groupId: text }),
  v.object({ type: v.literal('respondRequest'), target, response: v.picklist(REQUEST_RESPONSES) }),
  v.object({ type: v.literal('removeFriend'), target }),
  v.object({ type: v.literal('blockStudent'), target }),
  v.object({ type: v.literal('unblockStudent'), blockId: text }),
]);

export const DEVICE_SCHEMAS: FieldSchemas<DeviceData> = {
  user: v.nullable(v.object({ uid: text, email: text })),
  themePreference: v.picklist(THEME_PREFERENCES),
  installId: v.nullable(text),
  pendingLink: v.nullable(text),
};

export const ACCOUNT_SCHEMAS: FieldSchemas<AccountData> = {
  profile: v.nullable(profile),
  override,
  timetable: v.nullable(v.object({ version: text, sessions: v.array(session) })),
  friendships: v.nullable(v.array(friendship)),
  pinnedIds: ids,
  groups: v.array(group),
  blocks: v.nullable(
    v.array(v.object({ id: text, ownerId: text, label: text, createdAt: instant })),
  ),
  presences: v.record(text, v.union([availability, v.literal('hidden')])),
  presenceConfirmedAt: v.record(text, instant),
  queue: v.array(write),
  onboarding: v.nullable(v.object({ step: v.picklist(ONBOARDING_STEPS), displayName: text })),
  notifiedEventIds: v.nullable(ids),
  changesDismissedAt: instant,
};
