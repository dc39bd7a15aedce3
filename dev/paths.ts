import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
/** The Firebase project that the emulators run. It is rebuilt at each start. */
export const BACKEND_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/backend');
export const EMULATOR_LOG_PATH = path.join(BACKEND_DIRECTORY, 'emulators.log');
export const CLOCK_OFFSET_PATH = path.join(BACKEND_DIRECTORY, 'clock-offset.txt');
export const EXPORTED_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/web');
