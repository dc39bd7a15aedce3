import type { ReactNode } from 'react';
import type { DayPlan, TimelineItem } from '../../domain/dayPlan';
import { toFreeGap } from '../../domain/gaps';
import { useClosureName, useDayPreferences } from '../../hooks/useSchedule';
import { useServices } from '../../hooks/useServices';
import { Column } from '../common/Flex';
import { Notice } from '../common/Notice';
import { Placeholder } from '../common/Placeholder';
import { GapCompanions } from './GapCompanions';
import { GapStrip, LunchMarker } from './GapStrip';
import { OccurrenceCard } from './OccurrenceCard';

function renderItem(item: TimelineItem): ReactNode {
  switch (item.type) {
    case 'class':
      return <OccurrenceCard key={item.externalId} occurrence={item} hasClash={item.hasClash} />;
    case 'lunch':
      return <LunchMarker key={item.start} lunch={item} />;
    case 'gap':
      return (
        <GapStrip key={item.start} gap={item}>
          <GapCompanions gap={item} />
        </GapStrip>
      );
  }
}

export function DayTimeline({
  plan,
  emptyTitle,
}: {
  plan: DayPlan;
  emptyTitle: string;
}): ReactNode {
  const { openingHours } = useServices().campus;
  const preferences = useDayPreferences();
  const closureName = useClosureName(plan.date);
  const closureText = closureName && `${closureName}: regular classes don't run.`;

  if (plan.classes.length === 0) {
    const wholeDay = toFreeGap(plan.date, openingHours, preferences);
    return (
      <Column>
        <Placeholder
          icon="sunny-outline"
          tone="free"
          title={emptyTitle}
          message={closureText ?? 'The whole day is yours.'}
        />
        <GapStrip gap={wholeDay} isWholeDay>
          <GapCompanions gap={wholeDay} />
        </GapStrip>
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Notice tone="brand" icon="information-circle" text={closureText} />
      {plan.timeline.map(renderItem)}
    </Column>
  );
}
