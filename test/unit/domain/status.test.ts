import { createOverride, getStatus, toPublishedStatus } from '../../../src/domain/status';
import { describeLastSeen, describeStatus } from '../../../src/domain/statusText';
import { buildAvailability, getInstant, TIMEZONE, WEDNESDAY } from '../support/builders';

const THREE_CLASSES = buildAvailability(['09:00-10:00', '11:00-12:00', '15:00-16:00']);

function describeAt(presence, time, date?) {
  const now = getInstant(time, date);
  return describeStatus(getStatus(presence, now, TIMEZONE), now, TIMEZONE);
}

test.each([
  ['08:00', 'Not on campus', 'until 09:00'],
  ['09:30', 'In Class', 'until 10:00'],
  ['10:00', 'Free', 'until 11:00'],
  ['12:10', 'Free', 'until 15:00'],
  ['12:30', 'Lunch', 'until 13:30'],
  ['16:00', 'Not on campus', null],
])('at %s the status is %s %s', (time, label, untilText) => {
  expect(describeAt(THREE_CLASSES, time)).toMatchObject({ label, untilText });
});

test('back-to-back classes say when the student is free', () => {
  const presence = buildAvailability(['09:00-10:00', '10:00-11:00', '10:30-12:00']);
  expect(describeAt(presence, '09:30')).toMatchObject({
    untilText: 'until 10:00',
    freeAtText: 'free at 12:00',
  });
});

test.each([
  ['outside the outlook', THREE_CLASSES, 'Unknown'],
  ['before a first sync', buildAvailability([], { outlook: null }), 'Unknown'],
  ['before presence is read', undefined, 'Unknown'],
  ['with sharing off', 'hidden', 'Hidden'],
])('%s the status is not guessed', (_, presence, label) => {
  expect(describeAt(presence, '12:45', '2027-01-20')).toMatchObject({ label, untilText: null });
});

describe('Free now', () => {
  const manualLunch = { status: 'lunch', expiresAt: getInstant('14:00') };

  test.each([
    ['includes lunch between classes', THREE_CLASSES, true],
    ['includes lunch that was set by hand', buildAvailability([], { override: manualLunch }), true],
    ['excludes lunch after the last class', buildAvailability(['09:00-10:00']), false],
    ['excludes lunch on a day without classes', buildAvailability([]), false],
  ])('%s', (_, presence, expected) => {
    expect(getStatus(presence, getInstant('12:45'), TIMEZONE).isFreeNow).toBe(expected);
  });
});

describe('createOverride', () => {
  test('expires on a whole minute', () => {
    expect(createOverride('lunch', 30, getInstant('09:30') + 20_000).expiresAt).toBe(
      getInstant('10:00'),
    );
  });

  test('lasts at most 24 hours', () => {
    expect(createOverride('free', 5000, getInstant('09:30')).expiresAt).toBe(
      getInstant('09:30', WEDNESDAY),
    );
  });
});

test('an unknown status is published as null', () => {
  const now = getInstant('09:30');
  expect(toPublishedStatus(getStatus(undefined, now, TIMEZONE), now).status).toBeNull();
});

test.each([
  ['is absent at 10 minutes', getInstant('09:40'), false, null],
  ['shows after 10 minutes', getInstant('09:41'), false, 'last seen 09:30'],
  ['shows at once when disconnected', getInstant('09:31'), true, 'last seen 09:30'],
  ['names yesterday', getInstant('08:00', WEDNESDAY), false, 'last seen yesterday 09:30'],
  ['names an earlier day', getInstant('08:00', '2027-01-15'), false, 'last seen Tue 12 Jan 09:30'],
])('"last seen" %s', (_, now, isDisconnected, expected) => {
  const confirmedAt = getInstant('09:30');
  expect(describeLastSeen({ confirmedAt, isDisconnected, now, timezone: TIMEZONE })).toBe(expected);
});
