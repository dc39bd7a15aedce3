// Renders the app with React Native's own components, for behaviour that a browser does not have.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AccessibilityInfo, Appearance, RefreshControl } from 'react-native';
import { App } from '../../App';
import { writeAccountData, writeDeviceData } from '../../src/repositories/savedData';
import { createServices } from '../../src/services/services';
import {
  buildAvailability,
  buildFriendship,
  buildSession,
  CAMPUS,
  getInstant,
} from '../unit/support/builders';
import { createFakeAlerts } from '../unit/support/fakeAlerts';
import { createFakeServer } from '../unit/support/fakeServer';

jest.mock('../../src/screens/settings/BlockedScreen', () => ({
  BlockedScreen() {
    throw new Error('Simulated rendering error');
  },
}));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

let server;

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

function createTestServices(adapterOverrides = {}) {
  return createServices({
    campus: CAMPUS,
    clock: { now: () => Date.now() },
    loadBackend: async () => server.connect().backend,
    localAlerts: createFakeAlerts(),
    widgetHost: { publish: async () => {} },
    ...adapterOverrides,
  });
}

async function launchApp(adapterOverrides = {}) {
  render(<App services={createTestServices(adapterOverrides)} />);
  // One step each for the saved data, the navigators, the services and the first screen's requests.
  for (let step = 0; step < 4; step++) await advanceTime();
}

async function tapButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: getInstant('09:30') });
  getLinkingURL.mockReturnValue(null);
  server = createFakeServer();
  server.authUid = 'ada';
  server.friendships = [buildFriendship('ada', 'Ben')];
  server.presences = [{ profileId: 'Ben', ...buildAvailability(['09:00-10:00', '14:00-15:00']) }];
  const { profile } = server.addAccount('ada');
  const sessions = [buildSession('09:00-10:00'), buildSession('15:00-16:00')];

  await AsyncStorage.clear();
  await writeDeviceData({ user: { uid: 'ada', email: profile.email } });
  await writeAccountData('ada', { profile, timetable: { version: 'v1', sessions } });
});

test('Today is drawn from saved data before Firebase is loaded', async () => {
  const classCounts = [];
  await launchApp({
    loadBackend() {
      classCounts.push(screen.queryAllByTestId('class').length);
      return new Promise(() => {});
    },
  });

  expect(classCounts).toEqual([2]);
});

test('the first frame shows the current time in a process that started hours earlier', async () => {
  const services = createTestServices();
  await advanceTime();
  jest.setSystemTime(getInstant('15:15'));

  render(<App services={services} />);

  expect(screen.getByTestId('Now')).toHaveTextContent(/45 min left/);
});

test('pulling Today down syncs the timetable', async () => {
  await launchApp();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(server.calls).toMatchObject([{ name: 'syncTimetable', input: { trigger: 'manual' } }]);
});

test("a widget's link opens Friend detail from a cold start, and Back leads to Friends", async () => {
  getLinkingURL.mockReturnValue('campusapp://friend/Ben');
  await launchApp();
  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();

  await tapButton('Back');
  expect(screen.getByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test('a launch link does not open again when the app is mounted again', async () => {
  getLinkingURL.mockReturnValue('campusapp://friend/Ben');
  clearInitialURL.mockImplementationOnce(() => getLinkingURL.mockReturnValue(null));
  await launchApp();
  screen.unmount();
  await launchApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('the chosen theme also applies to what the system draws', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await writeDeviceData({ themePreference: 'dark' });
  await launchApp();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a pairing link shows the name in the confirm sheet', async () => {
  getLinkingURL.mockReturnValue(`campusapp://pair/${'t'.repeat(32)}`);
  const callFunction = jest.fn(async () => ({ state: 'accepted', name: 'Cy' }));
  await launchApp({ loadBackend: async () => ({ ...server.connect().backend, callFunction }) });

  expect(screen.getByRole('heading', { name: 'Cy' })).toBeOnTheScreen();
  expect(callFunction.mock.calls).toEqual([
    ['pairByToken', { token: 't'.repeat(32), confirm: false }],
  ]);
});

test('a crash in one screen offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp();
  await tapButton('Settings');
  await tapButton(/Blocked students/);
  await tapButton('Go back');
  consoleError.mockRestore();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a field error is announced to screen readers', async () => {
  await launchApp();
  await tapButton('Friends');
  await tapButton('Add by ID');
  fireEvent.changeText(screen.getByLabelText('Student ID'), 'ab');
  await advanceTime();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'A student ID is 6–12 letters or digits.',
  );
});

test('every switch has a label that VoiceOver and TalkBack can read', async () => {
  await launchApp();
  await tapButton('Settings');

  for (const { props } of screen.getAllByRole('switch')) {
    expect(props.accessibilityLabel).toEqual(expect.any(String));
  }
});

test('the next account starts onboarding at its first step', async () => {
  server.accounts.ada.profile = null;
  server.addAccount('ben').profile = null;
  await writeAccountData('ada', {
    profile: null,
    onboarding: { step: 'studentId', displayName: 'Ada' },
  });
  await launchApp({ requestGoogleIdToken: async () => 'ben' });
  await tapButton(/Use another account/);
  await tapButton(/Continue with Google/);

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('a late reply to a request does not close the screen that is open by then', async () => {
  let sendReply;
  const callFunction = () => new Promise((resolve) => (sendReply = resolve));
  await launchApp({ loadBackend: async () => ({ ...server.connect().backend, callFunction }) });
  await tapButton('Friends');
  await tapButton('Add by ID');
  fireEvent.changeText(screen.getByLabelText('Student ID'), 'S7654321');
  await advanceTime();
  for (const name of ['Send request', 'Back', 'My QR']) await tapButton(name);
  sendReply({ state: 'pending' });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'My QR' })).toBeOnTheScreen();
});

test('screens change without animation when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await launchApp();
  await tapButton(/Your status/);

  const stackScreens = screen.root.findAll(({ props }) => props.stackAnimation !== undefined);
  expect(new Set(stackScreens.map(({ props }) => props.stackAnimation))).toEqual(new Set(['none']));
});

test.each([
  ['Class', 'Week', /Algorithms/],
  ['My QR', 'Friends', 'My QR'],
  ['Scan', 'Friends', 'Scan'],
  ['Find a time', 'Friends', /Find a time/],
  ['Widgets', 'Settings', /Widgets/],
  ['What friends see', 'Settings', /What friends see/],
])('"%s" renders with native components', async (heading, tabName, buttonName) => {
  await launchApp();
  await tapButton(tabName);
  await tapButton(buttonName);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
