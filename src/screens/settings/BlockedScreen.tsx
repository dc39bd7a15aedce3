import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { LoadingPlaceholder, Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { useIsDisconnected } from '../../hooks/useAccount';
import { useInstantText } from '../../hooks/useCampusTime';
import { useAppStore } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import type { BlockEntry } from '../../types/friends';

function BlockRow({ block }: { block: BlockEntry }): ReactNode {
  const enqueueWrite = useWrite();
  const blockedAtText = useInstantText(block.createdAt);
  const isUnblockQueued = useAppStore(({ account }) =>
    account.queue.some((write) => write.type === 'unblockStudent' && write.blockId === block.id),
  );
  return (
    <ListRow
      title={block.label}
      subtitle={isUnblockQueued ? 'Waiting to unblock' : `Blocked ${blockedAtText}`}
    >
      <Button
        variant="plain"
        label="Unblock"
        accessibilityLabel={`Unblock ${block.label}`}
        disabled={isUnblockQueued}
        onPress={() => enqueueWrite({ type: 'unblockStudent', blockId: block.id })}
      />
    </ListRow>
  );
}

function BlockList(): ReactNode {
  const blocks = useAppStore(({ account }) => account.blocks);
  const isDisconnected = useIsDisconnected();
  if (blocks === null) return !isDisconnected && <LoadingPlaceholder label="Getting your list…" />;
  if (blocks.length === 0) {
    return (
      <Placeholder
        icon="ban-outline"
        title="Nobody is blocked"
        message="You can block someone from their request or their page. They aren't told."
      />
    );
  }
  return (
    <ListCard>
      {blocks.map((block) => (
        <BlockRow key={block.id} block={block} />
      ))}
    </ListCard>
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked students">
      <ScreenBody>
        <OfflineNotice text="You're offline, so this list may be out of date." />
        <BlockList />
      </ScreenBody>
    </Screen>
  );
}
