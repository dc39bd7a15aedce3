import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { openDatabase } from '../../functions/src/database';
import { ADMIN_APP_OPTIONS, EMULATOR_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from './environment';

// Set here too, so that a process started outside the launcher can reach only the emulators.
Object.assign(process.env, EMULATOR_ENVIRONMENT, LOOPBACK_ENVIRONMENT);

/** Bypasses the security rules. It belongs to the default app, which functions/src also uses. */
export const adminDatabase = openDatabase(getFirestore(initializeApp(ADMIN_APP_OPTIONS)));
