import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createBackend, type Backend } from './backend';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the package's types omit it.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function connectBackend(options: FirebaseOptions, functionsRegion: string): Backend {
  const app = initializeApp(options);
  return createBackend({
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  });
}
