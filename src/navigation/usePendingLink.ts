import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseLink } from '../domain/links';
import { useAccountPhase } from '../hooks/useAccount';
import { useAppStore, useServices } from '../hooks/useServices';
import { useStackNavigation, type StackNavigation } from '../hooks/useStackNavigation';
import type { AppLink } from '../types/links';
import type { StackRoutes } from '../types/routes';

/** Opens `link` with its tab underneath, so that Back leads there even from a cold start. */
function navigateToLink(navigation: StackNavigation, link: AppLink): void {
  const showTab = (tab: StackRoutes['Tabs']): void =>
    navigation.dispatch(StackActions.popTo('Tabs', tab));

  switch (link.type) {
    case 'today':
      return showTab({ screen: 'Today' });
    case 'day':
      return showTab({ screen: 'Week', params: { date: link.date } });
    case 'friends':
      return showTab({ screen: 'Friends' });
    case 'friend':
      showTab({ screen: 'Friends' });
      return navigation.navigate('FriendDetail', { friendId: link.friendId });
    case 'pair':
      showTab({ screen: 'Friends' });
      return navigation.navigate('Pair', { token: link.token });
  }
}

/**
 * Opens the stored link once the student is onboarded. Call it above the navigator: a navigator
 * discards any action that its screens dispatch while it mounts.
 */
export function usePendingLink(): void {
  const navigation = useStackNavigation();
  const { links } = useServices();
  const isAccountReady = useAccountPhase() === 'ready';
  const pendingLink = useAppStore(({ device }) => (isAccountReady ? device.pendingLink : null));

  useEffect(() => {
    if (pendingLink === null) return;
    links.clearPending();
    const link = parseLink(pendingLink);
    if (link) navigateToLink(navigation, link);
  }, [pendingLink, links, navigation]);
}
