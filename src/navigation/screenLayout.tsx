import type { ReactElement } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}
