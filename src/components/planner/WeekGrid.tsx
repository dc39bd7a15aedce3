import { daysInWeek, minutesInHour } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toCampusTime } from '../../domain/campusTime';
import { formatMinuteOfDay, formatWeekday, getDayOfMonth } from '../../domain/formatTime';
import { evaluateSlot, type GroupDay, type Slot } from '../../domain/groupSchedule';
import { splitInterval } from '../../domain/intervals';
import { countPeople, describeAttendance, formatSlot } from '../../domain/slotText';
import { useNow } from '../../hooks/useCampusTime';
import { useServices } from '../../hooks/useServices';
import type { Palette } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { RadioChips } from '../common/Chip';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { SlotDialog } from './SlotDialog';

function getCellColors(slot: Slot, palette: Palette): { backgroundColor?: string; color: string } {
  const freeFraction = slot.free.length / countPeople(slot);
  if (freeFraction === 1)
    return { backgroundColor: palette.tones.free.color, color: palette.onFill };
  const shadeIndex = Math.floor(freeFraction * palette.freeShades.length);
  return { backgroundColor: palette.freeShades[shadeIndex], color: palette.text };
}

function SlotCell({ slot, onPress }: { slot: Slot; onPress: (slot: Slot) => void }): ReactNode {
  const { backgroundColor, color } = getCellColors(slot, usePalette());
  return (
    <Touchable
      aria-label={`${formatSlot(slot)}, ${describeAttendance(slot)}`}
      onPress={() => onPress(slot)}
      style={styles.cell}
    >
      <View style={[styles.shade, { backgroundColor }]}>
        <Typography compact variant="smallStrong" style={{ color }}>
          {slot.free.length}
        </Typography>
      </View>
    </Touchable>
  );
}

/** One cell per hour and day, with the number of people who are free for that whole hour. */
export function WeekGrid({ days }: { days: GroupDay[] }): ReactNode {
  const { openingHours, timezone } = useServices().campus;
  const now = toCampusTime(useNow(), timezone);
  const [firstDayIndex, setFirstDayIndex] = useState(0);
  const [openSlot, setOpenSlot] = useState<Slot | null>(null);
  const visibleDays = days.slice(firstDayIndex, firstDayIndex + daysInWeek);

  return (
    <>
      <RadioChips
        label="Days shown"
        options={[0, daysInWeek]}
        value={firstDayIndex}
        getLabel={(index) => (index === 0 ? 'Next 7 days' : 'The week after')}
        onChange={setFirstDayIndex}
      />
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        <View style={styles.row}>
          <View style={styles.cell} />
          {visibleDays.map(({ date }) => (
            <Typography key={date} compact centered variant="captionStrong" style={styles.cell}>
              {`${formatWeekday(date, 'short')}\n${getDayOfMonth(date)}`}
            </Typography>
          ))}
        </View>
        {splitInterval(openingHours, minutesInHour).map((hour) => (
          <View key={hour.start} style={styles.row}>
            <Typography compact variant="caption" tone="neutral" style={styles.cell}>
              {formatMinuteOfDay(hour.start)}
            </Typography>
            {visibleDays.map((day) =>
              day.date === now.date && hour.start < now.minute ? (
                <View key={day.date} style={styles.cell} />
              ) : (
                <SlotCell key={day.date} slot={evaluateSlot(day, hour)} onPress={setOpenSlot} />
              ),
            )}
          </View>
        ))}
      </ScrollView>
      {openSlot && <SlotDialog slot={openSlot} onClose={() => setOpenSlot(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, width: MIN_TOUCH_SIZE },
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: RADIUS.chip,
  },
});
