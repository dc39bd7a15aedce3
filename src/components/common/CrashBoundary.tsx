import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { ScreenBody, ScreenFrame } from './Screen';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScreenBody>
        <Placeholder
          icon="warning-outline"
          tone="danger"
          title="This screen couldn't open"
          message="Nothing you saved is lost."
        >
          <Button label="Try again" onPress={resetErrorBoundary} />
          {navigation.canGoBack() && (
            <Button variant="outlined" label="Go back" onPress={() => navigation.goBack()} />
          )}
        </Placeholder>
      </ScreenBody>
    </ScreenFrame>
  );
}

/** Confines a rendering error to one screen. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
