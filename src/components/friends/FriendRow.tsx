import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useFriendStatus } from '../../hooks/useStatus';
import { SPACING } from '../../theme/tokens';
import type { Friend } from '../../types/friends';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { getStatusLabel, StatusLine } from '../status/StatusLine';
import { PendingActionPill } from './PendingActionPill';
import { PinButton } from './PinButton';

/** Its props are primitives and it subscribes to its own status, so one change renders one row. */
export const FriendRow = memo(function FriendRow(friend: Friend): ReactNode {
  const { friendId, name, pendingAction } = friend;
  const navigation = useStackNavigation();
  const status = useFriendStatus(friendId);
  const stateLabel = pendingAction ? `waiting to ${pendingAction}` : getStatusLabel(status);
  return (
    <Card testID="friend" style={styles.card}>
      <Touchable
        aria-label={`${name}, ${stateLabel}`}
        onPress={() => navigation.navigate('FriendDetail', { friendId })}
        style={styles.summary}
      >
        <Avatar name={name} />
        <Column gap="xs" fill>
          <Typography variant="bodyStrong">{name}</Typography>
          {pendingAction ? (
            <PendingActionPill action={pendingAction} />
          ) : (
            <StatusLine status={status} />
          )}
        </Column>
      </Touchable>
      <PinButton plain friend={friend} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
