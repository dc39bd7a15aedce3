import { millisecondsInWeek } from 'date-fns/constants';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { getFriendEvent, type FriendEvent } from '../../../src/domain/friendEvents';
import type { Friendship } from '../../../src/types/friends';
import type { PushSender, ServerContext } from '../context';
import { hasErrorCode } from '../errorCodes';

const SEND_TIMEOUT_MS = 5_000;
/** Tokens are client-written, so their number needs a bound. */
const MAX_DEVICES_PER_PUSH = 10;

/** Returns false when `event` was claimed before. Triggers are delivered at least once. */
async function claimEvent({ database, now }: ServerContext, event: FriendEvent): Promise<boolean> {
  const expiresAt = Timestamp.fromMillis(now() + millisecondsInWeek);
  try {
    await database.pushReceipts.doc(event.id).create({ expiresAt });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

async function sendToDevice(sender: PushSender, token: string, event: FriendEvent): Promise<void> {
  try {
    await pTimeout(sender.send(token, event.title, event.body), { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    logger.warn(`PushSender.send failed for event ${event.id}`, error);
  }
}

/** Runs from a trigger, after the callable has replied, so a send cannot fail or delay it. */
export async function sendPush(
  context: ServerContext,
  before: Friendship | undefined,
  after: Friendship | undefined,
): Promise<void> {
  const { database, pushSender } = context;
  const event = after && getFriendEvent(after);
  const previousEvent = before && getFriendEvent(before);
  if (!pushSender || !event || event.id === previousEvent?.id) return;

  const recipient = (await database.profiles.doc(event.recipientId).get()).data();
  if (!recipient?.[event.preference] || !(await claimEvent(context, event))) return;

  const devices = await database.deviceTokens
    .where('profileId', '==', event.recipientId)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_DEVICES_PER_PUSH)
    .get();
  const tokens = new Set(devices.docs.map((device) => device.data().token));
  await Promise.all([...tokens].map((token) => sendToDevice(pushSender, token, event)));
}
