import { mock } from 'node:test';
import {
  DocumentReference,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

/** Firestore bills one read for each document returned, and one for a query that returns none. */
function countBilledReads(result: unknown) {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

/** Counts the Firestore operations that this process makes while `action` runs. */
export async function countOperations(action: () => Promise<unknown>) {
  const readSpies = [
    mock.method(DocumentReference.prototype, 'get'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  // Transactions and single-document writes both go through a WriteBatch.
  const writeSpies = (['create', 'set', 'update', 'delete'] as const).map((name) =>
    mock.method(WriteBatch.prototype, name),
  );
  try {
    await action();
    const results = await Promise.all(
      readSpies.flatMap((spy) => spy.mock.calls.map((call): unknown => call.result)),
    );
    return {
      readCount: results.reduce<number>((total, result) => total + countBilledReads(result), 0),
      queryCount: results.filter((result) => result instanceof QuerySnapshot).length,
      writeCount: writeSpies.reduce((total, spy) => total + spy.mock.callCount(), 0),
    };
  } finally {
    mock.reset();
  }
}
