import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCalendar, buildEvent, MONDAY, TIMEZONE } from './feedFixtures';

const SCRIPT_PATH = join(__dirname, '../../../scripts/checkPortal.ts');
const DEFAULT_OPTIONS = ['--campus=campus.json', '--settings=portal.json', '--from=2027-03-01'];
const FILES = {
  'feed.ics': buildCalendar(
    buildEvent(...MONDAY, 'SUMMARY:Optics with Reyes', 'LOCATION:B12', 'RRULE:FREQ=WEEKLY;COUNT=2'),
  ),
  'login.ics': '<html>Sign in</html>',
  'portal.json': JSON.stringify({
    patterns: { lecturer: [{ sources: ['summary'], regex: 'with (.+)' }] },
  }),
  'campus.json': JSON.stringify({
    name: 'Test University',
    timezone: TIMEZONE,
    emailDomains: ['example.edu'],
    openingHours: { start: '08:00', end: '20:00' },
    closures: [{ name: 'Reading week', from: '2027-03-08', to: '2027-03-12' }],
  }),
};

let inputDirectory: string;

beforeAll(() => {
  inputDirectory = mkdtempSync(join(tmpdir(), 'check-portal-'));
  for (const [name, text] of Object.entries(FILES)) writeFileSync(join(inputDirectory, name), text);
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runCommand(...args: string[]) {
  return spawnSync(process.execPath, ['--import=tsx', SCRIPT_PATH, ...DEFAULT_OPTIONS, ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: inputDirectory },
  });
}

test('--json prints the classes and the skipped entries under the given settings', () => {
  expect(JSON.parse(runCommand('feed.ics', '--json').stdout)).toEqual({
    classes: [
      {
        start: '2027-03-01T08:00:00.000Z',
        end: '2027-03-01T09:00:00.000Z',
        courseCode: '',
        title: 'Optics with Reyes',
        kind: 'other',
        room: 'B12',
        lecturer: 'Reyes',
      },
    ],
    skipped: [
      { reason: 'closure', summary: 'Optics with Reyes', start: '2027-03-08T08:00:00.000Z' },
    ],
    unknownTimezones: [],
  });
});

test('the text report has a row for each class and each skipped entry', () => {
  const { stdout } = runCommand('feed.ics');
  expect(stdout).toMatch(/2027-03-01.*Mon 09:00–10:00.*Optics with Reyes.*B12/);
  expect(stdout).toMatch(/2027-03-08.*Recurs during a closure/);
});

test('a refused feed exits with 1 and a JSON error', () => {
  const { status, stdout } = runCommand('login.ics', '--json');
  expect([status, JSON.parse(stdout)]).toEqual([
    1,
    { error: expect.stringContaining('VCALENDAR') },
  ]);
});

test.each([
  [[], 'Expected one FILE'],
  [['absent.ics'], 'Cannot read absent.ics'],
  [['feed.ics', '--to=1/4/2027'], '--to "1/4/2027" is not a date'],
  [['feed.ics', '--to=2027-02-01'], 'is after --to'],
  [['feed.ics', '--timezone=Paris'], 'not an IANA time zone'],
  [['feed.ics', '--settings=feed.ics'], 'feed.ics is not valid JSON'],
])('%j exits with 1 and "%s"', (args, message) => {
  expect(runCommand(...args)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

test('--help prints the usage', () => {
  expect(runCommand('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Usage:'),
  });
});
