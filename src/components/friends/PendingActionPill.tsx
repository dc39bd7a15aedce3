import type { ReactNode } from 'react';
import type { FriendAction } from '../../types/friends';
import { Row } from '../common/Flex';
import { Pill } from '../common/Pill';

/** Marks a friend or request whose action is queued. */
export function PendingActionPill({ action }: { action: FriendAction }): ReactNode {
  return (
    <Row>
      <Pill tone="lunch" icon="time-outline" label={`Waiting to ${action}`} />
    </Row>
  );
}
