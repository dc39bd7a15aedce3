import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

interface ScreenModule<Props> {
  default: ComponentType<Props>;
}

/**
 * Loads a screen's module on first use. `React.lazy` is not used because it caches a failed load,
 * and because Suspense holds its fallback for 300 ms although the module loads within a frame.
 */
export function createLazyScreen<Props extends object>(
  loadModule: () => Promise<ScreenModule<Props>>,
): ComponentType<Props> {
  let cachedModule: ScreenModule<Props> | null = null;

  return function LazyScreen(props: Props): ReactNode {
    const [screenModule, setScreenModule] = useState(cachedModule);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      loadModule().then((loadedModule) => {
        cachedModule = loadedModule;
        setScreenModule((current) => current ?? loadedModule);
      }, showBoundary);
    }, [showBoundary]);

    return screenModule && <screenModule.default {...props} />;
  };
}
