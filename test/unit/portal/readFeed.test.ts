import {
  buildCalendar,
  buildEvent,
  expectRefusal,
  listTimes,
  MONDAY,
  readEvents,
  readText,
} from './feedFixtures';

describe('midnight', () => {
  test('a class that crosses midnight is split', () => {
    const event = buildEvent('DTSTART:20270301T220000', 'DURATION:PT3H');
    expect(listTimes(event)).toEqual(['03-01 22:00–00:00', '03-02 00:00–01:00']);
  });

  test('a class that ends at midnight stays on its date', () => {
    const { classes } = readEvents(buildEvent('DTSTART:20270301T220000', 'DTEND:20270302T000000'));
    expect(classes).toMatchObject([{ date: '2027-03-01', start: 1320, end: 1440 }]);
  });

  test('only the part inside the range is kept', () => {
    const event = buildEvent('DTSTART:20261231T230000', 'DURATION:PT2H');
    expect(listTimes(event)).toEqual(['01-01 00:00–01:00']);
  });
});

describe('skipped entries', () => {
  test.each([
    ['all_day', ['DTSTART;VALUE=DATE:20270302']],
    ['all_day', ['DTSTART:20270302T090000', 'DURATION:P1D']],
    ['all_day', ['DTSTART:20270328T000000', 'DTEND:20270329T000000']],
    ['no_duration', ['DTSTART:20270302T090000']],
    ['no_duration', ['DTSTART:20270302T090000', 'DTEND:20270302T080000']],
    ['invalid_time', ['DTSTART:20270230T090000', 'DURATION:PT1H']],
    ['invalid_time', ['DTSTART:20270302T090000', 'DTEND:later']],
    ['out_of_range', ['DTSTART:20280101T000000', 'DURATION:PT1H']],
    ['cancelled', [...MONDAY, 'STATUS:CANCELLED']],
    ['cancelled', [...MONDAY, 'SUMMARY:Canceled: Optics']],
    ['cancelled', [...MONDAY, 'SUMMARY:ANNULÉ\u00A0: Optique']],
    ['cancelled', [...MONDAY, 'SUMMARY:[Abgesagt] Optik']],
    ['cancelled', [...MONDAY, 'SUMMARY:Optics (cancelled)']],
    ['not_class', [...MONDAY, 'SUMMARY:Deadline: Essay 2']],
  ])('the reason is %s for %j', (reason, lines) => {
    const report = readEvents(buildEvent(...MONDAY, 'SUMMARY:Kept'), buildEvent(...lines));
    expect(report).toMatchObject({ classes: [{ title: 'Kept' }], skipped: [{ reason }] });
  });

  test.each(['Cancelled Futures: Utopian Fiction', 'Noise Cancellation', 'Due Process'])(
    '"%s" is a class',
    (title) => {
      expect(readEvents(buildEvent(...MONDAY, `SUMMARY:${title}`)).classes).toMatchObject([
        { title },
      ]);
    },
  );
});

describe('simultaneous entries', () => {
  test('one class in two rooms is one class with both rooms', () => {
    const events = ['B2', 'A1', 'B2'].map((room) =>
      buildEvent(...MONDAY, 'SUMMARY:Optics', `LOCATION:${room}`),
    );
    expect(readEvents(...events).classes).toMatchObject([{ title: 'Optics', room: 'A1 / B2' }]);
  });

  test('two groups of one course both stay', () => {
    const events = ['Tut1', 'Tut2'].map((group) =>
      buildEvent(...MONDAY, `SUMMARY:Optics, ${group}`),
    );
    expect(readEvents(...events).classes).toMatchObject([{ title: 'Optics' }, { title: 'Optics' }]);
  });

  test('two courses with the same summary both stay', () => {
    const events = ['PH1', 'PH2'].map((code) =>
      buildEvent(...MONDAY, 'SUMMARY:Lecture', `DESCRIPTION:Module code: ${code}`),
    );
    expect(readEvents(...events).classes).toHaveLength(2);
  });
});

describe('closures', () => {
  const closures = [{ name: 'Reading week', from: '2027-03-01', to: '2027-03-08' }];
  const weeklyClass = buildEvent('UID:a', ...MONDAY, 'RRULE:FREQ=WEEKLY;COUNT=3');

  function listClassDates(...events: string[]) {
    return readText(buildCalendar(...events), { closures }).classes.map(({ date }) => date);
  }

  test('a closure removes recurring classes from its first date to its last', () => {
    expect(listClassDates(weeklyClass)).toEqual(['2027-03-15']);
  });

  test.each([
    ['a singly dated entry', [buildEvent(...MONDAY)]],
    ['a rule with one occurrence', [buildEvent(...MONDAY, 'RRULE:FREQ=WEEKLY;UNTIL=20270301')]],
    ['an RDATE', [buildEvent('DTSTART:20270201T090000', 'DURATION:PT1H', 'RDATE:20270301T090000')]],
    [
      'a class moved into the closure',
      [weeklyClass, buildEvent('UID:a', 'RECURRENCE-ID:20270315T090000', ...MONDAY)],
    ],
  ])('%s stays', (_name, events) => {
    expect(listClassDates(...events)).toContain('2027-03-01');
  });
});

describe('the class limit', () => {
  const events = Array.from({ length: 100 }, (_, index) =>
    buildEvent(...MONDAY, `SUMMARY:Group ${index}`, 'RRULE:FREQ=DAILY;COUNT=100'),
  );

  test('10,000 classes are read', () => {
    expect(readEvents(...events).classes).toHaveLength(10_000);
  });

  test('10,001 classes are refused', () => {
    expectRefusal(buildCalendar(...events, buildEvent(...MONDAY)), 'too_many_classes');
  });
});
