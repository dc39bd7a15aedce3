import * as v from 'valibot';
import { fieldPatternsSchema } from '../../../functions/src/portal/feed/fieldPatterns';
import { readFeed } from '../../../functions/src/portal/feed/readFeed';
import { formatInterval } from '../../../src/domain/formatTime';

// The campus is in Paris, where the clocks change on 28 March and 31 October 2027.
export const TIMEZONE = 'Europe/Paris';
export const RANGE = { from: '2027-01-01', to: '2027-12-31' };

/** 09:00 to 10:00 on Monday 1 March. */
export const MONDAY = ['DTSTART:20270301T090000', 'DTEND:20270301T100000'];

export function buildEvent(...lines: string[]) {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildCalendar(...components: string[]) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

export function readText(text: string | Buffer, { patterns = {}, closures = [] } = {}) {
  return readFeed(Buffer.from(text), {
    timezone: TIMEZONE,
    range: RANGE,
    closures,
    patterns: v.parse(fieldPatternsSchema, patterns),
  });
}

export function readEvents(...components: string[]) {
  return readText(buildCalendar(...components));
}

/** Returns each class as "MM-DD HH:mm–HH:mm", in order. */
export function listTimes(...components: string[]) {
  return readEvents(...components)
    .classes.map((datedClass) => `${datedClass.date.slice(5)} ${formatInterval(datedClass)}`)
    .sort();
}

/** Returns each class as "MM-DD", in order. */
export function listDays(...components: string[]) {
  return listTimes(...components).map((time) => time.slice(0, 5));
}

export function expectRefusal(text: string | Buffer, failureCause: string) {
  expect(() => readText(text)).toThrow(expect.objectContaining({ failureCause }));
}
