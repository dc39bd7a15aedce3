import { buildCalendar, buildEvent, expectRefusal, MONDAY, readText } from './feedFixtures';

const FEED = buildCalendar(buildEvent(...MONDAY, 'SUMMARY:Géologie', 'RRULE:FREQ=WEEKLY;COUNT=2'));

describe('equivalent encodings of a feed', () => {
  test.each([
    ['a byte order mark', `\uFEFF${FEED}`],
    ['LF line endings', FEED.replaceAll('\r\n', '\n')],
    ['CR line endings', FEED.replaceAll('\r\n', '\r')],
    ['blank lines', `\r\n${FEED.replaceAll('\r\n', '\r\n\r\n')}`],
    ['trailing spaces', FEED.replaceAll('\r\n', ' \r\n')],
    ['no final line ending', FEED.trimEnd()],
    ['lower-case names and values', FEED.toLowerCase().replace('géologie', 'Géologie')],
    ['a fold with a tab', FEED.replace('logie', '\r\n\tlogie')],
    ['a stray line', FEED.replace('RRULE', 'bring a hammer\r\nRRULE')],
    ['an invalid unused property', FEED.replace('RRULE', 'ATTENDEE;CN="Ana\r\nRRULE')],
    ['a property that extends a known name', FEED.replace('SUMMARY', 'SUMMARY-ALT:x\r\nSUMMARY')],
    ['a colon in a quoted parameter', FEED.replace('SUMMARY', 'SUMMARY;ALTREP="cid:a;b"')],
    ['blank date lists', FEED.replace('RRULE', 'EXDATE:\r\nRDATE:\r\nRRULE')],
    ['an alarm', FEED.replace('SUMMARY', 'BEGIN:VALARM\r\nSUMMARY:Wake\r\nEND:VALARM\r\nSUMMARY')],
    ['markup after the calendar', `${FEED}<!-- rendered in 4 ms -->`],
    ['an empty calendar before it', buildCalendar() + FEED],
  ])('%s gives the same classes', (_name, variant) => {
    expect(readText(variant).classes).toMatchObject([
      { date: '2027-03-01', start: 540, end: 600, title: 'Géologie' },
      { date: '2027-03-08', start: 540, end: 600, title: 'Géologie' },
    ]);
  });

  test('a fold inside a multibyte character keeps the character', () => {
    const bytes = Buffer.from(FEED);
    const index = bytes.indexOf('é') + 1;
    const folded = Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from('\r\n '),
      bytes.subarray(index),
    ]);
    expect(readText(folded).classes[0].title).toBe('Géologie');
  });
});

describe('incomplete and invalid feeds', () => {
  test('an empty calendar has no classes', () => {
    expect(readText(buildCalendar()).classes).toEqual([]);
  });

  test('a feed cut at any point is refused as truncated', () => {
    for (let length = 'BEGIN:VCALENDAR'.length; length < FEED.trimEnd().length; length += 1) {
      expectRefusal(FEED.slice(0, length), 'feed_truncated');
    }
  });

  test.each([
    ['an empty body', 'feed_not_calendar', ' \r\n'],
    ['a page that quotes a calendar', 'feed_not_calendar', `<pre>\n${FEED}</pre>`],
    ['a truncated second calendar', 'feed_truncated', FEED + FEED.slice(0, 60)],
    ['an event without END', 'feed_malformed', FEED.replace('END:VEVENT', '')],
    ['an event outside the calendar', 'feed_malformed', FEED + buildEvent(...MONDAY)],
    ['an unterminated parameter', 'feed_malformed', FEED.replace('DTSTART', 'DTSTART;TZID="a')],
    ['a feed without one valid time', 'feed_malformed', FEED.replaceAll('20270301', '1/3/2027')],
    ['deep nesting', 'feed_malformed', buildCalendar('BEGIN:X\n'.repeat(9) + 'END:X\n'.repeat(9))],
    [
      'excessive parameters',
      'feed_malformed',
      FEED.replace('SUMMARY', `SUMMARY${';A=B'.repeat(600)}`),
    ],
    ['excessive components', 'too_many_classes', buildCalendar('BEGIN:X\nEND:X\n'.repeat(20_001))],
    [
      'excessive listed dates',
      'too_many_classes',
      buildCalendar(buildEvent(...MONDAY, `RDATE:${'20270302,'.repeat(30_001)}`)),
    ],
  ])('%s is refused as %s', (_name, cause, text) => {
    expectRefusal(text, cause);
  });
});
