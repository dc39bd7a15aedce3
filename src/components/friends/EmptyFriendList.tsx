import type { ReactNode } from 'react';
import { useIsDisconnected } from '../../hooks/useAccount';
import { useHasFriendList } from '../../hooks/useFriends';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Button } from '../common/Button';
import { LoadingPlaceholder, Placeholder } from '../common/Placeholder';

/** Shown until the friend list has been read for the first time. */
export function UnreadFriendList(): ReactNode {
  return useIsDisconnected() ? (
    <Placeholder
      icon="cloud-offline-outline"
      tone="neutral"
      title="Your friends aren't here yet"
      message="Connect to the internet to get them."
    />
  ) : (
    <LoadingPlaceholder label="Getting your friends…" />
  );
}

interface Props {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyFriendList({ isFiltered, onClearFilters }: Props): ReactNode {
  const navigation = useStackNavigation();
  if (!useHasFriendList()) return <UnreadFriendList />;
  if (isFiltered) {
    return (
      <Placeholder
        icon="search-outline"
        tone="neutral"
        title="Nobody matches"
        message="Try another name, or look again after the next class."
      >
        <Button variant="outlined" label="Show everyone" onPress={onClearFilters} />
      </Placeholder>
    );
  }
  return (
    <Placeholder
      icon="people-outline"
      title="No friends yet"
      message="Scan a friend's code, or show them yours, to see when you're both free."
    >
      <Button icon="scan-outline" label="Scan" onPress={() => navigation.navigate('Scan')} />
      <Button
        variant="outlined"
        icon="qr-code-outline"
        label="Show my QR"
        onPress={() => navigation.navigate('MyQr')}
      />
    </Placeholder>
  );
}
