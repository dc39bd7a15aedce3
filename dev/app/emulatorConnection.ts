import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createBackend, type Backend } from '../../src/repositories/backend';
import { AUTH_URL, EMULATOR_PORTS, HOST, PROJECT_ID } from '../addresses';

export function connectEmulators(functionsRegion: string): Backend {
  // The Auth emulator accepts any API key.
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: PROJECT_ID });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, functionsRegion);
  // Without `disableWarnings`, the SDK draws a banner over the tab bar.
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, EMULATOR_PORTS.functions);
  return createBackend({ auth, firestore, functions });
}
