import { DEFAULT_PROFILE_SETTINGS } from '../../../src/constants/defaults';
import { planAlerts } from '../../../src/domain/alertPlan';
import { buildSession, getInstant, TIMEZONE, WEDNESDAY } from '../support/builders';

function planAt(time, sessions, preferences = {}) {
  return planAlerts(
    sessions,
    { ...DEFAULT_PROFILE_SETTINGS, ...preferences },
    getInstant(time),
    TIMEZONE,
  );
}

test('an alert fires 5 minutes before a class and names the room', () => {
  expect(planAt('09:30', [buildSession('11:00-12:00')])).toMatchObject([
    {
      fireAt: getInstant('10:55'),
      title: 'Algorithms starts in 5 minutes',
      body: '11:00–12:00 · B-204',
    },
  ]);
});

test('an alert whose time has passed is not planned', () => {
  expect(planAt('10:56', [buildSession('11:00-12:00')])).toEqual([]);
});

test('only the next 60 alerts are planned', () => {
  const alerts = planAt('08:00', [
    buildSession('09:00-10:00', { validTo: '2027-12-28' }),
    buildSession('11:00-12:00', { validTo: '2027-12-28' }),
  ]);
  expect(alerts).toHaveLength(60);
  expect(alerts.at(-1).fireAt).toBe(getInstant('10:55', '2027-08-03'));
});

test('alerts keep campus time across a clock change', () => {
  const alerts = planAt('08:00', [
    buildSession('09:00-10:00', { validFrom: '2027-03-23', validTo: '2027-03-30' }),
  ]);
  expect(alerts.map(({ fireAt }) => fireAt)).toEqual([
    Date.parse('2027-03-23T08:55Z'),
    Date.parse('2027-03-30T07:55Z'),
  ]);
});

test('a class that crosses midnight has one alert', () => {
  const sessions = [
    buildSession('22:00-24:00'),
    buildSession('00:00-01:00', { validFrom: WEDNESDAY }),
  ];
  expect(planAt('09:30', sessions)).toHaveLength(1);
});

test("the evening summary lists tomorrow's classes and opens that day", () => {
  const sessions = [
    buildSession('09:00-10:00', { validFrom: WEDNESDAY }),
    buildSession('14:00-15:00', { validFrom: WEDNESDAY, title: 'Statistics' }),
  ];
  expect(
    planAt('09:30', sessions, { notifyBeforeClass: false, notifyEveningSummary: true }),
  ).toMatchObject([
    {
      fireAt: getInstant('20:00'),
      title: 'Tomorrow: 2 classes',
      body: '09:00 Algorithms, 14:00 Statistics',
      link: 'campusapp://day/2027-01-13',
    },
  ]);
});
