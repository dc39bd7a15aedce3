import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinClauses, joinDetails } from '../../domain/formatText';
import type { StatusView } from '../../hooks/useStatus';
import { STATUS_TONES } from '../../theme/palette';
import type { StatusKind } from '../../types/presence';
import { Caption } from '../common/Caption';
import { Row } from '../common/Flex';
import type { IconName } from '../common/Icon';
import { Pill } from '../common/Pill';

const STATUS_ICONS: Record<StatusKind, IconName> = {
  in_class: 'school',
  free: 'cafe',
  lunch: 'restaurant',
  off_campus: 'home',
  unknown: 'help-circle',
  hidden: 'eye-off',
};

/** Returns the status as one phrase for screen readers: "In Class until 10:00, free at 12:00". */
export function getStatusLabel(status: StatusView): string {
  const summary = status.untilText ? `${status.label} ${status.untilText}` : status.label;
  return joinClauses(summary, status.freeAtText, status.lastSeenText);
}

/** A status chip and its times. The chip is muted when the status may be out of date. */
export function StatusLine({ status }: { status: StatusView }): ReactNode {
  const details = joinDetails(status.untilText, status.freeAtText, status.lastSeenText);
  const tone = status.lastSeenText ? 'neutral' : STATUS_TONES[status.kind];
  return (
    <Row wrap style={styles.line}>
      <Pill label={status.label} icon={STATUS_ICONS[status.kind]} tone={tone} />
      {details !== '' && <Caption>{details}</Caption>}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 2 },
});
