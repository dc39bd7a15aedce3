import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumPlans, type DayPlan } from '../../domain/dayPlan';
import { formatCount } from '../../domain/formatText';
import { formatDuration } from '../../domain/formatTime';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

function Tile({ label, minutes, tone }: { label: string; minutes: number; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View accessible style={[styles.tile, { backgroundColor: palette.tones[tone].tint }]}>
      <Typography variant="smallStrong" tone={tone}>
        {formatDuration(minutes)}
      </Typography>
      <Typography variant="caption" tone="neutral">
        {label}
      </Typography>
    </View>
  );
}

/** Summarizes one day or a week. */
export function TotalsCard({ title, plans }: { title: string; plans: DayPlan[] }): ReactNode {
  const totals = sumPlans(plans);
  return (
    <Card>
      <Row wrap spaceBetween>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Pill tone="brand" label={formatCount(totals.classCount, 'class', 'classes')} />
      </Row>
      <Row wrap>
        <Tile label="In class" minutes={totals.classMinutes} tone="brand" />
        <Tile label="Free" minutes={totals.freeMinutes} tone="free" />
        <Tile label="On campus" minutes={totals.campusMinutes} tone="lunch" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 78,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
