import { advanceTime, createTestDevice } from '../support/testDevice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readAccountData, readDeviceData } from '../../../src/repositories/savedData';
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

  expect({ ...(await readDeviceData()), ...(await readAccountData('ada')) }).toEqual(expected);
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
