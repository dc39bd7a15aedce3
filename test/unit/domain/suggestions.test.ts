import * as fc from 'fast-check';
import { buildGroupDays, evaluateSlot } from '../../../src/domain/groupSchedule';
import { describeAttendance, formatSlot } from '../../../src/domain/slotText';
import { suggestTimes } from '../../../src/domain/suggestions';
import {
  buildAvailability,
  CAMPUS,
  getInstant,
  TIMEZONE,
  TUESDAY,
  WEDNESDAY,
} from '../support/builders';
import {
  classesArbitrary,
  intervalArbitrary,
  isCovered,
  MINUTES_OF_DAY,
} from '../support/reference';

const { openingHours } = CAMPUS;
const DATES = [TUESDAY, WEDNESDAY];

/** London is on UTC in January. */
function toUtcInstant(date, minute) {
  return Date.parse(date) + minute * 60_000;
}

function toPeople(presences) {
  return presences.map((presence, index) => ({
    id: `p${index}`,
    name: `Person ${index}`,
    presence,
  }));
}

function findSuggestions(people, nowMinute, durationMinutes) {
  const days = buildGroupDays(people, toUtcInstant(TUESDAY, nowMinute), TIMEZONE);
  const now = { date: TUESDAY, minute: nowMinute };
  return suggestTimes(days, { organizerId: 'p0', durationMinutes, openingHours, now });
}

describe('against a minute-by-minute reference', () => {
  const availabilityArbitrary = fc
    .record({
      outlook: fc.record({
        from: fc.constant(TUESDAY),
        to: fc.constantFrom(WEDNESDAY, WEDNESDAY, TUESDAY),
        days: fc.record({ [TUESDAY]: classesArbitrary, [WEDNESDAY]: classesArbitrary }),
      }),
      override: fc.option(
        fc.record({
          status: fc.constantFrom('free', 'in_class', 'lunch'),
          expiresAt: fc.nat(2 * 1440).map((minute) => toUtcInstant(TUESDAY, minute)),
        }),
        { freq: 2 },
      ),
    })
    .map((overrides) => buildAvailability([], overrides));
  const scenarioArbitrary = fc.record({
    people: fc
      .array(fc.option(availabilityArbitrary, { nil: 'hidden', freq: 10 }), {
        minLength: 2,
        maxLength: 5,
      })
      .map(toPeople),
    nowMinute: fc.nat(1439),
    duration: fc.constantFrom(30, 60, 180),
  });

  /** Returns the minutes of `date` in which the person is busy, or null when that is unknown. */
  function listBusyMinutes({ presence }, date, nowMinute) {
    if (presence === 'hidden' || date > presence.outlook.to) return null;
    const now = toUtcInstant(TUESDAY, nowMinute);
    const midnight = toUtcInstant(date, 0);
    return MINUTES_OF_DAY.filter((minute) => {
      const instant = midnight + minute * 60_000;
      const isOverridden = now <= instant && instant < presence.override?.expiresAt;
      return isOverridden
        ? presence.override.status === 'in_class'
        : isCovered(presence.outlook.days[date], minute);
    });
  }

  function createReferenceDay({ people, nowMinute }, date) {
    const busyMinutes = people.map((person) => listBusyMinutes(person, date, nowMinute));
    return ({ start, end }) => {
      const isBusy = busyMinutes.map((minutes) =>
        minutes?.some((minute) => start <= minute && minute < end),
      );
      const free = people.filter((_, index) => isBusy[index] === false);
      const onCampus = free
        .map(({ presence }) => presence.outlook.days[date])
        .filter(
          (classes) =>
            classes.some((item) => item.start <= end) && classes.some((item) => item.end >= start),
        );
      const busy = people.filter((_, index) => isBusy[index] === true);
      const unknown = people.filter((_, index) => isBusy[index] === undefined);
      return { date, start, end, free, busy, unknown, onCampusCount: onCampus.length };
    };
  }

  /** Tries every start minute, and returns the viable slots, best first. */
  function rankReferenceSlots(scenario) {
    const { people, nowMinute, duration } = scenario;
    const firstStartToday = MINUTES_OF_DAY.find((minute) => minute > nowMinute && minute % 5 === 0);
    return DATES.flatMap((date) =>
      MINUTES_OF_DAY.filter(
        (start) => start >= openingHours.start && start + duration <= openingHours.end,
      )
        .filter((start) => date !== TUESDAY || start >= firstStartToday)
        .map((start) => ({ start, end: start + duration }))
        .map(createReferenceDay(scenario, date)),
    )
      .filter(({ free, busy }) => free.includes(people[0]) && free.length > 1 && busy.length <= 1)
      .sort(
        (left, right) =>
          right.free.length - left.free.length || right.onCampusCount - left.onCampusCount,
      );
  }

  test('a grid cell names who is free, busy and unknown', () => {
    const property = fc.property(
      scenarioArbitrary,
      intervalArbitrary,
      fc.nat(1),
      (scenario, interval, dayIndex) => {
        const days = buildGroupDays(
          scenario.people,
          toUtcInstant(TUESDAY, scenario.nowMinute),
          TIMEZONE,
        );
        expect(evaluateSlot(days[dayIndex], interval)).toMatchObject(
          createReferenceDay(scenario, DATES[dayIndex])(interval),
        );
      },
    );
    fc.assert(property);
  });

  test('the first suggestion is the best possible time', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const suggestions = findSuggestions(scenario.people, scenario.nowMinute, scenario.duration);
      expect(suggestions.slice(0, 1)).toMatchObject(rankReferenceSlots(scenario).slice(0, 1));
    });
    fc.assert(property);
  });

  test('all suggestions are viable, in the future and in rank order', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const suggestions = findSuggestions(scenario.people, scenario.nowMinute, scenario.duration);
      const isSuggested = (slot) =>
        suggestions.some(({ date, start }) => date === slot.date && start === slot.start);
      expect(suggestions).toMatchObject(rankReferenceSlots(scenario).filter(isSuggested));
    });
    fc.assert(property);
  });
});

test('one stretch of free time yields one suggestion', () => {
  const presence = buildAvailability(['08:00-10:00', '14:00-20:00']);
  expect(findSuggestions(toPeople([presence, presence]), 0, 60).map(formatSlot)).toEqual([
    'Tue 12 Jan, 10:00–11:00',
    'Wed 13 Jan, 08:00–09:00',
  ]);
});

test('an override does not make an unknown day free', () => {
  const override = { status: 'free', expiresAt: getInstant('20:00') };
  const people = toPeople([
    buildAvailability([]),
    buildAvailability([]),
    buildAvailability([], { outlook: null, override }),
  ]);
  expect(describeAttendance(findSuggestions(people, 0, 60)[0])).toBe('2 of 3 free');
});
