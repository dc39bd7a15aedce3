import { useState, type ReactNode } from 'react';
import { MIN_OVERLAP_MINUTES } from '../../constants/limits';
import { formatDuration, formatInterval } from '../../domain/formatTime';
import { findFreeTogether, getDayOutline, type DayOutline } from '../../domain/freeTogether';
import { getDuration } from '../../domain/intervals';
import { useToday } from '../../hooks/useCampusTime';
import { useOwnAvailability } from '../../hooks/useFriends';
import { useAppStore, useServices } from '../../hooks/useServices';
import type { Tone } from '../../theme/palette';
import type { Friend } from '../../types/friends';
import type { Interval } from '../../types/time';
import { Caption } from '../common/Caption';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Placeholder } from '../common/Placeholder';
import { Section } from '../common/Section';
import { DayPicker } from '../timetable/DayPicker';
import { GapStrip } from '../timetable/GapStrip';
import { DayComparison } from './DayComparison';

function IntervalList({ intervals, tone }: { intervals: Interval[]; tone: Tone }): ReactNode {
  return (
    <ListCard>
      {intervals.map((interval) => (
        <ListRow
          key={interval.start}
          icon="people-outline"
          tone={tone}
          title={formatInterval(interval)}
          subtitle={formatDuration(getDuration(interval))}
        />
      ))}
    </ListCard>
  );
}

interface FreeTogetherProps {
  own: DayOutline;
  friend: DayOutline;
  friendName: string;
}

function FreeTogetherSections(props: FreeTogetherProps): ReactNode {
  const { openingHours } = useServices().campus;
  const { sharedGaps, otherTimes } = findFreeTogether(props.own, props.friend, openingHours);
  return (
    <>
      <Section title="Free together">
        {sharedGaps.length > 0 ? (
          <IntervalList intervals={sharedGaps} tone="free" />
        ) : (
          <Caption>Your gaps don’t overlap by {MIN_OVERLAP_MINUTES} minutes on this day.</Caption>
        )}
        <DayComparison {...props} sharedGaps={sharedGaps} openingHours={openingHours} />
      </Section>
      {otherTimes.length > 0 && (
        <Section title="Other times without a class">
          <IntervalList intervals={otherTimes} tone="neutral" />
        </Section>
      )}
    </>
  );
}

/** A friend's gaps and the times in common, for a chosen day. */
export function FriendDay({ friend }: { friend: Friend }): ReactNode {
  const presence = useAppStore(({ account }) => account.presences[friend.friendId]);
  const ownAvailability = useOwnAvailability();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const friendOutline = getDayOutline(presence, date);
  const ownOutline = getDayOutline(ownAvailability, date);

  if (presence === 'hidden') {
    return (
      <Placeholder
        icon="eye-off-outline"
        tone="neutral"
        title="Not sharing right now"
        message="Their free time shows here when they switch sharing back on."
      />
    );
  }
  return (
    <>
      <DayPicker
        selectedDate={date}
        countClasses={(day) => getDayOutline(presence, day)?.classes.length}
        onSelect={setChosenDate}
      />
      {friendOutline ? (
        <Section title="Their free gaps">
          {friendOutline.gaps.map((gap) => (
            <GapStrip key={gap.start} gap={gap} />
          ))}
          {friendOutline.gaps.length === 0 && (
            <Caption>
              {friendOutline.classes.length > 0 ? 'No gaps' : 'No classes'} on this day.
            </Caption>
          )}
        </Section>
      ) : (
        <Placeholder
          icon="help-circle-outline"
          tone="neutral"
          title="This day is unknown"
          message="A friend's free time shows up to two weeks ahead, once their timetable has synced."
        />
      )}
      {friendOutline && ownOutline && (
        <FreeTogetherSections own={ownOutline} friend={friendOutline} friendName={friend.name} />
      )}
    </>
  );
}
