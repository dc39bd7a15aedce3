import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, getWeekRange, listDates } from '../../domain/calendar';
import { formatCount } from '../../domain/formatText';
import {
  formatCampusDate,
  formatDateRange,
  formatWeekday,
  getDayOfMonth,
} from '../../domain/formatTime';
import { useToday } from '../../hooks/useCampusTime';
import { usePalette } from '../../theme/paletteContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import type { CampusDate } from '../../types/time';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

interface TileProps {
  date: CampusDate;
  classCount: number | undefined;
  isSelected: boolean;
  onSelect: (date: CampusDate) => void;
}

function DayTile({ date, classCount, isSelected, onSelect }: TileProps): ReactNode {
  const palette = usePalette();
  const isToday = useToday() === date;
  const brand = palette.tones.brand;
  const color = isSelected ? palette.onFill : palette.text;
  const surface = {
    backgroundColor: isSelected ? brand.color : palette.card,
    borderColor: isSelected || isToday ? brand.color : palette.outline,
  };
  const countLabel =
    classCount === undefined ? 'unknown' : formatCount(classCount, 'class', 'classes');
  const countTone = classCount ? 'brand' : 'neutral';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatCampusDate(date, 'long')}, ${countLabel}${isToday ? ', today' : ''}`}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View style={[styles.tile, surface]}>
        <Typography compact variant="caption" style={{ color }}>
          {formatWeekday(date, 'short')}
        </Typography>
        <Typography compact variant="bodyStrong" style={{ color }}>
          {getDayOfMonth(date)}
        </Typography>
        <View style={[styles.count, { backgroundColor: palette.tones[countTone].tint }]}>
          <Typography compact variant="captionStrong" tone={countTone}>
            {classCount ?? '?'}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
}

interface Props {
  selectedDate: CampusDate;
  /** Returns undefined for a date whose classes are unknown. */
  countClasses: (date: CampusDate) => number | undefined;
  onSelect: (date: CampusDate) => void;
}

export function DayPicker({ selectedDate, countClasses, onSelect }: Props): ReactNode {
  const week = getWeekRange(selectedDate);
  return (
    <Column gap="xs">
      <Row spaceBetween>
        <IconButton
          plain
          icon="chevron-back"
          label="Previous week"
          onPress={() => onSelect(addDays(selectedDate, -7))}
        />
        <Typography compact variant="bodyStrong" centered>
          {formatDateRange(week)}
        </Typography>
        <IconButton
          plain
          icon="chevron-forward"
          label="Next week"
          onPress={() => onSelect(addDays(selectedDate, 7))}
        />
      </Row>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {listDates(week).map((date) => (
          <DayTile
            key={date}
            date={date}
            classCount={countClasses(date)}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the row extends into the page margins to keep the touch size.
  days: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * MIN_TOUCH_SIZE },
  target: { flex: 1, paddingHorizontal: 2 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  count: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.round },
});
