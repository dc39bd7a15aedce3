import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLASS_KIND_LABELS } from '../../constants/messages';
import { joinDetails } from '../../domain/formatText';
import { formatDuration, formatInterval } from '../../domain/formatTime';
import { getDuration } from '../../domain/intervals';
import { openScreen } from '../../hooks/rootNavigation';
import { useClassProgress } from '../../hooks/useSchedule';
import { getAccentColor } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { SPACING } from '../../theme/tokens';
import type { Occurrence } from '../../types/timetable';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { Countdown } from './Countdown';

/** Returns "CS201 · Lecture", without any part that the title already contains. */
function describeCourse({ courseCode, kind, title }: Occurrence): string {
  const parts = [courseCode, kind === 'other' ? '' : CLASS_KIND_LABELS[kind]];
  return joinDetails(...parts.filter((part) => !title.includes(part)));
}

function Detail({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} />
      <Caption>{text}</Caption>
    </Row>
  );
}

interface Props {
  occurrence: Occurrence;
  hasClash: boolean;
}

export function OccurrenceCard({ occurrence, hasClash }: Props): ReactNode {
  const { externalId, date, courseCode, title, room, lecturer } = occurrence;
  const palette = usePalette();
  const progress = useClassProgress(occurrence);
  const highlight = palette.tones[progress === 'current' ? 'free' : 'brand'].color;
  const stripeColor = getAccentColor(palette, courseCode || title);

  return (
    <Touchable testID="class" onPress={() => openScreen('SessionDetail', { externalId, date })}>
      <Card style={[styles.card, progress && { borderColor: highlight }]}>
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
        <Row wrap spaceBetween>
          <Row wrap>
            <Typography variant="smallStrong">{formatInterval(occurrence)}</Typography>
            <Pill label={formatDuration(getDuration(occurrence))} />
            {hasClash && <Pill tone="danger" icon="alert-circle" label="Clash" />}
          </Row>
          {progress && <Countdown occurrence={occurrence} />}
        </Row>
        <Typography variant="heading">{title}</Typography>
        <Row wrap style={styles.details}>
          <Detail icon="location-outline" text={room} />
          <Detail icon="person-outline" text={lecturer} />
          <Detail icon="book-outline" text={describeCourse(occurrence)} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  details: { columnGap: SPACING.md, rowGap: 2 },
});
