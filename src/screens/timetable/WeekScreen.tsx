import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { DayPicker } from '../../components/timetable/DayPicker';
import { DayTimeline } from '../../components/timetable/DayTimeline';
import { TimetableBody } from '../../components/timetable/TimetableBody';
import { TotalsCard } from '../../components/timetable/TotalsCard';
import type { DayPlan } from '../../domain/dayPlan';
import { joinDetails } from '../../domain/formatText';
import { formatCampusDate, formatWeekday } from '../../domain/formatTime';
import { useCampusTimeLabel, useToday } from '../../hooks/useCampusTime';
import { useWeekPlans } from '../../hooks/useSchedule';
import type { TabRoutes } from '../../types/routes';
import type { CampusDate } from '../../types/time';

export function WeekScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Week'>): ReactNode {
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const weekPlans = useWeekPlans(selectedDate);
  const findPlan = (date: CampusDate): DayPlan | undefined =>
    weekPlans.find((day) => day.date === date);
  const plan = findPlan(selectedDate);
  const caption = joinDetails(formatCampusDate(selectedDate, 'long'), useCampusTimeLabel());

  function selectDate(date: CampusDate): void {
    // Today is stored as no date, so that the screen follows the clock past midnight.
    navigation.setParams({ date: date === today ? undefined : date });
  }

  const todayButton = (
    <IconButton icon="today-outline" label="Go to today" onPress={() => selectDate(today)} />
  );
  return (
    <Screen
      hasTabBar
      title="Week"
      caption={caption}
      actions={selectedDate !== today && todayButton}
    >
      <TimetableBody>
        <DayPicker
          selectedDate={selectedDate}
          countClasses={(date) => findPlan(date)?.classes.length}
          onSelect={selectDate}
        />
        {plan && plan.classes.length > 0 && (
          <TotalsCard title={formatWeekday(selectedDate, 'long')} plans={[plan]} />
        )}
        {plan && <DayTimeline plan={plan} emptyTitle="No classes" />}
        <TotalsCard title="Whole week" plans={weekPlans} />
      </TimetableBody>
    </Screen>
  );
}
