import type { NavigationContainerRef } from '@react-navigation/native';
import { createRef } from 'react';
import type { StackRoutes } from '../types/routes';

// Navigation without React Navigation's hooks: Today's first frame is drawn before it loads.

export const rootContainerRef = createRef<NavigationContainerRef<StackRoutes>>();

let pendingScreen: { name: string; params?: object } | null = null;

/** Call it when the navigators have mounted. */
export function openPendingScreen(): void {
  if (!pendingScreen || !rootContainerRef.current?.isReady()) return;
  rootContainerRef.current.dispatch({ type: 'NAVIGATE', payload: pendingScreen });
  pendingScreen = null;
}

/** Opens a screen now, or as soon as the navigators have mounted. */
export function openScreen<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): void {
  pendingScreen = { name, params };
  openPendingScreen();
}

export function closeScreen(): void {
  rootContainerRef.current?.goBack();
}
