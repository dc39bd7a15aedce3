import ICAL from 'ical.js';
import type { CampusDate } from '../../src/types/time';

/** A class in the campus time zone. It is weekly if it has `lastDate`, otherwise a one-off. */
export interface FeedClass {
  title: string;
  /** The first date. */
  date: CampusDate;
  /** `HH:mm` */
  start: string;
  /** `HH:mm` */
  end: string;
  lastDate?: CampusDate;
  intervalWeeks?: number;
  excludedDates?: CampusDate[];
  courseCode?: string;
  /** As a portal would word it, such as "Lecture" or "Exam". */
  kind?: string;
  room?: string;
  lecturer?: string | null;
}

function buildEvent(feedClass: FeedClass, index: number): InstanceType<typeof ICAL.Component> {
  const { title, date, start, end, lastDate, courseCode, kind, room, lecturer } = feedClass;
  const details = { 'Course code': courseCode, 'Course name': title, Type: kind, Staff: lecturer };
  const description = Object.entries(details)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');

  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `class-${index}@portal.example`);
  event.addPropertyWithValue('dtstamp', `${date}T00:00:00Z`);
  event.addPropertyWithValue('dtstart', `${date}T${start}:00`);
  event.addPropertyWithValue('dtend', `${date}T${end}:00`);
  event.addPropertyWithValue('summary', courseCode ? `${courseCode} ${title}` : title);
  event.addPropertyWithValue('description', description);
  if (room) event.addPropertyWithValue('location', room);
  if (lastDate) {
    const interval = feedClass.intervalWeeks ?? 1;
    const rule = { freq: 'WEEKLY', interval, until: `${lastDate}T23:59:59` };
    event.addPropertyWithValue('rrule', rule);
  }
  for (const excludedDate of feedClass.excludedDates ?? []) {
    event.addPropertyWithValue('exdate', `${excludedDate}T${start}:00`);
  }
  return event;
}

/** Returns iCalendar text from which the default patterns read back every field of `classes`. */
export function buildFeed(classes: readonly FeedClass[]): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Quadtime//Stand-in portal//EN');
  for (const event of classes.map(buildEvent)) calendar.addSubcomponent(event);
  return `${calendar.toString()}\r\n`;
}
