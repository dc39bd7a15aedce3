import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WIDGET_KINDS } from '../../domain/widgetDefinitions';
import { getCurrentContent } from '../../domain/widgetTimeline';
import { STATUS_TONES } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { SPACING } from '../../theme/tokens';
import type { Instant } from '../../types/time';
import type {
  WidgetClassRow,
  WidgetContent,
  WidgetFriendRow,
  WidgetTimelines,
} from '../../types/widget';
import { CLASS_ROW_TONES } from '../../widget/classRowTones';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

function WidgetCaption({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Typography variant="caption" tone="neutral">
      {text}
    </Typography>
  );
}

function FriendRowPreview({ row }: { row: WidgetFriendRow }): ReactNode {
  return (
    <Row accessible wrap spaceBetween gap="xs">
      <Typography variant="smallStrong" numberOfLines={1}>
        {row.name}
      </Typography>
      <Row wrap>
        <Pill label={row.label} tone={STATUS_TONES[row.kind]} />
        <WidgetCaption text={row.untilText} />
      </Row>
    </Row>
  );
}

function ClassRowPreview({ row }: { row: WidgetClassRow }): ReactNode {
  const palette = usePalette();
  const tone = CLASS_ROW_TONES[row.kind];
  return (
    <Row accessible>
      <View style={[styles.stripe, { backgroundColor: palette.tones[tone].color }]} />
      <Column fill>
        <Typography variant="captionStrong" tone={tone}>
          {row.heading}
        </Typography>
        <Typography variant="smallStrong" numberOfLines={1}>
          {row.title}
        </Typography>
        <WidgetCaption text={row.detailText} />
      </Column>
    </Row>
  );
}

function WidgetCard({ content }: { content: WidgetContent }): ReactNode {
  const { title, caption, body } = content;
  return (
    <Card role="group" aria-label={`${title} widget preview`}>
      <Row wrap spaceBetween>
        <Typography variant="captionStrong" tone="brand">
          {title}
        </Typography>
        <WidgetCaption text={caption} />
      </Row>
      {body.type === 'message' && (
        <Typography variant="smallStrong" tone="neutral" centered style={styles.message}>
          {body.message}
        </Typography>
      )}
      {body.type === 'friends' &&
        body.rows.map((row) => <FriendRowPreview key={row.link} row={row} />)}
      {body.type === 'classes' &&
        body.rows.map((row) => <ClassRowPreview key={row.heading} row={row} />)}
    </Card>
  );
}

interface Props {
  timelines: WidgetTimelines;
  now: Instant;
}

/** Shows what each home screen widget displays at `now`. */
export function WidgetPreviews({ timelines, now }: Props): ReactNode {
  return (
    <Column gap="md">
      {WIDGET_KINDS.map((kind) => (
        <WidgetCard key={kind} content={getCurrentContent(timelines[kind], now)} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stripe: { alignSelf: 'stretch', width: 4, borderRadius: 2 },
  message: { paddingVertical: SPACING.xl },
});
