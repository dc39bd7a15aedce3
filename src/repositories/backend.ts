import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { CallableInput, CallableName, CallableOutput } from '../types/callables';
import { createAuthRepository, type AuthRepository } from './authRepository';
import { awaitReply } from './firebaseErrors';
import { createMutationRepository, type MutationRepository } from './mutationRepository';
import { createQueryRepository, type QueryRepository } from './queryRepository';

/** Covers a cold start and two portal requests of 15 s each. */
const CALLABLE_TIMEOUT_MS = 40_000;

interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that the app asks of Firebase. */
export interface Backend extends AuthRepository, QueryRepository, MutationRepository {
  callFunction: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>;
  /** On a phone, Firestore cannot detect a returning network and would wait up to 90 s to retry. */
  restartNetwork: () => Promise<void>;
}

export function createBackend({ auth, firestore, functions }: FirebaseConnection): Backend {
  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name);
    return (await awaitReply(callable(input), CALLABLE_TIMEOUT_MS)).data;
  }

  return {
    ...createAuthRepository(auth),
    ...createQueryRepository(firestore),
    ...createMutationRepository(firestore),
    callFunction,
    restartNetwork: () =>
      awaitReply(disableNetwork(firestore).then(() => enableNetwork(firestore))),
  };
}
