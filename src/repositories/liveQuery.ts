import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { getRetryDelay } from '../domain/backoff';
import type { Unsubscribe } from '../types/subscriptions';
import { awaitReply } from './firebaseErrors';

/** A server-side value. It never yields cached or unconfirmed data, which may be empty or wrong. */
export interface LiveQuery<Value> {
  /** `onInterrupt` is called when the last value can no longer be assumed current. */
  watch: (onValue: (value: Value) => void, onInterrupt?: () => void) => Unsubscribe;
  read: () => Promise<Value>;
}

type Subscribe<Snapshot> = (
  onNext: (snapshot: Snapshot) => void,
  onError: () => void,
) => Unsubscribe;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createLiveQuery<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  subscribe: Subscribe<Snapshot>,
  toValue: (snapshot: Snapshot) => Value,
): LiveQuery<Value> {
  const watch: LiveQuery<Value>['watch'] = (onValue, onInterrupt) => {
    let failureCount = 0;
    let cancel = subscribe(handleSnapshot, handleError);

    function handleSnapshot(snapshot: Snapshot): void {
      if (snapshot.metadata.fromCache) {
        onInterrupt?.();
      } else if (!snapshot.metadata.hasPendingWrites) {
        failureCount = 0;
        onValue(toValue(snapshot));
      }
    }

    // Firestore terminates a listener on any error, so it has to be created again.
    function handleError(): void {
      failureCount += 1;
      const timer = setTimeout(() => {
        cancel = subscribe(handleSnapshot, handleError);
      }, getRetryDelay(failureCount));
      cancel = () => clearTimeout(timer);
      onInterrupt?.();
    }

    return () => cancel();
  };

  async function read(): Promise<Value> {
    let unsubscribe: Unsubscribe | undefined;
    const firstValue = new Promise<Value>((resolve) => {
      unsubscribe = watch(resolve);
    });
    try {
      return await awaitReply(firstValue);
    } finally {
      unsubscribe?.();
    }
  }

  return { watch, read };
}

/** `toValue` receives undefined when the document does not exist. */
export function queryDocument<Document, Value>(
  reference: DocumentReference,
  toValue: (document: Document | undefined) => Value,
): LiveQuery<Value> {
  return createLiveQuery<DocumentSnapshot, Value>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => toValue(snapshot.data() as Document | undefined),
  );
}

export function queryDocuments<Document>(query: Query): LiveQuery<Document[]> {
  return createLiveQuery<QuerySnapshot, Document[]>(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => snapshot.docs.map((document) => document.data() as Document),
  );
}
