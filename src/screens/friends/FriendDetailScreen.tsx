import type { ReactNode } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Flex';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Typography } from '../../components/common/Typography';
import { UnreadFriendList } from '../../components/friends/EmptyFriendList';
import { FriendActions } from '../../components/friends/FriendActions';
import { FriendDay } from '../../components/friends/FriendDay';
import { PendingActionPill } from '../../components/friends/PendingActionPill';
import { PinButton } from '../../components/friends/PinButton';
import { StatusLine } from '../../components/status/StatusLine';
import { useCampusTimeLabel } from '../../hooks/useCampusTime';
import { useFriends, useHasFriendList } from '../../hooks/useFriends';
import { useFriendStatus } from '../../hooks/useStatus';
import type { StackScreenProps } from '../../types/routes';

export function FriendDetailScreen({
  route,
  navigation,
}: StackScreenProps<'FriendDetail'>): ReactNode {
  const { friendId } = route.params;
  const friend = useFriends().find((item) => item.friendId === friendId);
  const hasFriendList = useHasFriendList();
  const status = useFriendStatus(friendId);
  const caption = useCampusTimeLabel() ?? undefined;

  if (!friend) {
    return (
      <Screen title="Friend">
        <ScreenBody>
          {hasFriendList ? (
            <Placeholder
              icon="person-remove-outline"
              tone="neutral"
              title="No longer a friend"
              message="This person isn't on your friend list any more."
            >
              <Button
                label="Go to Friends"
                onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
              />
            </Placeholder>
          ) : (
            <UnreadFriendList />
          )}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen title="Friend" caption={caption} actions={<PinButton friend={friend} />}>
      <ScreenBody>
        <Card>
          <Row gap="md">
            <Avatar name={friend.name} size={56} />
            <Column gap="xs" fill>
              <Typography role="heading" variant="title">
                {friend.name}
              </Typography>
              <StatusLine status={status} />
              {friend.pendingAction && <PendingActionPill action={friend.pendingAction} />}
            </Column>
          </Row>
          <Button
            icon="calendar-outline"
            label="Find a time"
            onPress={() => navigation.navigate('FindTime', { friendIds: [friendId] })}
          />
        </Card>
        <FriendDay friend={friend} />
        <FriendActions friend={friend} />
      </ScreenBody>
    </Screen>
  );
}
