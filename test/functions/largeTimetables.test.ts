import { addDays } from '../../src/domain/calendar';
import { START_DATE, startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCaller } from './support/callers';
import { EXAM, syncAfterDelay } from './support/timetables';

let server: InProcessServer;

beforeEach(async () => {
  server = await startInProcessServer();
});
afterEach(() => server.close());

function buildDistinctClasses(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...EXAM,
    title: `Paper ${index}`,
    date: addDays(START_DATE, index % 300),
  }));
}

test('2,000 sessions and their version are written in one commit', async () => {
  const student = await createVerifiedCaller(server, { classes: buildDistinctClasses(2000) });
  await syncAfterDelay(server, student);

  const sessions = await server.database.sessions.select().get();
  const profile = await server.database.profiles.doc(student.uid).get();
  const commitTimes = new Set(sessions.docs.map(({ updateTime }) => updateTime.valueOf()));
  expect(sessions.size).toBe(2000);
  expect([...commitTimes]).toEqual([profile.updateTime?.valueOf()]);
});

test('a timetable too large for one commit is refused whole', async () => {
  const student = await createVerifiedCaller(server, { classes: buildDistinctClasses(8000) });
  expect(await syncAfterDelay(server, student)).toMatchObject({ cause: 'too_many_classes' });
  expect(await student.readSessions()).toEqual([]);
});
