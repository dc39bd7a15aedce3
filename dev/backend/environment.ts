import { EMULATOR_PORTS, HOST, PROJECT_ID } from '../addresses';
import { CLOCK_OFFSET_PATH } from '../paths';

/** Directs Firebase's server SDKs to the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${EMULATOR_PORTS.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${EMULATOR_PORTS.tasks}`,
  // Bundled functions run from another directory, so they cannot compute this path.
  CLOCK_OFFSET_PATH,
};

/** Disables the metadata server probe, update checks, telemetry and local network discovery. */
export const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Without `serviceAccountId`, enqueuing a task requests one from the cloud metadata server. */
export const ADMIN_APP_OPTIONS = { projectId: PROJECT_ID, serviceAccountId: 'dev@example.com' };
