import type { ReactNode } from 'react';
import { Confirmation } from '../common/Dialog';

interface Props {
  name: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function BlockConfirmation({ name, onConfirm, onClose }: Props): ReactNode {
  return (
    <Confirmation
      title={`Block ${name}?`}
      message="They won't be able to see your status, find you or add you. They aren't told."
      confirmLabel="Block"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
