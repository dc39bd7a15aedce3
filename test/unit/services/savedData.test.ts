import { advanceTime, createTestDevice } from '../support/testDevice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readDeviceData, readFriendData, readOwnData } from '../../../src/repositories/savedData';
import { updateAccount } from '../../../src/store/appStore';
import { selectPhase, selectSessions } from '../../../src/store/selectors';
import { buildAvailability, buildFriendship, buildSession } from '../support/builders';
// Released phones hold this format. Never edit the sample; add one for each new version.
import version1Entries from './savedDataVersion1.json';

test('a version 1 sample opens whole', async () => {
  const entries = Object.entries(version1Entries);
  await AsyncStorage.multiSet(entries.map(([key, entry]) => [key, JSON.stringify(entry)]));
  const expected = Object.fromEntries(
    entries.map(([key, { value }]) => [key.split('/').at(-1), value]),
  );

  expect({
    ...(await readDeviceData()),
    ...(await readOwnData('ada')),
    ...(await readFriendData('ada')),
  }).toEqual(expected);
});

describe('with saved data', () => {
  let device;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    device = await createTestDevice();
    device.ada.sessions = [buildSession('09:00-10:00')];
    device.ada.pinnedIds = ['ben'];
    device.server.friendships = [buildFriendship('ada', 'ben')];
    device.server.presences = [{ profileId: 'ben', ...buildAvailability(['09:00-10:00']) }];
    await device.signIn();
  });

  test('the timetable is ready before the services start', async () => {
    device.terminate();
    await advanceTime(0);
    expect(selectPhase(device.getState())).toBe('ready');
    expect(selectSessions(device.getState())).toEqual(device.ada.sessions);
  });

  test('friend data is read only when hydration is completed', async () => {
    const expected = device.getState().account;
    device.terminate();
    await advanceTime(0);
    expect(device.getState().account.presences).toEqual({});

    await device.services.completeHydration();
    expect(device.getState().account).toEqual(expected);
  });

  test('a change on the first frame is saved', async () => {
    device.terminate();
    await advanceTime(0);
    updateAccount(device.services.store, 'ada', { changesDismissedAt: 7 });
    await device.services.completeHydration();
    await advanceTime(0);
    expect(await readOwnData('ada')).toMatchObject({ changesDismissedAt: 7 });
  });

  test('a process that ends on the first frame leaves the friend data saved', async () => {
    const expected = await readFriendData('ada');
    device.terminate();
    await advanceTime(0);
    updateAccount(device.services.store, 'ada', { changesDismissedAt: 7 });
    await advanceTime(0);
    expect(await readFriendData('ada')).toEqual({ ...expected, pinnedIds: ['ben'] });
  });

  describe.each(['profile', 'timetable', 'friendships', 'pinnedIds', 'presences'])(
    'a damaged "%s" entry',
    (field) => {
      test.each([
        ['truncated JSON', '{"version":1,"val'],
        ['a value of the wrong shape', '{"version":1,"value":[{"sessions":7}]}'],
      ])('with %s is fetched again', async (_, damagedJson) => {
        const expected = device.getState().account[field];
        await AsyncStorage.setItem(`quadtime/accounts/ada/${field}`, damagedJson);
        await device.restart();
        expect(device.getState().account[field]).not.toEqual(expected);

        await advanceTime();
        expect(device.getState().account[field]).toEqual(expected);
      });
    },
  );
});
