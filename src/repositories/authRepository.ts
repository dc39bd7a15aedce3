import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { SignedInUser } from '../types/account';
import type { Unsubscribe } from '../types/subscriptions';
import { awaitReply } from './firebaseErrors';

export interface AuthRepository {
  signIn: (googleIdToken: string) => Promise<SignedInUser & { displayName: string }>;
  signOut: () => Promise<void>;
  /** Resolves to the uid that requests are sent as, once the saved session is restored. */
  getUid: () => Promise<string | null>;
  watchUid: (listener: (uid: string | null) => void) => Unsubscribe;
}

export function createAuthRepository(auth: Auth): AuthRepository {
  return {
    async signIn(googleIdToken) {
      const credential = GoogleAuthProvider.credential(googleIdToken);
      const { user } = await awaitReply(signInWithCredential(auth, credential));
      return { uid: user.uid, email: user.email ?? '', displayName: user.displayName ?? '' };
    },
    signOut: () => signOut(auth),
    async getUid() {
      await awaitReply(auth.authStateReady());
      return auth.currentUser?.uid ?? null;
    },
    watchUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
