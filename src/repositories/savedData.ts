import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { EMPTY_DEVICE, EMPTY_FRIEND_DATA, EMPTY_OWN_DATA } from '../constants/defaults';
import { Failure } from '../domain/failure';
import type { AccountData, DeviceData, FriendData, OwnData } from '../types/account';
import {
  ACCOUNT_SCHEMAS,
  DEVICE_SCHEMAS,
  SAVED_DATA_VERSION,
  type FieldSchemas,
} from './savedDataSchema';

// Each field is one AsyncStorage entry, `{ version, value }`, under its owner's key prefix.
const DEVICE_PREFIX = 'quadtime/device/';
const ACCOUNTS_PREFIX = 'quadtime/accounts/';

function getAccountPrefix(uid: string): string {
  return `${ACCOUNTS_PREFIX}${uid}/`;
}

/** Returns `fallback` when the entry is missing, unreadable or invalid. */
async function readField<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  fallback: Value,
): Promise<Value> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return fallback;
    const entrySchema = v.object({ version: v.literal(SAVED_DATA_VERSION), value: v.unknown() });
    return v.parse(schema, v.parse(entrySchema, JSON.parse(json)).value);
  } catch {
    console.warn(`Ignoring damaged saved data at key "${key}"`);
    return fallback;
  }
}

/** Reads the fields that `defaults` has. */
async function readFields<Data extends object>(
  prefix: string,
  schemas: FieldSchemas<Data>,
  defaults: Data,
): Promise<Data> {
  const data = { ...defaults };
  const fields = Object.keys(defaults) as (keyof Data & string)[];
  await Promise.all(
    fields.map(async (field) => {
      data[field] = await readField(prefix + field, schemas[field], defaults[field]);
    }),
  );
  return data;
}

async function writeFields(prefix: string, fields: Record<string, unknown>): Promise<void> {
  const entries = Object.entries(fields).map(([field, value]): [string, string] => [
    prefix + field,
    JSON.stringify({ version: SAVED_DATA_VERSION, value }),
  ]);
  if (entries.length === 0) return;
  try {
    await AsyncStorage.multiSet(entries);
  } catch (cause) {
    throw new Failure('storage_failed', { cause });
  }
}

export function readDeviceData(): Promise<DeviceData> {
  return readFields(DEVICE_PREFIX, DEVICE_SCHEMAS, EMPTY_DEVICE);
}

export function writeDeviceData(fields: Partial<DeviceData>): Promise<void> {
  return writeFields(DEVICE_PREFIX, fields);
}

export function readOwnData(uid: string): Promise<OwnData> {
  return readFields<OwnData>(getAccountPrefix(uid), ACCOUNT_SCHEMAS, EMPTY_OWN_DATA);
}

export function readFriendData(uid: string): Promise<FriendData> {
  return readFields<FriendData>(getAccountPrefix(uid), ACCOUNT_SCHEMAS, EMPTY_FRIEND_DATA);
}

export function writeAccountData(uid: string, fields: Partial<AccountData>): Promise<void> {
  return writeFields(getAccountPrefix(uid), fields);
}

/** Erases the data of every account, except the write queue of the uid `retainQueueOf`. */
export async function eraseAccountData(options: { retainQueueOf: string | null }): Promise<void> {
  const retainedKey = options.retainQueueOf && `${getAccountPrefix(options.retainQueueOf)}queue`;
  const keys = await AsyncStorage.getAllKeys();
  const erasedKeys = keys.filter((key) => key.startsWith(ACCOUNTS_PREFIX) && key !== retainedKey);
  if (erasedKeys.length > 0) await AsyncStorage.multiRemove(erasedKeys);
}
