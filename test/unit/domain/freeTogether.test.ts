import * as fc from 'fast-check';
import { findGapCompanions } from '../../../src/domain/freeTime';
import { findFreeTogether, getDayOutline } from '../../../src/domain/freeTogether';
import {
  buildAvailability,
  CAMPUS,
  getInstant,
  parseInterval,
  TIMEZONE,
  TUESDAY,
} from '../support/builders';
import { classesArbitrary, findReferenceGaps, findRuns, isCovered } from '../support/reference';

function buildOutline(classes) {
  const outlook = { from: TUESDAY, to: TUESDAY, days: { [TUESDAY]: classes } };
  return getDayOutline(buildAvailability([], { outlook }), TUESDAY);
}

function findLongRuns(predicate) {
  return findRuns(predicate).filter(({ start, end }) => end - start >= 15);
}

test('Free together matches a minute-by-minute reference', () => {
  const property = fc.property(classesArbitrary, classesArbitrary, (own, friend) => {
    const gapLists = [own, friend].map((classes) => findReferenceGaps(classes, 30));
    const sharedGaps = findLongRuns((minute) => gapLists.every((gaps) => isCovered(gaps, minute)));
    const excluded = [...own, ...friend, ...sharedGaps];
    const otherTimes = findLongRuns(
      (minute) => isCovered([CAMPUS.openingHours], minute) && !isCovered(excluded, minute),
    );

    expect(findFreeTogether(buildOutline(own), buildOutline(friend), CAMPUS.openingHours)).toEqual({
      sharedGaps,
      otherTimes,
    });
  });
  fc.assert(property, { numRuns: 300 });
});

describe('findGapCompanions', () => {
  const gap = { ...parseInterval('10:00-11:00'), date: TUESDAY, minutes: 60, lunch: null };

  function findOverlaps(presence) {
    const people = [{ id: 'ben', name: 'Ben', presence }];
    return findGapCompanions(gap, people, getInstant('09:30'), TIMEZONE).flatMap(
      ({ overlaps }) => overlaps,
    );
  }

  test('includes a friend who shares 15 minutes', () => {
    expect(findOverlaps(buildAvailability(['09:00-10:45', '12:00-13:00']))).toEqual([
      parseInterval('10:45-11:00'),
    ]);
  });

  test('excludes a friend who shares 14 minutes', () => {
    expect(findOverlaps(buildAvailability(['09:00-10:46', '12:00-13:00']))).toEqual([]);
  });

  test('excludes a hidden friend', () => {
    expect(findOverlaps('hidden')).toEqual([]);
  });

  test('applies an override until it expires', () => {
    const override = { status: 'in_class', expiresAt: getInstant('10:30') };
    expect(findOverlaps(buildAvailability(['08:00-09:00', '12:00-13:00'], { override }))).toEqual([
      parseInterval('10:30-11:00'),
    ]);
  });
});
