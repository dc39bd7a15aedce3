import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './src/components/common/ToastHost';
import { ServicesContext, useAppStore, useServices } from './src/hooks/useServices';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/services';
import { PALETTES } from './src/theme/palette';
import { PaletteContext } from './src/theme/paletteContext';
import type { Unsubscribe } from './src/types/subscriptions';

void SplashScreen.preventAutoHideAsync();

/** Starts the services after the first frame, because starting them loads Firebase. */
function useDeferredStart(): void {
  const { start } = useServices();
  useEffect(() => {
    SplashScreen.hide();
    let stop: Unsubscribe | undefined;
    // The first callback runs before the frame is drawn, and the second one after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => {
        stop = start();
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      stop?.();
    };
  }, [start]);
}

function HydratedApp(): ReactNode {
  const preference = useAppStore(({ device }) => device.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[preference === 'system' ? systemScheme : preference];
  useDeferredStart();
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <AppNavigation />
      <ToastHost />
    </PaletteContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const isHydrated = useStore(services.store, (state) => state.isHydrated);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isHydrated && <HydratedApp />}
      </SafeAreaProvider>
    </ServicesContext>
  );
}
