import { useState, type ReactNode } from 'react';
import { MAX_OVERRIDE_MINUTES } from '../../constants/limits';
import { STATUS_LABELS } from '../../constants/messages';
import { formatDuration } from '../../domain/formatTime';
import { createOverride } from '../../domain/status';
import { useServices } from '../../hooks/useServices';
import { useActiveOverride, useOwnStatus } from '../../hooks/useStatus';
import { useWrite } from '../../hooks/useWrite';
import { OVERRIDE_KINDS, type OverrideKind } from '../../types/presence';
import type { Instant } from '../../types/time';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { RadioChips } from '../common/Chip';
import { StatusLine } from './StatusLine';

const STATUS_OPTIONS = ['auto', ...OVERRIDE_KINDS] as const;
const DEFAULT_DURATION_MINUTES = 60;
const DURATION_OPTIONS = [30, DEFAULT_DURATION_MINUTES, 120, 240, MAX_OVERRIDE_MINUTES];

export function OverridePicker(): ReactNode {
  const { clock } = useServices();
  const enqueueWrite = useWrite();
  const status = useOwnStatus();
  const override = useActiveOverride();
  // An override stores only its expiry, so its duration is known only when it was set here.
  const [lastChoice, setLastChoice] = useState<{ minutes: number; expiresAt?: Instant }>();
  const duration = lastChoice?.expiresAt === override?.expiresAt ? lastChoice?.minutes : undefined;

  function setOverride(kind: OverrideKind | 'auto', minutes = DEFAULT_DURATION_MINUTES): void {
    const newOverride = kind === 'auto' ? null : createOverride(kind, minutes, clock.now());
    setLastChoice({ minutes, expiresAt: newOverride?.expiresAt });
    enqueueWrite({ type: 'setOverride', override: newOverride });
  }

  return (
    <Card>
      <StatusLine status={status} />
      <RadioChips
        label="Status"
        options={STATUS_OPTIONS}
        value={override?.status ?? 'auto'}
        getLabel={(kind) => (kind === 'auto' ? 'Auto' : STATUS_LABELS[kind])}
        onChange={(kind) => setOverride(kind, duration)}
      />
      <Caption>{override ? 'Go back to Auto after' : 'Auto follows your timetable.'}</Caption>
      {override && (
        <RadioChips
          label="Go back to Auto after"
          options={DURATION_OPTIONS}
          value={duration ?? null}
          getLabel={formatDuration}
          onChange={(minutes) => setOverride(override.status, minutes)}
        />
      )}
    </Card>
  );
}
