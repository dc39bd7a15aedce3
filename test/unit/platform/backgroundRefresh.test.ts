import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundRefresh } from '../../../src/platform/backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const warn = jest.spyOn(console, 'warn');

function getDefinedTask() {
  const [name, run] = jest.mocked(defineTask).mock.lastCall;
  return { name, run };
}

beforeEach(() => {
  jest.clearAllMocks();
  warn.mockImplementation(() => {});
  jest.mocked(registerTaskAsync).mockResolvedValue();
});

test('the task is defined synchronously and registered at the shortest interval', () => {
  registerBackgroundRefresh(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith(getDefinedTask().name, { minimumInterval: 15 });
});

test('a background run calls the refresh and reports success', async () => {
  const refresh = jest.fn().mockResolvedValue(undefined);
  registerBackgroundRefresh(refresh);

  await expect(getDefinedTask().run()).resolves.toBe(BackgroundTaskResult.Success);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a failed refresh is reported to the system as a failure', async () => {
  registerBackgroundRefresh(() => Promise.reject(new Error('offline')));

  await expect(getDefinedTask().run()).resolves.toBe(BackgroundTaskResult.Failed);
});

test('a refused registration is logged and does not stop the app', async () => {
  const error = new Error('Background tasks are restricted');
  jest.mocked(registerTaskAsync).mockRejectedValue(error);

  registerBackgroundRefresh(jest.fn());
  await new Promise(setImmediate);

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
