import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Card } from '../../components/common/Card';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Stepper } from '../../components/common/Stepper';
import { MAX_GAP_SETTING_MINUTES, MIN_GAP_SETTING_MINUTES } from '../../constants/limits';
import { formatDuration, formatMinuteOfDay } from '../../domain/formatTime';
import { useDayPreferences } from '../../hooks/useSchedule';
import { useUpdateSettings } from '../../hooks/useWrite';

const LUNCH_STEP_MINUTES = 15;
const GAP_STEP_MINUTES = 5;

export function LunchAndGapsScreen(): ReactNode {
  const { lunchStart, lunchEnd, minGapMinutes } = useDayPreferences();
  const updateSettings = useUpdateSettings();
  // Both ends are written together, so the window stays valid whatever the server holds.
  const setLunch = (start: number, end: number): void =>
    updateSettings({ lunchStart: start, lunchEnd: end });

  return (
    <Screen title="Lunch and gaps">
      <ScreenBody>
        <OfflineNotice text="You're offline. Friends see a change once you reconnect." />
        <Section
          title="Lunch"
          footnote="Your status is Lunch at this time, unless you have a class."
        >
          <Card>
            <Stepper
              label="Starts"
              value={lunchStart}
              min={0}
              max={lunchEnd - LUNCH_STEP_MINUTES}
              step={LUNCH_STEP_MINUTES}
              formatValue={formatMinuteOfDay}
              onChange={(start) => setLunch(start, lunchEnd)}
            />
            <Stepper
              label="Ends"
              value={lunchEnd}
              min={lunchStart + LUNCH_STEP_MINUTES}
              max={minutesInDay}
              step={LUNCH_STEP_MINUTES}
              formatValue={formatMinuteOfDay}
              onChange={(end) => setLunch(lunchStart, end)}
            />
          </Card>
        </Section>
        <Section title="Free gaps" footnote="A shorter break between classes isn't shown as a gap.">
          <Card>
            <Stepper
              label="Minimum gap"
              value={minGapMinutes}
              min={MIN_GAP_SETTING_MINUTES}
              max={MAX_GAP_SETTING_MINUTES}
              step={GAP_STEP_MINUTES}
              formatValue={formatDuration}
              onChange={(minutes) => updateSettings({ minGapMinutes: minutes })}
            />
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
