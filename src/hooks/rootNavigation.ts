import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/**
 * Opens a screen from Today, whose first frame is drawn outside the navigators. A call that is made
 * before they mount takes effect when they do.
 */
export function openScreen<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): void {
  const action = CommonActions.navigate(name, params);
  if (navigationRef.isReady()) return navigationRef.dispatch(action);
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigationRef.dispatch(action);
  });
}
