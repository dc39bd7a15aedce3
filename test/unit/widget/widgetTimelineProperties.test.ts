import { millisecondsInHour, minutesInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { addDays } from '../../../src/domain/calendar';
import { floorToMinute, toInstant } from '../../../src/domain/campusTime';
import { buildOutlook } from '../../../src/domain/outlook';
import { createOverride } from '../../../src/domain/status';
import { buildFriendsContent, buildNowAndNextContent } from '../../../src/domain/widgetContent';
import { buildWidgetTimelines, getCurrentContent } from '../../../src/domain/widgetTimeline';
import { OVERRIDE_KINDS } from '../../../src/types/presence';
import { createFriend, createSession } from './fixtures';
import { isPropertyListValue } from './propertyList';

const TIMELINE_MS = 48 * millisecondsInHour;
const OPTIONS = { numRuns: 150 };

/** An ordinary day, and the days before clock changes of several kinds. */
const campusDayArbitrary = fc.constantFrom(
  { timezone: 'Asia/Kathmandu', date: '2027-01-12' },
  { timezone: 'Europe/London', date: '2027-03-27' },
  { timezone: 'Europe/London', date: '2027-10-30' },
  { timezone: 'America/Santiago', date: '2027-04-03' },
  { timezone: 'America/Santiago', date: '2027-09-04' },
  { timezone: 'Australia/Lord_Howe', date: '2027-04-03' },
);

function createSessionsArbitrary(date: string) {
  const sessionArbitrary = fc
    .tuple(fc.nat(4), fc.nat(minutesInDay - 1), fc.integer({ min: 1, max: 240 }))
    .map(([dayOffset, start, duration]) =>
      createSession(addDays(date, dayOffset), '00:00', '00:00', {
        title: `Class ${start}`,
        start,
        end: Math.min(start + duration, minutesInDay),
      }),
    );
  return fc.array(sessionArbitrary, { maxLength: 12 });
}

function createFriendArbitrary(date: string, now: number) {
  const friend = createFriend('Ada');
  const overrideArbitrary = fc
    .tuple(fc.constantFrom(...OVERRIDE_KINDS), fc.nat(minutesInDay))
    .map(([status, minutes]) => createOverride(status, minutes, now));
  const availabilityArbitrary = fc
    .record({
      outlook: fc.option(createSessionsArbitrary(date).map((items) => buildOutlook(items, date))),
      override: fc.option(overrideArbitrary),
    })
    .map((fields) => ({ ...friend.presence, ...fields }));
  return fc
    .record({
      presence: fc.oneof(availabilityArbitrary, fc.constantFrom('hidden', undefined)),
      confirmedAt: fc.option(fc.integer({ min: now - TIMELINE_MS, max: now }), { nil: undefined }),
    })
    .map((fields) => ({ ...friend, ...fields }));
}

const scenarioArbitrary = fc
  .tuple(campusDayArbitrary, fc.nat(23 * millisecondsInHour))
  .chain(([{ timezone, date }, elapsedMs]) => {
    const now = toInstant(date, 0, timezone) + elapsedMs;
    return fc
      .record({
        pinnedFriends: fc.array(createFriendArbitrary(date, now), { minLength: 1, maxLength: 4 }),
        sessions: createSessionsArbitrary(date),
      })
      .map((source) => ({ source, now, timezone }));
  });

test('at any time in 48 hours, a saved timeline shows what the app would compute then', () => {
  const offsetsArbitrary = fc.array(fc.nat(TIMELINE_MS - 1), { minLength: 40 });
  fc.assert(
    fc.property(scenarioArbitrary, offsetsArbitrary, ({ source, now, timezone }, offsets) => {
      const { friends, nowAndNext } = buildWidgetTimelines(source, now, timezone);
      for (const offset of offsets) {
        const instant = floorToMinute(now) + offset;
        expect(getCurrentContent(friends, instant)).toEqual(
          buildFriendsContent(source.pinnedFriends, instant, timezone),
        );
        expect(getCurrentContent(nowAndNext, instant)).toEqual(
          buildNowAndNextContent(source.sessions, instant, timezone),
        );
      }
    }),
    OPTIONS,
  );
});

test('each entry starts after the previous one and differs from it', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ source, now, timezone }) => {
      for (const timeline of Object.values(buildWidgetTimelines(source, now, timezone))) {
        timeline.slice(1).forEach((entry, previousIndex) => {
          expect(entry.startsAt).toBeGreaterThan(timeline[previousIndex].startsAt);
          expect(entry.content).not.toEqual(timeline[previousIndex].content);
        });
      }
    }),
    OPTIONS,
  );
});

test('timelines hold only values that iOS can store', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ source, now, timezone }) => {
      expect(isPropertyListValue(buildWidgetTimelines(source, now, timezone))).toBe(true);
    }),
    OPTIONS,
  );
});
