import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { useAccountPhase } from '../hooks/useAccount';
import { useEffectAfterPaint } from '../hooks/useEffectAfterPaint';
import { useServices } from '../hooks/useServices';
import { TodayScreen } from '../screens/timetable/TodayScreen';

/** Returns null until the navigators and the rest of the saved data are loaded. */
function useDeferredNavigators(): ReactNode {
  const { completeHydration } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [navigators, setNavigators] = useState<ReactNode>(null);
  // `React.lazy` would cache a failed load, and Suspense would hold its fallback for 300 ms.
  useEffectAfterPaint(() => {
    Promise.all([import('./AppNavigation'), completeHydration()]).then(
      ([{ AppNavigation }]) => setNavigators(<AppNavigation />),
      showBoundary,
    );
  });
  return navigators;
}

function StartupContent(): ReactNode {
  const { refreshStaleTime } = useServices();
  const navigators = useDeferredNavigators();
  const hasContent = useAccountPhase() === 'ready' || navigators !== null;
  useLayoutEffect(() => refreshStaleTime(), [refreshStaleTime]);
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  if (!hasContent) return null;
  return (
    navigators ?? (
      // Its own boundary, so that the other tabs still load if Today throws.
      <CrashBoundary>
        <TodayScreen />
      </CrashBoundary>
    )
  );
}

/** Draws Today alone from saved data, then replaces it with the navigators. */
export function Startup(): ReactNode {
  return (
    <CrashBoundary onError={hideSplashScreen}>
      <StartupContent />
    </CrashBoundary>
  );
}
