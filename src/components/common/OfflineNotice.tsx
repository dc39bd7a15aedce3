import type { ReactNode } from 'react';
import { useIsDisconnected } from '../../hooks/useAccount';
import { Notice } from './Notice';

/** Shows `text` while the device is offline or the server does not answer. */
export function OfflineNotice({ text }: { text: string }): ReactNode {
  const isDisconnected = useIsDisconnected();
  return <Notice tone="neutral" icon="cloud-offline-outline" text={isDisconnected ? text : null} />;
}
