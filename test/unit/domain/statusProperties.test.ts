/** @jest-environment ./test/unit/support/timezoneEnvironment.js */
import * as fc from 'fast-check';
import { buildDayPlan } from '../../../src/domain/dayPlan';
import { buildOutlook } from '../../../src/domain/outlook';
import { getStatus, listStatusBoundaries } from '../../../src/domain/status';
import { buildSession, TIMEZONE } from '../support/builders';
import {
  classesArbitrary,
  findReferenceGaps,
  intervalArbitrary,
  isBetweenClasses,
  isCovered,
} from '../support/reference';

const MINUTE_MS = 60_000;
const DEVICE_UTC_OFFSETS = {
  'America/Los_Angeles': -480,
  'Asia/Kolkata': 330,
  'Pacific/Auckland': 780,
};
const DATES = {
  'a weekday': '2027-01-12',
  'a Saturday in summer time': '2027-06-12',
  'the Sunday when clocks go forward': '2027-03-28',
  'the Sunday when clocks go back': '2027-10-31',
};

const wallClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIMEZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Lists every real minute of `date`, with the time that a campus clock shows. */
function listTicks(date) {
  const firstInstant = Date.parse(date) - 120 * MINUTE_MS;
  return Array.from({ length: 28 * 60 }, (_, index) => firstInstant + index * MINUTE_MS).flatMap(
    (instant) => {
      const [wallDate, hours, minutes] = wallClock.format(instant).split(/[ :]/);
      return wallDate === date ? [{ instant, minute: Number(hours) * 60 + Number(minutes) }] : [];
    },
  );
}

function getReferenceKind({ classes, lunch }, minute) {
  if (isCovered(classes, minute)) return 'in_class';
  if (isCovered([lunch], minute)) return 'lunch';
  return isBetweenClasses(classes, minute) ? 'free' : 'off_campus';
}

function getReferenceStatus(day, ticks, tickIndex) {
  const { instant, minute } = ticks[tickIndex];
  if (day.override && instant < day.override.expiresAt) {
    return { kind: day.override.status, until: day.override.expiresAt };
  }
  const kind = getReferenceKind(day, minute);
  const endOfDay = ticks.at(-1).instant + MINUTE_MS;
  const findNext = (predicate) =>
    ticks.slice(tickIndex).find((tick) => predicate(tick.minute))?.instant;

  if (kind === 'in_class') {
    const running = day.classes.filter((interval) => isCovered([interval], minute));
    return { kind, until: findNext((later) => !isCovered(running, later)) ?? endOfDay };
  }
  if (kind === 'lunch') {
    return { kind, until: findNext((later) => getReferenceKind(day, later) !== kind) ?? endOfDay };
  }
  return { kind, until: findNext((later) => isCovered(day.classes, later)) ?? null };
}

function createDayArbitrary(date, ticks) {
  const override = fc.record({
    status: fc.constantFrom('free', 'in_class', 'lunch'),
    expiresAt: fc.nat(ticks.length - 1).map((index) => ticks[index].instant),
  });
  return fc
    .record({
      classes: classesArbitrary,
      lunch: intervalArbitrary,
      minGapMinutes: fc.integer({ min: 5, max: 120 }),
      override: fc.option(override, { freq: 2 }),
    })
    .map((day) => {
      const sessions = day.classes.map((times) =>
        buildSession('0:00-0:00', { ...times, validFrom: date }),
      );
      const availability = {
        outlook: buildOutlook(sessions, date),
        override: day.override,
        lunchStart: day.lunch.start,
        lunchEnd: day.lunch.end,
        minGapMinutes: day.minGapMinutes,
      };
      return { ...day, sessions, availability };
    });
}

describe.each(Object.entries(DEVICE_UTC_OFFSETS))(
  'on a device in %s',
  (deviceTimezone, utcOffset) => {
    beforeAll(() => globalThis.setDeviceTimezone(deviceTimezone));

    test('the device has that time zone', () => {
      expect(-new Date('2027-01-12').getTimezoneOffset()).toBe(utcOffset);
    });

    describe.each(Object.entries(DATES))('on %s', (_, date) => {
      const ticks = listTicks(date);
      const dayArbitrary = createDayArbitrary(date, ticks);

      test('the status and its end match the reference', () => {
        const property = fc.property(dayArbitrary, fc.nat(ticks.length - 1), (day, randomIndex) => {
          const edges = [...day.classes, day.lunch].flatMap(({ start, end }) => [
            start - 1,
            start,
            end - 1,
            end,
          ]);
          ticks.forEach(({ instant, minute }, index) => {
            if (index !== randomIndex && !edges.includes(minute)) return;
            const expected = getReferenceStatus(day, ticks, index);
            expect(getStatus(day.availability, instant, TIMEZONE)).toMatchObject(expected);
          });
        });
        fc.assert(property, { numRuns: 60 });
      });

      test('the gaps match the reference', () => {
        fc.assert(
          fc.property(dayArbitrary, (day) => {
            const { gaps } = buildDayPlan(day.sessions, date, day.availability);
            expect(gaps).toMatchObject(findReferenceGaps(day.classes, day.minGapMinutes));
          }),
        );
      });
    });
  },
);

test('a status changes only at a listed boundary', () => {
  const date = DATES['a weekday'];
  const ticks = listTicks(date);
  const period = { start: ticks[0].instant, end: ticks.at(-1).instant + MINUTE_MS };
  const property = fc.property(createDayArbitrary(date, ticks), ({ availability }) => {
    const statuses = ticks.map(({ instant }) =>
      JSON.stringify(getStatus(availability, instant, TIMEZONE)),
    );
    const changes = ticks.filter(
      (_, index) => index > 0 && statuses[index] !== statuses[index - 1],
    );

    expect(listStatusBoundaries(availability, period, TIMEZONE)).toEqual(
      expect.arrayContaining(changes.map(({ instant }) => instant)),
    );
  });
  fc.assert(property, { numRuns: 10 });
});
