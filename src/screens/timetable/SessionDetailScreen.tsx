import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/common/Card';
import { Row } from '../../components/common/Flex';
import { ListRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Pill } from '../../components/common/Pill';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Typography } from '../../components/common/Typography';
import { Countdown } from '../../components/timetable/Countdown';
import { CLASS_KIND_LABELS } from '../../constants/messages';
import { joinDetails } from '../../domain/formatText';
import { formatCampusDate, formatDuration, formatInterval } from '../../domain/formatTime';
import { getDuration } from '../../domain/intervals';
import { useCampusTimeLabel } from '../../hooks/useCampusTime';
import { useClassProgress, useDayPlan } from '../../hooks/useSchedule';
import type { StackScreenProps } from '../../types/routes';
import type { Occurrence } from '../../types/timetable';

const NOT_LISTED = 'Not listed';

function SessionDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { title, courseCode, kind, room, lecturer } = occurrence;
  const progress = useClassProgress(occurrence);
  const times = joinDetails(formatInterval(occurrence), useCampusTimeLabel());
  return (
    <>
      <Card>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Row wrap>
          <Pill label={formatDuration(getDuration(occurrence))} />
          {progress && <Countdown occurrence={occurrence} />}
        </Row>
      </Card>
      <ListCard>
        <ListRow icon="time-outline" title="Time" subtitle={times} />
        <ListRow icon="location-outline" title="Room" subtitle={room || NOT_LISTED} />
        <ListRow icon="person-outline" title="Lecturer" subtitle={lecturer ?? NOT_LISTED} />
        <ListRow icon="school-outline" title="Type" subtitle={CLASS_KIND_LABELS[kind]} />
        <ListRow icon="book-outline" title="Course code" subtitle={courseCode || NOT_LISTED} />
      </ListCard>
    </>
  );
}

export function SessionDetailScreen({ route }: StackScreenProps<'SessionDetail'>): ReactNode {
  const { date, externalId } = route.params;
  const occurrence = useDayPlan(date).classes.find((item) => item.externalId === externalId);
  return (
    <Screen title="Class" caption={formatCampusDate(date, 'long')}>
      <ScreenBody>
        <OfflineNotice text="You're offline, so this is from your saved timetable." />
        {occurrence ? (
          <SessionDetails occurrence={occurrence} />
        ) : (
          <Placeholder
            icon="swap-horizontal"
            title="This class has changed"
            message="Go back to see your updated timetable."
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
