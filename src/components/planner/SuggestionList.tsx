import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInterval, formatRelativeDate } from '../../domain/formatTime';
import type { Slot } from '../../domain/groupSchedule';
import { countPeople, describeAttendance, formatNames, formatSlot } from '../../domain/slotText';
import { useToday } from '../../hooks/useCampusTime';
import { useShareSlot } from '../../hooks/useShareSlot';
import { SPACING } from '../../theme/tokens';
import { Caption } from '../common/Caption';
import { ListCard } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

function SuggestionRow({ slot }: { slot: Slot }): ReactNode {
  const today = useToday();
  const shareSlot = useShareSlot();
  const isEveryoneFree = slot.free.length === countPeople(slot);
  return (
    <Row testID="suggestion" style={styles.row}>
      <Column accessible gap="xs" fill>
        <Typography variant="bodyStrong">
          {formatRelativeDate(slot.date, today)}, {formatInterval(slot)}
        </Typography>
        <Row wrap>
          <Pill
            tone={isEveryoneFree ? 'free' : 'lunch'}
            icon={isEveryoneFree ? 'checkmark-circle' : 'people'}
            label={describeAttendance(slot)}
          />
          {slot.onCampusCount > 0 && <Caption>{slot.onCampusCount} on campus anyway</Caption>}
        </Row>
        {slot.busy.length > 0 && <Caption>Missing: {formatNames(slot.busy)}</Caption>}
        {slot.unknown.length > 0 && <Caption>Unknown: {formatNames(slot.unknown)}</Caption>}
      </Column>
      <IconButton
        icon="share-outline"
        tone="brand"
        label={`Share ${formatSlot(slot)}`}
        onPress={() => shareSlot(slot)}
      />
    </Row>
  );
}

export function SuggestionList({ suggestions }: { suggestions: Slot[] }): ReactNode {
  if (suggestions.length === 0) {
    return (
      <Caption>
        No time found in the next two weeks. Try a shorter length or other friends. Someone who is
        Hidden never counts as free.
      </Caption>
    );
  }
  return (
    <ListCard>
      {suggestions.map((slot) => (
        <SuggestionRow key={formatSlot(slot)} slot={slot} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingLeft: SPACING.lg },
});
