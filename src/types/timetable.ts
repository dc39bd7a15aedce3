import type { CampusDate, DateRange, Instant, Interval } from './time';

export const CLASS_KINDS = ['lecture', 'lab', 'tutorial', 'other'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];

/** `courseCode` and `room` are empty when the feed has none. `title` is never empty. */
export interface ClassDetails extends Interval {
  courseCode: string;
  title: string;
  kind: ClassKind;
  room: string;
  lecturer: string | null;
}

/** One occurrence of a class. It never crosses campus midnight. */
export interface DatedClass extends ClassDetails {
  date: CampusDate;
}

/** A class that runs every week from `validFrom` to `validTo`, inclusive. */
export interface Session extends ClassDetails {
  externalId: string;
  /** ISO weekday: 1 is Monday and 7 is Sunday. */
  weekday: number;
  validFrom: CampusDate;
  validTo: CampusDate;
}

/** `sessions/{id}` */
export interface SessionDocument extends Session {
  id: string;
  ownerId: string;
}

/** A Session expanded to one date. */
export interface Occurrence extends Session {
  date: CampusDate;
}

export interface FreeGap extends Interval {
  date: CampusDate;
  minutes: number;
  /** The part of the lunch window that falls inside the gap. */
  lunch: Interval | null;
}

/** One unmerged interval per class, sorted by start. Covered dates without classes have no key. */
export interface Outlook extends DateRange {
  days: Record<CampusDate, Interval[]>;
}

export const CHANGE_TYPES = ['room', 'time', 'added', 'cancelled'] as const;

export interface TimetableChange {
  type: (typeof CHANGE_TYPES)[number];
  detectedAt: Instant;
  /** The class after the change, or the class that was cancelled. */
  current: DatedClass;
  /** The class before a `room` or `time` change; otherwise null. */
  previous: DatedClass | null;
}
