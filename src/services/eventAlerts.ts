import { formatCount } from '../domain/formatText';
import { getFriendEvent } from '../domain/friendEvents';
import { buildLink } from '../domain/links';
import { describeChange } from '../domain/timetableChanges';
import { isInForeground, watchForeground } from '../platform/deviceEvents';
import { updateAccount } from '../store/appStore';
import { selectProfile, selectUid, selectUnreadChanges } from '../store/selectors';
import type { LocalAlert } from '../types/alerts';
import type { Friendship } from '../types/friends';
import type { Profile } from '../types/profile';
import type { Unsubscribe } from '../types/subscriptions';
import type { TimetableChange } from '../types/timetable';
import { logFailure, showMessage, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

/** Something to tell the student once. An event whose toggle is off has neither field. */
interface AccountEvent {
  id: string;
  alert?: Omit<LocalAlert, 'id'>;
  toastText?: string;
}

function listFriendEvents(
  friendships: Friendship[],
  profile: Profile,
  hasPushChannel: boolean,
): AccountEvent[] {
  return friendships.flatMap((friendship) => {
    const event = getFriendEvent(friendship);
    if (event?.recipientId !== profile.authSubject) return [];
    const { id, title, body, preference } = event;
    const alert = { title, body, link: buildLink({ type: 'friends' }) };
    const events: AccountEvent[] = [
      profile[preference] && !hasPushChannel ? { id, alert } : { id },
    ];
    // A scan grants access without approval, so the owner is told even with notifications off.
    if (friendship.origin === 'qr') events.push({ id: `${id}:toast`, toastText: body });
    return events;
  });
}

/** Returns one event for each sync that detected changes. */
function listChangeEvents(changes: TimetableChange[], profile: Profile): AccountEvent[] {
  const detectionTimes = new Set(changes.map(({ detectedAt }) => detectedAt));
  return [...detectionTimes].map((detectedAt) => {
    const lines = changes
      .filter((change) => change.detectedAt === detectedAt)
      .map((change) => `${change.current.title}: ${describeChange(change)}`);
    const id = `changes:${detectedAt}`;
    const alert = {
      title: formatCount(lines.length, 'timetable change'),
      body: lines.join('\n'),
      link: buildLink({ type: 'today' }),
    };
    return profile.notifyTimetableChanges ? { id, alert } : { id };
  });
}

/** Raises a local notification, once, for each new friend event and timetable change. */
export async function notifyNewEvents(context: ServiceContext): Promise<void> {
  const { store, localAlerts, pushChannel } = context;
  const state = store.getState();
  const uid = selectUid(state);
  const profile = selectProfile(state);
  const { friendships, notifiedEventIds } = state.account;
  if (!uid || !profile || !friendships) return;

  // The first read after a sign-in is history, so it only sets the baseline.
  const isNew = ({ id }: AccountEvent): boolean =>
    notifiedEventIds !== null && !notifiedEventIds.includes(id);
  const awaitsForeground = (event: AccountEvent): boolean =>
    isNew(event) && event.toastText !== undefined && !isInForeground();
  const events = [
    ...listFriendEvents(friendships, profile, pushChannel !== undefined),
    ...listChangeEvents(selectUnreadChanges(state), profile),
  ].filter((event) => !awaitsForeground(event));

  updateAccount(store, uid, { notifiedEventIds: events.map(({ id }) => id) });
  for (const { id, alert, toastText } of events.filter(isNew)) {
    if (toastText) showMessage(context, toastText);
    if (alert) await localAlerts.present({ id, ...alert });
  }
}

export function startEventAlerts(context: ServiceContext): Unsubscribe {
  const checkEvents = (): void => void notifyNewEvents(context).catch(logFailure);
  return combineSubscriptions([
    observeState(
      context.store,
      (state) => [state.account.friendships, selectUnreadChanges(state)],
      checkEvents,
    ),
    watchForeground(checkEvents),
  ]);
}
