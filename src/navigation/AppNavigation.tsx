import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { parseLink } from '../domain/links';
import { useAccountPhase } from '../hooks/useAccount';
import { useAppStore, useServices } from '../hooks/useServices';
import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import type { StackRoutes } from '../types/routes';
import { AppStack } from './AppStack';
import { navigateToLink } from './navigateToLink';

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.tones.brand.color,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.outline,
      notification: palette.tones.danger.color,
    },
  };
}

export function AppNavigation(): ReactNode {
  const { links } = useServices();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const isAccountReady = useAccountPhase() === 'ready';
  const uid = useAppStore(({ device }) => device.user?.uid);
  const pendingLink = useAppStore(({ device }) => device.pendingLink);

  // A link waits in the store, so it survives sign-in, onboarding and a restart.
  useEffect(() => {
    if (!isAccountReady || pendingLink === null) return;
    links.clearPending();
    const link = parseLink(pendingLink);
    if (link) navigateToLink(navigation, link);
  }, [isAccountReady, pendingLink, links, navigation]);

  return (
    // The key gives each account a new navigation state.
    <NavigationContainer key={uid} ref={navigation} theme={theme}>
      <AppStack />
    </NavigationContainer>
  );
}
