import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { IconSetProvider } from '../components/common/IconSetProvider';
import { ToastHost } from '../components/common/ToastHost';
import { rootContainerRef, openPendingScreen } from '../hooks/rootNavigation';
import { useEffectAfterPaint } from '../hooks/useEffectAfterPaint';
import { useAppStore, useServices } from '../hooks/useServices';
import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { AppStack } from './AppStack';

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
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const uid = useAppStore(({ device }) => device.user?.uid);
  // Starting the services loads Firebase, which would otherwise delay the tabs.
  useEffectAfterPaint(useServices().start);

  return (
    <IconSetProvider>
      {/* The key gives each account a new navigation state. */}
      <NavigationContainer
        key={uid}
        ref={rootContainerRef}
        theme={theme}
        onReady={openPendingScreen}
      >
        <AppStack />
      </NavigationContainer>
      <ToastHost />
    </IconSetProvider>
  );
}
