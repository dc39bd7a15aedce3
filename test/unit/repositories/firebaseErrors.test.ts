import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { awaitReply } from '../../../src/repositories/firebaseErrors';

test.each([
  ['a rules refusal', new FirebaseError('permission-denied', ''), 'not_permitted'],
  ['a transaction conflict', new FirebaseError('failed-precondition', ''), 'unreachable'],
  ['a function that is not deployed', new FunctionsError('not-found'), 'not_permitted'],
  ['a failed request to a function', new FunctionsError('internal'), 'unreachable'],
  [
    "a callable's refusal",
    new FunctionsError('failed-precondition', '', { reason: 'own_code' }),
    'own_code',
  ],
  [
    "a newer server's refusal",
    new FunctionsError('failed-precondition', '', { reason: 'new' }),
    'not_permitted',
  ],
  [
    'a sign-in without a network',
    new FirebaseError('auth/network-request-failed', ''),
    'unreachable',
  ],
  ['a refused credential', new FirebaseError('auth/invalid-credential', ''), 'sign_in_refused'],
  ['a programming error', new TypeError('x is undefined'), 'unexpected'],
])('%s is translated to its failure reason', async (_, error, reason) => {
  await expect(awaitReply(Promise.reject(error))).rejects.toMatchObject({ reason });
});

test('a request that never settles times out as unreachable', async () => {
  await expect(awaitReply(new Promise(() => {}), 1)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});
