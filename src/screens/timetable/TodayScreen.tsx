import type { ReactNode } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { OwnStatusButton } from '../../components/status/OwnStatusButton';
import { ChangesCard } from '../../components/timetable/ChangesCard';
import { DayTimeline } from '../../components/timetable/DayTimeline';
import { NowNextCard } from '../../components/timetable/NowNextCard';
import { TimetableBody } from '../../components/timetable/TimetableBody';
import { joinDetails } from '../../domain/formatText';
import { formatCampusDate } from '../../domain/formatTime';
import { useCampusTimeLabel, useToday } from '../../hooks/useCampusTime';
import { useDayPlan } from '../../hooks/useSchedule';
import { useSync } from '../../hooks/useSync';

/** The alternative to pull-to-refresh for students who cannot drag. */
function SyncButton(): ReactNode {
  const { syncNow, isSyncing } = useSync();
  return (
    <IconButton icon="sync-outline" label="Sync timetable" disabled={isSyncing} onPress={syncNow} />
  );
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const plan = useDayPlan(today);
  const caption = joinDetails(formatCampusDate(today, 'long'), useCampusTimeLabel());
  return (
    <Screen hasTabBar title="Today" caption={caption} actions={<SyncButton />}>
      <TimetableBody>
        <NowNextCard />
        <OwnStatusButton />
        <ChangesCard />
        <Section title="Your day">
          <DayTimeline plan={plan} emptyTitle="No classes today" />
        </Section>
      </TimetableBody>
    </Screen>
  );
}
