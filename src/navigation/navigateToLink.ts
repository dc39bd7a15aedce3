import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import type { AppLink } from '../types/links';
import type { StackRoutes } from '../types/routes';

/** Opens `link` with its tab underneath, so that Back leads there even from a cold start. */
export function navigateToLink(
  navigation: NavigationContainerRef<StackRoutes>,
  link: AppLink,
): void {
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
