import NetInfo from '@react-native-community/netinfo';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';
import type { Unsubscribe } from '../types/subscriptions';

/** Calls `listener` with the current network state, then on each change. */
export function watchNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  // NetInfo's reachability probe contacts a third party. Our own server's replies replace it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** Calls `listener` each time the app returns to the foreground. */
export function watchForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls `listener` with the URL that launched the app, then with each URL that opens it. */
export function watchLinks(listener: (url: string) => void): Unsubscribe {
  function handleUrl(url: string): void {
    clearInitialURL();
    listener(url);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  // When Android restores a killed app, React Native's `getInitialURL` returns the link of the
  // task's first launch and drops the new one. expo-linking records the latest.
  const launchUrl = getLinkingURL();
  if (launchUrl) handleUrl(launchUrl);
  return () => subscription.remove();
}

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}
