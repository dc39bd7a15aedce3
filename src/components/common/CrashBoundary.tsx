import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { StackNavigation } from '../../hooks/useStackNavigation';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { ScreenBody, ScreenFrame } from './Screen';

interface Props {
  /** Absent outside the navigators. */
  navigation?: Pick<StackNavigation, 'canGoBack' | 'goBack'>;
  onError?: () => void;
  children: ReactNode;
}

/** Replaces `children` with an explanation when they throw. */
export function CrashBoundary({ navigation, onError, children }: Props): ReactNode {
  const renderFallback = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
    <ScreenFrame>
      <ScreenBody>
        <Placeholder
          icon="warning-outline"
          tone="danger"
          title="This screen couldn't open"
          message="Nothing you saved is lost."
        >
          <Button label="Try again" onPress={resetErrorBoundary} />
          {navigation?.canGoBack() && (
            <Button variant="outlined" label="Go back" onPress={() => navigation.goBack()} />
          )}
        </Placeholder>
      </ScreenBody>
    </ScreenFrame>
  );
  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={onError}>
      {children}
    </ErrorBoundary>
  );
}
