import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/formatText';
import { formatInterval, formatRelativeDate } from '../../domain/formatTime';
import { useToday } from '../../hooks/useCampusTime';
import { useNowAndNext } from '../../hooks/useSchedule';
import { SPACING } from '../../theme/tokens';
import type { Occurrence } from '../../types/timetable';
import { Caption } from '../common/Caption';
import { ListCard } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Typography } from '../common/Typography';
import { Countdown } from './Countdown';

interface EntryProps {
  label: 'Now' | 'Next';
  occurrence: Occurrence | null;
}

const EMPTY_TITLES = { Now: 'No class right now', Next: 'No more classes scheduled' };

function Entry({ label, occurrence }: EntryProps): ReactNode {
  const today = useToday();
  return (
    <Column accessible gap="xs" testID={label} style={styles.entry}>
      <Row wrap spaceBetween>
        <Typography variant="overline" tone={label === 'Now' ? 'free' : 'brand'}>
          {label}
        </Typography>
        {occurrence && <Countdown occurrence={occurrence} />}
      </Row>
      <Typography variant={occurrence && label === 'Now' ? 'title' : 'heading'}>
        {occurrence?.title ?? EMPTY_TITLES[label]}
      </Typography>
      {occurrence && (
        <Caption>
          {joinDetails(
            occurrence.date !== today && formatRelativeDate(occurrence.date, today),
            formatInterval(occurrence),
            occurrence.room,
          )}
        </Caption>
      )}
    </Column>
  );
}

export function NowNextCard(): ReactNode {
  const { current, next } = useNowAndNext();
  return (
    <ListCard>
      {current.length === 0 && <Entry label="Now" occurrence={null} />}
      {current.map((occurrence) => (
        <Entry key={occurrence.externalId} label="Now" occurrence={occurrence} />
      ))}
      <Entry label="Next" occurrence={next} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
