import { useState, type ReactNode } from 'react';
import { MAX_GROUP_MEMBERS } from '../../constants/limits';
import { filterByName } from '../../domain/names';
import { useFriends } from '../../hooks/useFriends';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { ListCard } from '../common/Card';
import { Column } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { FriendList } from '../friends/FriendList';

interface Props {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Scrolls with the list, above the search field. */
  children?: ReactNode;
}

export function FriendPicker({ selectedIds, onChange, children }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const friends = filterByName(useFriends(), query);
  const isFull = selectedIds.length >= MAX_GROUP_MEMBERS;

  return (
    <FriendList
      data={friends}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <TextField inlineLabel label="Search by name" value={query} onChangeText={setQuery} />
          <Caption>
            {selectedIds.length} chosen, up to {MAX_GROUP_MEMBERS}
          </Caption>
        </Column>
      }
      ListEmptyComponent={<Caption centered>No friend has that name.</Caption>}
      renderItem={({ item: { friendId, name } }) => {
        const isSelected = selectedIds.includes(friendId);
        const otherIds = selectedIds.filter((id) => id !== friendId);
        return (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            disabled={isFull && !isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, friendId])}
          >
            <ListCard>
              <ListRow leading={<Avatar name={name} />} title={name}>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  tone={isSelected ? 'brand' : 'neutral'}
                />
              </ListRow>
            </ListCard>
          </Touchable>
        );
      }}
    />
  );
}
