import type { AlertText } from '../types/alerts';
import type { Friendship } from '../types/friends';
import type { NotificationPreferences } from '../types/profile';

export interface FriendEvent extends AlertText {
  /** Unique to one state of one friendship. */
  id: string;
  recipientId: string;
  /** The recipient's toggle that controls this notification. */
  preference: keyof NotificationPreferences;
}

/** Returns the notification for a friendship's current state, for push and local delivery alike. */
export function getFriendEvent(friendship: Friendship): FriendEvent | null {
  const { state, origin, requesterName, addresseeName, alertRecipientId } = friendship;
  if (alertRecipientId === null) return null;
  const event = { id: `${friendship.id}:${state}`, recipientId: alertRecipientId };

  if (state === 'pending') {
    const body = `${requesterName} wants to be your friend.`;
    return { ...event, preference: 'notifyRequestReceived', title: 'Friend request', body };
  }
  if (state !== 'accepted') return null;
  const text =
    origin === 'qr'
      ? { title: 'New friend', body: `${requesterName} scanned your code and is now your friend.` }
      : { title: 'Request accepted', body: `${addresseeName} accepted your friend request.` };
  return { ...event, preference: 'notifyRequestAccepted', ...text };
}
