import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CampusSettings } from '../../src/types/campus';
import type { Instant } from '../../src/types/time';
import { openDatabase, type Database } from './database';
import type { Portal } from './portal/portal';

/** The server side of `PushChannel`. An operator implements it for their push vendor. */
export interface PushSender {
  send(token: string, title: string, body: string): Promise<void>;
}

/** What an entry point hands in. */
export interface ServerAdapters {
  campus: CampusSettings;
  portal: Portal;
  now: () => Instant;
  /** Returns the HMAC key for student IDs. A secret is readable only while a function runs. */
  getHashKey: () => string;
  pushSender?: PushSender;
}

/** The dependencies of every handler. */
export interface ServerContext extends ServerAdapters {
  database: Database;
  auth: Auth;
}

export function createContext(adapters: ServerAdapters): ServerContext {
  return { ...adapters, database: openDatabase(getFirestore()), auth: getAuth() };
}
