import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { Row } from '../../components/common/Flex';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { WIDGET_FRIEND_COUNT } from '../../constants/limits';
import { usePinnedFriends } from '../../hooks/useFriends';
import { useWrite } from '../../hooks/useWrite';
import type { StackScreenProps } from '../../types/routes';

export function PinOrderScreen({ navigation }: StackScreenProps<'PinOrder'>): ReactNode {
  const friends = usePinnedFriends();
  const enqueueWrite = useWrite();
  const movePin = (friendId: string, toIndex: number): void =>
    enqueueWrite({ type: 'movePin', friendId, toIndex });

  return (
    <Screen title="Pinned friends" caption={`The widget shows the first ${WIDGET_FRIEND_COUNT}`}>
      <ScreenBody>
        {friends.length === 0 ? (
          <Placeholder
            icon="star-outline"
            title="Nobody pinned yet"
            message="Tap the star beside a friend to pin them."
          >
            <Button
              label="Go to Friends"
              onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
            />
          </Placeholder>
        ) : (
          <ListCard>
            {friends.map(({ friendId, name }, index) => (
              <ListRow
                key={friendId}
                title={name}
                subtitle={index < WIDGET_FRIEND_COUNT ? 'On the widget' : 'In the app only'}
              >
                <Row gap="xs">
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${name} up`}
                    disabled={index === 0}
                    onPress={() => movePin(friendId, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={`Move ${name} down`}
                    disabled={index === friends.length - 1}
                    onPress={() => movePin(friendId, index + 1)}
                  />
                </Row>
              </ListRow>
            ))}
          </ListCard>
        )}
      </ScreenBody>
    </Screen>
  );
}
