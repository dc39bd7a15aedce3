import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Column, Row } from '../../components/common/Flex';
import { IconButton } from '../../components/common/IconButton';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { EmptyFriendList } from '../../components/friends/EmptyFriendList';
import { FriendList } from '../../components/friends/FriendList';
import { FriendRow } from '../../components/friends/FriendRow';
import { RequestList } from '../../components/friends/RequestList';
import { joinDetails } from '../../domain/formatText';
import { filterByName } from '../../domain/names';
import { useCampusTimeLabel } from '../../hooks/useCampusTime';
import { useFreeFriendIds, useFriends } from '../../hooks/useFriends';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Friend } from '../../types/friends';

function renderFriend({ item }: { item: Friend }): ReactElement {
  return <FriendRow {...item} />;
}

export function FriendsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const friends = useFriends();
  const freeIds = useFreeFriendIds();
  const [query, setQuery] = useState('');
  const [isFreeOnly, setIsFreeOnly] = useState(false);
  const hasFriends = friends.length > 0;
  const caption = joinDetails(
    hasFriends && `${freeIds.length} of ${friends.length} free`,
    useCampusTimeLabel(),
  );
  const visibleFriends = filterByName(friends, query).filter(
    ({ friendId }) => !isFreeOnly || freeIds.includes(friendId),
  );

  function clearFilters(): void {
    setQuery('');
    setIsFreeOnly(false);
  }

  const actions = (
    <>
      <IconButton
        icon="qr-code-outline"
        label="My QR"
        onPress={() => navigation.navigate('MyQr')}
      />
      <IconButton icon="scan-outline" label="Scan" onPress={() => navigation.navigate('Scan')} />
      <IconButton
        icon="person-add-outline"
        label="Add by ID"
        onPress={() => navigation.navigate('AddById')}
      />
    </>
  );
  const header = (
    <Column gap="sm">
      <OfflineNotice text="You're offline. Statuses are worked out from saved timetables." />
      <RequestList />
      {hasFriends && (
        <>
          <Button
            variant="outlined"
            icon="calendar-outline"
            label="Find a time"
            onPress={() => navigation.navigate('FindTime', { friendIds: [] })}
          />
          <Row>
            <Column fill>
              <TextField inlineLabel label="Search by name" value={query} onChangeText={setQuery} />
            </Column>
            <Chip
              role="checkbox"
              icon="cafe-outline"
              label="Free now"
              checked={isFreeOnly}
              onPress={() => setIsFreeOnly(!isFreeOnly)}
            />
          </Row>
        </>
      )}
    </Column>
  );

  return (
    <Screen hasTabBar title="Friends" caption={caption || undefined} actions={actions}>
      <FriendList
        data={visibleFriends}
        renderItem={renderFriend}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyFriendList isFiltered={hasFriends} onClearFilters={clearFilters} />
        }
      />
    </Screen>
  );
}
