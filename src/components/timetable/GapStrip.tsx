import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatInterval } from '../../domain/formatTime';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Interval } from '../../types/time';
import type { FreeGap } from '../../types/timetable';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

export function LunchMarker({ lunch }: { lunch: Interval }): ReactNode {
  return (
    <Row>
      <Pill outlined tone="lunch" icon="restaurant" label={`Lunch ${formatInterval(lunch)}`} />
    </Row>
  );
}

interface Props {
  gap: FreeGap;
  /** The gap spans the opening hours of a day without classes. */
  isWholeDay?: boolean;
  children?: ReactNode;
}

export function GapStrip({ gap, isWholeDay, children }: Props): ReactNode {
  const { color, tint } = usePalette().tones.free;
  return (
    <View testID="gap" style={[styles.strip, { backgroundColor: tint, borderColor: color }]}>
      <Row accessible wrap spaceBetween>
        <Row>
          <Icon name="cafe-outline" tone="free" />
          <Typography variant="smallStrong" tone="free">
            Free {isWholeDay ? 'all day' : formatInterval(gap)}
          </Typography>
        </Row>
        <Typography variant="small" tone="free">
          {isWholeDay ? formatInterval(gap) : formatDuration(gap.minutes)}
        </Typography>
      </Row>
      {gap.lunch && <LunchMarker lunch={gap.lunch} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
  },
});
