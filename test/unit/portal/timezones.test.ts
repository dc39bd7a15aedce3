import { buildCalendar, buildEvent, expectRefusal, listTimes, readEvents } from './feedFixtures';

/** US Eastern time, as Outlook defines it. */
const CUSTOM_ZONE = `BEGIN:VTIMEZONE
TZID:Main\\, East
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

function buildZonedEvent(tzid: string, start: string, ...lines: string[]) {
  return buildEvent(`DTSTART;TZID="${tzid}":${start}`, 'DURATION:PT1H', ...lines);
}

describe('TZID', () => {
  test.each([
    'Europe/London',
    'europe/london',
    '/Europe/London',
    '/mozilla.org/20050126_1/Europe/London',
    'GMT Standard Time',
    '(UTC+00:00) Dublin, Edinburgh, Lisbon, London',
    'GMT+01:00',
  ])('09:00 in July in %s is 10:00 on campus', (tzid) => {
    expect(listTimes(buildZonedEvent(tzid, '20270705T090000'))).toEqual(['07-05 10:00–11:00']);
  });

  test('a zone that only its VTIMEZONE defines follows that definition', () => {
    const event = buildZonedEvent('Main, East', '20270308T090000', 'RRULE:FREQ=WEEKLY;COUNT=2');
    expect(listTimes(event, CUSTOM_ZONE)).toEqual(['03-08 15:00–16:00', '03-15 14:00–15:00']);
  });

  test('an IANA name takes precedence over its VTIMEZONE', () => {
    const wrongDefinition = CUSTOM_ZONE.replace('Main\\, East', 'Europe/Paris');
    const event = buildZonedEvent('Europe/Paris', '20270301T090000');
    expect(listTimes(wrongDefinition, event)).toEqual(['03-01 09:00–10:00']);
  });

  test('a VTIMEZONE rule is subject to the recurrence limits', () => {
    const definition = CUSTOM_ZONE.replace('YEARLY', 'SECONDLY');
    const event = buildZonedEvent('Main, East', '20270301T090000');
    expectRefusal(buildCalendar(definition, event), 'too_many_classes');
  });

  test.each(['Campus Time', 'BST'])('%s is read in the campus zone and reported', (tzid) => {
    expect(readEvents(buildZonedEvent(tzid, '20270705T090000'))).toMatchObject({
      classes: [{ start: 540 }],
      unknownTimezones: [tzid],
    });
  });

  test('an ISO 8601 value uses its own offset', () => {
    const event = buildEvent('DTSTART:2027-03-01T09:00:00+03:00', 'DURATION:PT1H');
    expect(listTimes(event)).toEqual(['03-01 07:00–08:00']);
  });
});

describe('clock changes', () => {
  test('a local rule keeps its wall-clock time', () => {
    const event = buildZonedEvent('Europe/Paris', '20270322T090000', 'RRULE:FREQ=WEEKLY;COUNT=2');
    expect(listTimes(event)).toEqual(['03-22 09:00–10:00', '03-29 09:00–10:00']);
  });

  test('a UTC rule keeps its UTC time', () => {
    const event = buildEvent(
      'DTSTART:20270322T080000Z',
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    expect(listTimes(event)).toEqual(['03-22 09:00–10:00', '03-29 10:00–11:00']);
  });

  test('a class within the repeated hour keeps its duration', () => {
    const event = buildEvent('DTSTART:20271031T003000Z', 'DURATION:PT45M');
    expect(listTimes(event)).toEqual(['10-31 02:30–03:15']);
  });
});
