import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { useAccountPhase } from '../hooks/useAccount';
import { useAppStore } from '../hooks/useServices';
import TodayScreen from '../screens/timetable/TodayScreen';
import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';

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

/** Today alone. It is drawn before the navigators are loaded. */
function FirstFrame(): ReactNode {
  return (
    <CrashBoundary>
      <TodayScreen />
    </CrashBoundary>
  );
}

export function AppNavigation(): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const isAccountReady = useAccountPhase() === 'ready';
  const isStarted = useAppStore((state) => state.isStarted);
  const uid = useAppStore(({ device }) => device.user?.uid);
  const [navigators, setNavigators] = useState<ReactNode>(null);

  useEffect(() => {
    if (isStarted) void import('./AppStack').then(({ AppStack }) => setNavigators(<AppStack />));
  }, [isStarted]);

  return (
    // The key gives each account a new navigation state.
    <NavigationContainer key={uid} theme={theme}>
      {navigators ?? (isAccountReady && <FirstFrame />)}
    </NavigationContainer>
  );
}
