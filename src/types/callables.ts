import type { FriendshipTarget, RequestResponse } from './friends';
import type { SyncOutcome } from './sync';

interface Callable<Request, Response = null> {
  request: Request;
  response: Response;
}

export interface FriendshipResult {
  state: 'pending' | 'accepted';
}

/** Every callable function. A refusal is an `HttpsError` whose `details` are `FailureDetails`. */
export interface Callables {
  verifyStudentId: Callable<{ displayName: string; studentId: string; feedLink?: string }>;
  replaceFeedLink: Callable<{ feedLink: string }, SyncOutcome>;
  /** An `automatic` call returns the last outcome unless a sync is due. */
  syncTimetable: Callable<{ trigger: 'manual' | 'automatic' }, SyncOutcome>;
  sendRequest: Callable<{ studentId: string }, FriendshipResult>;
  respondRequest: Callable<FriendshipTarget & { response: RequestResponse }>;
  /** With `confirm: false` it creates nothing, and returns what confirming would do. */
  pairByToken: Callable<{ token: string; confirm: boolean }, FriendshipResult & { name: string }>;
  /** `entropy` is 32 random bytes in lower-case hex. The server hashes it with its own. */
  regenerateQr: Callable<{ entropy: string }, { qrToken: string }>;
  removeFriend: Callable<FriendshipTarget>;
  blockStudent: Callable<FriendshipTarget>;
  unblockStudent: Callable<{ blockId: string }>;
  requestDeletion: Callable<null>;
}

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['request'];
export type CallableOutput<Name extends CallableName> = Callables[Name]['response'];
