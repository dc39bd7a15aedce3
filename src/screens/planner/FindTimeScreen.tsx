import { useState, type ReactNode } from 'react';
import { RadioChips } from '../../components/common/Chip';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { PeopleSelector } from '../../components/planner/PeopleSelector';
import { SuggestionList } from '../../components/planner/SuggestionList';
import { WeekGrid } from '../../components/planner/WeekGrid';
import { joinDetails } from '../../domain/formatText';
import { formatDuration } from '../../domain/formatTime';
import { useCampusTimeLabel } from '../../hooks/useCampusTime';
import { useGroups } from '../../hooks/useFriends';
import { useGroupSchedule } from '../../hooks/useGroupSchedule';
import type { StackScreenProps } from '../../types/routes';

const DURATION_OPTIONS = [30, 60, 90, 120, 180];

export function FindTimeScreen({ route, navigation }: StackScreenProps<'FindTime'>): ReactNode {
  const group = useGroups().find(({ id }) => id === route.params.groupId);
  const [durationMinutes, setDurationMinutes] = useState(60);
  const friendIds = group?.memberIds ?? route.params.friendIds;
  const { friends, days, suggestions } = useGroupSchedule(friendIds, durationMinutes);
  const caption = joinDetails('The next two weeks', useCampusTimeLabel());

  return (
    <Screen title="Find a time" caption={caption}>
      <ScreenBody>
        <OfflineNotice text="You're offline. These times are from saved timetables." />
        <PeopleSelector
          friends={friends}
          selectedGroupId={group?.id}
          onSelectGroup={(groupId) => navigation.setParams({ groupId })}
        />
        {friends.length === 0 ? (
          <Placeholder
            icon="calendar-outline"
            title="Who's coming?"
            message="Choose friends or a saved group to see when you're all free."
          />
        ) : (
          <>
            <Section title="Length">
              <RadioChips
                label="Length"
                options={DURATION_OPTIONS}
                value={durationMinutes}
                getLabel={formatDuration}
                onChange={setDurationMinutes}
              />
            </Section>
            <Section title="Best times">
              <SuggestionList suggestions={suggestions} />
            </Section>
            <Section
              title="How many are free"
              footnote="Each number counts who has no class for that whole hour, you included. Tap one for names."
            >
              <WeekGrid days={days} />
            </Section>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
