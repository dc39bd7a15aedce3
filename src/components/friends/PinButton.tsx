import type { ReactNode } from 'react';
import { useWrite } from '../../hooks/useWrite';
import type { Friend } from '../../types/friends';
import { IconButton } from '../common/IconButton';

export function PinButton({ friend, plain }: { friend: Friend; plain?: boolean }): ReactNode {
  const { friendId, name, isPinned } = friend;
  const enqueueWrite = useWrite();
  return (
    <IconButton
      plain={plain}
      icon={isPinned ? 'star' : 'star-outline'}
      tone={isPinned ? 'brand' : 'neutral'}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${name}`}
      onPress={() => enqueueWrite({ type: isPinned ? 'removePin' : 'addPin', friendId })}
    />
  );
}
