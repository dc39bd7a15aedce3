import type { ComponentProps, ReactElement } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';

/** Confines a rendering error to one screen. */
export function renderScreenLayout({
  navigation,
  children,
}: ComponentProps<typeof CrashBoundary>): ReactElement {
  return <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;
}
