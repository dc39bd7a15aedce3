import {
  createStudent,
  getServerTime,
  parseTestTime,
  readPresence,
  setServerTime,
  TEST_TIME,
} from '../support';

let originalOffset: number;

beforeAll(async () => {
  originalOffset = (await getServerTime()) - Date.now();
});

afterAll(() => setServerTime(Date.now() + originalOffset));

test('moving the dev clock to another date rolls the outlooks', async () => {
  await setServerTime(TEST_TIME);
  const student = await createStudent();
  await setServerTime(parseTestTime('2027-03-02 10:00'));
  expect((await readPresence(student)).outlook).toMatchObject({
    from: '2027-03-01',
    to: '2027-03-16',
  });
});
