import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ServicesContext, useAppStore } from './src/hooks/useServices';
import { Startup } from './src/navigation/Startup';
import type { Services } from './src/services/services';
import { PALETTES } from './src/theme/palette';
import { PaletteContext } from './src/theme/paletteContext';

void preventAutoHideAsync();

function HydratedApp(): ReactNode {
  const preference = useAppStore(({ device }) => device.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[preference === 'system' ? systemScheme : preference];
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  useEffect(() => {
    // Themes what the system draws, such as the keyboard. The method is absent in a browser.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <Startup />
    </PaletteContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const isHydrated = useStore(services.store, ({ hydration }) => hydration !== 'none');

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isHydrated && <HydratedApp />}
      </SafeAreaProvider>
    </ServicesContext>
  );
}
