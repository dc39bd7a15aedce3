import firebaseConfig from '../test/firebase.json';

const { emulators } = firebaseConfig;

/** The `demo-` prefix stops Firebase's tools from contacting any hosted service. */
export const PROJECT_ID = 'demo-quadtime';
export const HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebSocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
};
export const CONTROL_PORT = 4600;
export const PORTAL_PORT = 4601;
/** Expo's development server. */
export const APP_PORT = 8081;
/** The static export that the browser tests load. */
export const EXPORTED_APP_PORT = 4602;

export const AUTH_URL = `http://${HOST}:${EMULATOR_PORTS.auth}`;
export const CONTROL_URL = `http://${HOST}:${CONTROL_PORT}`;
export const PORTAL_URL = `http://${HOST}:${PORTAL_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const EXPORTED_APP_URL = `http://${HOST}:${EXPORTED_APP_PORT}`;

export function getFunctionUrl(region: string, functionName: string): string {
  return `http://${HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${region}/${functionName}`;
}
