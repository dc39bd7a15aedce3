import type { DateRange, Interval } from './time';

/** Dates on which recurring classes do not run, such as "Reading week". */
export interface Closure extends DateRange {
  name: string;
}

/** The parsed form of config/campus.json. It ships in the app, so it holds no secret. */
export interface CampusSettings {
  name: string;
  timezone: string;
  emailDomains: string[];
  /** Matches a whole student ID, case-insensitively. */
  studentIdPattern: RegExp;
  /** Describes `studentIdPattern` to students. */
  studentIdHint: string;
  openingHours: Interval;
  closures: Closure[];
  /** Non-null when each student supplies a private feed link. Tells them where to find it. */
  feedLinkInstructions: string | null;
  /** The Google Cloud region that hosts the Cloud Functions. */
  functionsRegion: string;
}
