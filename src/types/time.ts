/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A wall-clock date and time in any zone, as the `Instant` at which a UTC clock shows it. */
export type WallTime = number;

/** A calendar date in the campus time zone, as `YYYY-MM-DD`. Sorts chronologically. */
export type CampusDate = string;

/** Wall-clock minutes after campus midnight, from 0 to 1440. */
export type MinuteOfDay = number;

/** The half-open interval `[start, end)`. In `MinuteOfDay` unless a function says otherwise. */
export interface Interval {
  start: number;
  end: number;
}

/** An inclusive range of dates. */
export interface DateRange {
  from: CampusDate;
  to: CampusDate;
}

export interface CampusTime {
  date: CampusDate;
  minute: MinuteOfDay;
}
