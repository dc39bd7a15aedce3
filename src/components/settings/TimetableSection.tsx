import type { ReactNode } from 'react';
import { formatDuration, formatInterval } from '../../domain/formatTime';
import { getLunchWindow } from '../../domain/gaps';
import { useProfile } from '../../hooks/useAccount';
import { useInstantText } from '../../hooks/useCampusTime';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSync } from '../../hooks/useSync';
import { ListCard } from '../common/Card';
import { LinkRow, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

function SyncRow(): ReactNode {
  const { syncNow, isSyncing, failureText } = useSync();
  const attemptText = useInstantText(useProfile().lastSyncOutcome?.at ?? null);
  const resultText = failureText ?? 'It worked.';
  return (
    <Touchable aria-busy={isSyncing} disabled={isSyncing} onPress={syncNow}>
      <ListRow
        icon={failureText ? 'warning-outline' : 'sync-outline'}
        tone={failureText ? 'lunch' : 'brand'}
        title={isSyncing ? 'Syncing…' : 'Sync now'}
        subtitle={attemptText ? `Last tried ${attemptText}. ${resultText}` : undefined}
      />
    </Touchable>
  );
}

export function TimetableSection(): ReactNode {
  const navigation = useStackNavigation();
  const { feedLinkInstructions } = useServices().campus;
  const profile = useProfile();
  const lunchText = formatInterval(getLunchWindow(profile));
  return (
    <Section title="Timetable">
      <ListCard>
        <SyncRow />
        <LinkRow
          icon="restaurant-outline"
          title="Lunch and gaps"
          subtitle={`Lunch ${lunchText}, gaps from ${formatDuration(profile.minGapMinutes)}`}
          onPress={() => navigation.navigate('LunchAndGaps')}
        />
        {feedLinkInstructions !== null && (
          <LinkRow
            icon="link-outline"
            title="Replace calendar link"
            onPress={() => navigation.navigate('FeedLink')}
          />
        )}
      </ListCard>
    </Section>
  );
}
