import type { ReactNode } from 'react';
import type { Person } from '../../domain/freeTime';
import { formatNames } from '../../domain/slotText';
import { useGroups } from '../../hooks/useFriends';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ListCard } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Flex';
import { LinkRow } from '../common/ListRow';

interface Props {
  friends: Person[];
  selectedGroupId: string | undefined;
  onSelectGroup: (groupId: string | undefined) => void;
}

export function PeopleSelector({ friends, selectedGroupId, onSelectGroup }: Props): ReactNode {
  const navigation = useStackNavigation();
  const groups = useGroups();
  const friendIds = friends.map(({ id }) => id);
  const names = friends.length > 0 ? formatNames(friends) : undefined;
  const openEditor = (): void =>
    navigation.navigate('GroupEditor', { groupId: selectedGroupId, friendIds });

  return (
    <>
      {groups.length > 0 && (
        <Row wrap>
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              icon="people"
              label={name}
              checked={id === selectedGroupId}
              onPress={() => onSelectGroup(id === selectedGroupId ? undefined : id)}
            />
          ))}
        </Row>
      )}
      {selectedGroupId ? (
        <ListCard>
          <LinkRow icon="create-outline" title="Edit group" subtitle={names} onPress={openEditor} />
        </ListCard>
      ) : (
        <ListCard>
          <LinkRow
            icon="person-add-outline"
            title="Choose friends"
            subtitle={names}
            onPress={() => navigation.navigate('ChooseFriends', { friendIds })}
          />
          {friends.length > 0 && (
            <LinkRow icon="bookmark-outline" title="Save as a group" onPress={openEditor} />
          )}
        </ListCard>
      )}
    </>
  );
}
