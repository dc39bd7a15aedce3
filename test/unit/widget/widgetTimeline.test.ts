import { buildWidgetTimelines, getCurrentContent } from '../../../src/domain/widgetTimeline';
import {
  ADA,
  BEN,
  createFriend,
  createSession,
  getInstant,
  PUBLISHED_AT,
  SOURCE,
  THURSDAY,
  TIMEZONE,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';

function buildTimelines(overrides = {}) {
  return buildWidgetTimelines({ ...SOURCE, ...overrides }, PUBLISHED_AT, TIMEZONE);
}

function getContent(timeline, date = TUESDAY, time = '09:30') {
  return getCurrentContent(timeline, getInstant(date, time));
}

describe('friends timeline', () => {
  test.each([
    [TUESDAY, '09:59', 'In Class', 'until 10:00, then Free'],
    [TUESDAY, '10:00', 'Free', 'until 11:00, then In Class'],
    [TUESDAY, '18:00', 'Not on campus', ''],
    [WEDNESDAY, '08:00', 'Not on campus', 'until 09:00, then In Class'],
    [WEDNESDAY, '09:00', 'In Class', 'until 10:30, then Not on campus'],
  ])('one saved timeline shows, on %s at %s, %s', (date, time, label, untilAndNextText) => {
    const { body } = getContent(buildTimelines().friends, date, time);

    expect(body.rows[0]).toMatchObject({ name: 'Ada', label, untilAndNextText });
  });

  test('a row has a spoken label and a link to its friend', () => {
    expect(getContent(buildTimelines().friends).body.rows[0]).toMatchObject({
      accessibilityLabel: 'Ada, In Class, until 10:00, then Free',
      link: 'campusapp://friend/ada',
    });
  });

  test('only the first four pins are shown, in pin order', () => {
    const pinnedFriends = ['Eve', 'Dev', 'Cy', 'Ben', 'Ada'].map((name) => createFriend(name));

    const { body } = getContent(buildTimelines({ pinnedFriends }).friends);

    expect(body.rows.map(({ name }) => name)).toEqual(['Eve', 'Dev', 'Cy', 'Ben']);
  });

  test('back-to-back classes say when the friend is free', () => {
    const friend = createFriend('Cy', [
      createSession(TUESDAY, '09:00', '10:00'),
      createSession(TUESDAY, '10:00', '12:00'),
    ]);

    const { body } = getContent(buildTimelines({ pinnedFriends: [friend] }).friends);

    expect(body.rows[0].untilAndNextText).toBe('until 10:00, free at 12:00');
  });

  test('an override expires without the app running', () => {
    const override = { status: 'lunch', expiresAt: getInstant(TUESDAY, '09:45') };
    const friend = { ...ADA, presence: { ...ADA.presence, override } };

    const { friends } = buildTimelines({ pinnedFriends: [friend] });

    expect(getContent(friends, TUESDAY, '09:44').body.rows[0].label).toBe('Lunch');
    expect(getContent(friends, TUESDAY, '09:45').body.rows[0].label).toBe('In Class');
  });

  test('no entry holds a time of a friend who has sharing off', () => {
    const { friends } = buildTimelines({ pinnedFriends: [{ ...ADA, presence: 'hidden' }] });

    expect(getContent(friends).body.rows[0].label).toBe('Hidden');
    expect(JSON.stringify(friends)).not.toMatch(/until \d/);
  });

  test('a friend whose presence is unread is Unknown, with no "as of" time', () => {
    const friend = { ...ADA, presence: undefined, confirmedAt: undefined };

    const content = getContent(buildTimelines({ pinnedFriends: [friend] }).friends);

    expect(content).toMatchObject({ caption: '', body: { rows: [{ label: 'Unknown' }] } });
  });

  test('"as of" is the oldest confirmation among the friends shown', () => {
    const pinnedFriends = [ADA, { ...BEN, confirmedAt: getInstant(TUESDAY, '08:15') }];

    expect(getContent(buildTimelines({ pinnedFriends }).friends).caption).toBe('as of 08:15');
  });

  test('"as of" names the day from midnight on, even if no status changes', () => {
    const { friends } = buildTimelines({ pinnedFriends: [{ ...ADA, presence: 'hidden' }] });

    expect(getContent(friends, WEDNESDAY, '00:00').caption).toBe('as of yesterday 09:30');
  });

  test('with no pins, the only entry says "Pin friends in the app"', () => {
    const { friends } = buildTimelines({ pinnedFriends: [] });

    expect(friends.map(({ content }) => content.body.message)).toEqual(['Pin friends in the app']);
  });
});

describe('Now and Next timeline', () => {
  test.each([
    [TUESDAY, '09:59', 'Now, Algorithms, until 10:00, B12', 'Next, Databases, 11:00, Lab 3'],
    [TUESDAY, '10:00', 'Now, No class', 'Next, Databases, 11:00, Lab 3'],
    [TUESDAY, '23:59', 'Now, No class', 'Next, Networks, tomorrow 09:00, A1'],
    [WEDNESDAY, '00:00', 'Now, No class', 'Next, Networks, 09:00, A1'],
    [WEDNESDAY, '10:30', 'Now, No class', 'Next, No more classes'],
  ])('on %s at %s it reads "%s" and "%s"', (date, time, nowLabel, nextLabel) => {
    const { body } = getContent(buildTimelines().nowAndNext, date, time);

    expect(body.rows.map((row) => row.accessibilityLabel)).toEqual([nowLabel, nextLabel]);
  });

  test('a clash is counted beside the room', () => {
    const sessions = [...SOURCE.sessions, createSession(TUESDAY, '09:15', '10:15')];

    const { body } = getContent(buildTimelines({ sessions }).nowAndNext);

    expect(body.rows[0].detailText).toBe('B12 · +1 more');
  });

  test('before the first sync it asks for one', () => {
    const { body } = getContent(buildTimelines({ sessions: null }).nowAndNext);

    expect(body.message).toBe('Sync your timetable in the app');
  });
});

describe.each(['friends', 'nowAndNext'])('%s timeline limits', (kind) => {
  test('after 48 hours it asks to open the app', () => {
    const timeline = buildTimelines()[kind];

    expect(getContent(timeline, THURSDAY, '09:29').body.type).not.toBe('message');
    expect(getContent(timeline, THURSDAY, '09:30').body.message).toBe('Open Quadtime to refresh');
  });

  test('when signed out, the only entry asks to sign in', () => {
    const timeline = buildWidgetTimelines(null, PUBLISHED_AT, TIMEZONE)[kind];

    expect(timeline.map(({ content }) => content.body.message)).toEqual(['Sign in to Quadtime']);
  });

  test('a clock set before the first entry shows the first entry', () => {
    const timeline = buildTimelines()[kind];

    expect(getContent(timeline, TUESDAY, '07:00')).toBe(timeline[0].content);
  });
});
