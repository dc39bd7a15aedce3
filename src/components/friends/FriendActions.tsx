import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWrite } from '../../hooks/useWrite';
import type { Friend } from '../../types/friends';
import { ListCard } from '../common/Card';
import { Confirmation } from '../common/Dialog';
import { LinkRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { BlockConfirmation } from './BlockConfirmation';

type EndingType = 'removeFriend' | 'blockStudent';

export function FriendActions({ friend }: { friend: Friend }): ReactNode {
  const { friendId, friendshipId, name, isPinned } = friend;
  const navigation = useStackNavigation();
  const enqueueWrite = useWrite();
  const [confirming, setConfirming] = useState<EndingType | null>(null);
  const closeConfirmation = (): void => setConfirming(null);

  function endFriendship(type: EndingType): void {
    enqueueWrite({ type, target: { friendId, friendshipId } });
    navigation.popTo('Tabs', { screen: 'Friends' });
  }

  return (
    <Section title="Manage">
      <ListCard>
        {isPinned && (
          <LinkRow
            icon="swap-vertical"
            title="Reorder pins"
            onPress={() => navigation.navigate('PinOrder')}
          />
        )}
        <LinkRow
          icon="person-remove-outline"
          tone="danger"
          title="Remove friend"
          onPress={() => setConfirming('removeFriend')}
        />
        <LinkRow
          icon="ban-outline"
          tone="danger"
          title="Block"
          onPress={() => setConfirming('blockStudent')}
        />
      </ListCard>
      {confirming === 'removeFriend' && (
        <Confirmation
          title={`Remove ${name}?`}
          message="You'll stop seeing each other's status. They can send you a new request."
          confirmLabel="Remove"
          onConfirm={() => endFriendship(confirming)}
          onClose={closeConfirmation}
        />
      )}
      {confirming === 'blockStudent' && (
        <BlockConfirmation
          name={name}
          onConfirm={() => endFriendship(confirming)}
          onClose={closeConfirmation}
        />
      )}
    </Section>
  );
}
