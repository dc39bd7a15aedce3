import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Screen, ScreenFooter } from '../../components/common/Screen';
import { FriendPicker } from '../../components/planner/FriendPicker';
import type { StackScreenProps } from '../../types/routes';

export function ChooseFriendsScreen({
  route,
  navigation,
}: StackScreenProps<'ChooseFriends'>): ReactNode {
  const [friendIds, setFriendIds] = useState(route.params.friendIds);
  return (
    <Screen title="Choose friends">
      <FriendPicker selectedIds={friendIds} onChange={setFriendIds} />
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.popTo('FindTime', { friendIds })} />
      </ScreenFooter>
    </Screen>
  );
}
