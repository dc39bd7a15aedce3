import { formatCount } from '../domain/formatText';
import { getFriendEvent } from '../domain/friendEvents';
import { buildLink } from '../domain/links';
import { describeChange } from '../domain/timetableChanges';
import { updateAccount } from '../store/appStore';
import { selectProfile, selectUid, selectUnreadChanges } from '../store/selectors';
import type { LocalAlert } from '../types/alerts';
import type { Friendship } from '../types/friends';
import type { Profile } from '../types/profile';
import type { Unsubscribe } from '../types/subscriptions';
import type { TimetableChange } from '../types/timetable';
import { logFailure, showMessage, type ServiceContext } from './context';
import { observeState } from './subscriptions';

interface AccountEvent {
  alert: LocalAlert;
  shouldNotify: boolean;
  shouldToast: boolean;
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
    return {
      alert: { id, title, body, link: buildLink({ type: 'friends' }) },
      shouldNotify: profile[preference] && !hasPushChannel,
      // A scan grants access without approval, so the owner is told even with notifications off.
      shouldToast: friendship.origin === 'qr',
    };
  });
}

/** Returns one event for each sync that detected changes. */
function listChangeEvents(changes: TimetableChange[], profile: Profile): AccountEvent[] {
  const detectionTimes = new Set(changes.map(({ detectedAt }) => detectedAt));
  return [...detectionTimes].map((detectedAt) => {
    const lines = changes
      .filter((change) => change.detectedAt === detectedAt)
      .map((change) => `${change.current.title}: ${describeChange(change)}`);
    const alert = {
      id: `changes:${detectedAt}`,
      title: formatCount(lines.length, 'timetable change'),
      body: lines.join('\n'),
      link: buildLink({ type: 'today' }),
    };
    return { alert, shouldNotify: profile.notifyTimetableChanges, shouldToast: false };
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

  const events = [
    ...listFriendEvents(friendships, profile, pushChannel !== undefined),
    ...listChangeEvents(selectUnreadChanges(state), profile),
  ];
  updateAccount(store, uid, { notifiedEventIds: events.map(({ alert }) => alert.id) });
  // The first read after a sign-in is history, so it only sets the baseline.
  if (notifiedEventIds === null) return;

  const newEvents = events.filter(({ alert }) => !notifiedEventIds.includes(alert.id));
  for (const { alert, shouldNotify, shouldToast } of newEvents) {
    if (shouldToast) showMessage(context, alert.body);
    if (shouldNotify) await localAlerts.present(alert);
  }
}

export function startEventAlerts(context: ServiceContext): Unsubscribe {
  return observeState(
    context.store,
    (state) => [state.account.friendships, selectUnreadChanges(state)],
    () => void notifyNewEvents(context).catch(logFailure),
  );
}
