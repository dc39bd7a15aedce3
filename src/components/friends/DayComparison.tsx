import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatInterval, formatMinuteOfDay } from '../../domain/formatTime';
import type { DayOutline } from '../../domain/freeTogether';
import { getBounds, getDuration, mergeIntervals, splitInterval } from '../../domain/intervals';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { SPACING } from '../../theme/tokens';
import type { Interval } from '../../types/time';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

const POINTS_PER_MINUTE = 0.4;
const AXIS_WIDTH = 48;
const AXIS_STEP_MINUTES = 2 * minutesInHour;
const ICON_SIZE = 13;

function getPosition(interval: Interval, bounds: Interval): ViewStyle {
  return {
    top: (interval.start - bounds.start) * POINTS_PER_MINUTE,
    height: getDuration(interval) * POINTS_PER_MINUTE,
  };
}

interface BlocksProps {
  intervals: Interval[];
  bounds: Interval;
  tone: Tone;
  icon: IconName;
}

function Blocks({ intervals, bounds, tone, icon }: BlocksProps): ReactNode {
  const { color, tint } = usePalette().tones[tone];
  const colors = { backgroundColor: tint, borderColor: color };
  return mergeIntervals(intervals).map((interval) => (
    <View key={interval.start} style={[styles.block, colors, getPosition(interval, bounds)]}>
      {getDuration(interval) * POINTS_PER_MINUTE > ICON_SIZE && (
        <Icon name={icon} size={ICON_SIZE} tone={tone} />
      )}
    </View>
  ));
}

function TimeAxis({ bounds }: { bounds: Interval }): ReactNode {
  const borderColor = usePalette().outline;
  return splitInterval(bounds, AXIS_STEP_MINUTES).map((step) => (
    <View key={step.start} style={[styles.axisStep, { borderColor }, getPosition(step, bounds)]}>
      <Typography compact variant="caption" tone="neutral">
        {formatMinuteOfDay(step.start)}
      </Typography>
    </View>
  ));
}

function describeClasses(name: string, { classes }: DayOutline): string {
  const times = mergeIntervals(classes).map(formatInterval).join(', ');
  return `${name}: ${times ? `in class ${times}` : 'no classes'}.`;
}

interface Props {
  own: DayOutline;
  friend: DayOutline;
  friendName: string;
  sharedGaps: Interval[];
  openingHours: Interval;
}

/** Two days side by side, with the shared gaps drawn across both. */
export function DayComparison({
  own,
  friend,
  friendName,
  sharedGaps,
  openingHours,
}: Props): ReactNode {
  const bounds = getBounds([openingHours, ...own.classes, ...friend.classes]) ?? openingHours;
  const label = `${describeClasses('You', own)} ${describeClasses(friendName, friend)}`;
  return (
    <Card accessible role="img" aria-label={label}>
      <View style={styles.columns}>
        {['You', friendName].map((name, index) => (
          <Typography
            key={index}
            centered
            numberOfLines={1}
            variant="smallStrong"
            style={styles.column}
          >
            {name}
          </Typography>
        ))}
      </View>
      <View>
        <TimeAxis bounds={bounds} />
        <View style={[styles.columns, getPosition(bounds, bounds)]}>
          {[own, friend].map(({ classes }, index) => (
            <View key={index} style={styles.column}>
              <Blocks intervals={classes} bounds={bounds} tone="brand" icon="school" />
            </View>
          ))}
          <Blocks intervals={sharedGaps} bounds={bounds} tone="free" icon="cafe" />
        </View>
      </View>
      <Row wrap>
        <Pill tone="brand" icon="school" label="Class" />
        <Pill tone="free" icon="cafe" label="Shared gap" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm, marginLeft: AXIS_WIDTH },
  column: { flex: 1 },
  axisStep: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1, overflow: 'hidden' },
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SPACING.xs,
  },
});
