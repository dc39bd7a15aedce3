import type { ReactNode } from 'react';
import type { Slot } from '../../domain/groupSchedule';
import { formatNames, formatSlot } from '../../domain/slotText';
import { useShareSlot } from '../../hooks/useShareSlot';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';

export function SlotDialog({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactNode {
  const { free, busy, unknown } = slot;
  const shareSlot = useShareSlot();
  return (
    <Dialog
      title={formatSlot(slot)}
      onClose={onClose}
      action={
        <Button icon="share-outline" label="Share this time" onPress={() => shareSlot(slot)} />
      }
    >
      <ListCard>
        {free.length > 0 && (
          <ListRow icon="cafe" tone="free" title="Free" subtitle={formatNames(free)} />
        )}
        {busy.length > 0 && <ListRow icon="school" title="Not free" subtitle={formatNames(busy)} />}
        {unknown.length > 0 && (
          <ListRow
            icon="help-circle"
            tone="neutral"
            title="Unknown"
            subtitle={formatNames(unknown)}
          />
        )}
      </ListCard>
    </Dialog>
  );
}
