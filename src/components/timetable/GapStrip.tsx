import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatInterval } from '../../domain/formatTime';
import { usePalette } from '../../theme/paletteContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import type { Interval } from '../../types/time';
import type { FreeGap } from '../../types/timetable';
import { Column, Row } from '../common/Flex';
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
      <Row wrap spaceBetween>
        <Row accessible gap="md" style={styles.summary}>
          <Icon name="cafe-outline" size={22} tone="free" />
          <Column style={styles.times}>
            <Typography variant="smallStrong" tone="free">
              Free {isWholeDay ? 'all day' : formatInterval(gap)}
            </Typography>
            <Typography variant="caption" tone="free">
              {isWholeDay ? formatInterval(gap) : formatDuration(gap.minutes)}
            </Typography>
          </Column>
        </Row>
        {children}
      </Row>
      {gap.lunch && (
        <View style={styles.lunch}>
          <LunchMarker lunch={gap.lunch} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
  },
  summary: { minHeight: MIN_TOUCH_SIZE },
  times: { flexShrink: 1 },
  lunch: { paddingBottom: SPACING.sm },
});
