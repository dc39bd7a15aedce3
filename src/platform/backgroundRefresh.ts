import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system persists this name across app updates. */
const TASK_NAME = 'background-refresh';
/** The shortest interval that the platforms accept. The system may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Asks the system to call `refresh` periodically. Call it from the entry module's top level: a
 * background launch may mount no component, and drops any task that is not defined by then.
 */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('The background refresh failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn('Registering the background refresh failed', error),
  );
}
