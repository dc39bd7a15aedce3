import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { FlexWidgetStyle, TextWidgetStyle } from 'react-native-android-widget';
import { STATUS_TONES, type Palette, type Tone } from '../theme/palette';
import { RADIUS, SPACING, TEXT_STYLES } from '../theme/tokens';
import type { WidgetClassRow, WidgetContent, WidgetFriendRow } from '../types/widget';
import { CLASS_ROW_TONES } from './classRowTones';

// The library calls these components as plain functions, so hooks and context are unavailable.

interface Theme {
  palette: Palette;
  textScale: number;
}

interface LabelProps {
  text: string;
  variant: 'smallStrong' | 'captionStrong' | 'caption';
  tone?: Tone;
  maxLines?: number;
  style?: TextWidgetStyle;
  theme: Theme;
}

function Label({ text, variant, tone, maxLines = 1, style, theme }: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: TEXT_STYLES[variant].fontSize * theme.textScale,
        fontWeight: variant === 'caption' ? 'normal' : TEXT_STYLES[variant].fontWeight,
        color: tone ? theme.palette.tones[tone].color : theme.palette.text,
        ...style,
      }}
    />
  );
}

function FriendRow({ row, theme }: { row: WidgetFriendRow; theme: Theme }): JSX.Element {
  const tone = STATUS_TONES[row.kind];
  const chipStyle = { ...styles.chip, backgroundColor: theme.palette.tones[tone].tint };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.link }}
      accessibilityLabel={row.accessibilityLabel}
      style={styles.friendRow}
    >
      <FlexWidget style={styles.line}>
        <FlexWidget style={styles.remainingWidth}>
          <Label text={row.name} variant="smallStrong" theme={theme} />
        </FlexWidget>
        <Label
          text={row.label}
          variant="captionStrong"
          tone={tone}
          style={chipStyle}
          theme={theme}
        />
      </FlexWidget>
      {row.untilAndNextText !== '' && (
        <Label text={row.untilAndNextText} variant="caption" tone="neutral" theme={theme} />
      )}
    </FlexWidget>
  );
}

function ClassRow({ row, theme }: { row: WidgetClassRow; theme: Theme }): JSX.Element {
  const tone = CLASS_ROW_TONES[row.kind];
  return (
    <FlexWidget style={styles.classRow}>
      <FlexWidget style={{ ...styles.stripe, backgroundColor: theme.palette.tones[tone].color }} />
      <FlexWidget style={styles.remainingWidth}>
        <Label text={row.heading} variant="captionStrong" tone={tone} theme={theme} />
        <Label text={row.title} variant="smallStrong" theme={theme} />
        {row.detailText !== '' && (
          <Label text={row.detailText} variant="caption" tone="neutral" theme={theme} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function Message({ text, theme }: { text: string; theme: Theme }): JSX.Element {
  return (
    <FlexWidget style={styles.message}>
      <Label
        text={text}
        variant="smallStrong"
        tone="neutral"
        maxLines={3}
        style={{ textAlign: 'center' }}
        theme={theme}
      />
    </FlexWidget>
  );
}

/** The widget is one image, so TalkBack reads only the labels of its tap targets. */
function getRootLabel({ title, caption, body }: WidgetContent): string {
  const parts = [title, caption];
  if (body.type === 'message') parts.push(body.message);
  if (body.type === 'classes') parts.push(...body.rows.map((row) => row.accessibilityLabel));
  return parts.filter(Boolean).join('. ');
}

export function renderAndroidLayout(content: WidgetContent, theme: Theme): JSX.Element {
  const { title, caption, link, body } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={getRootLabel(content)}
      style={{ ...styles.root, backgroundColor: theme.palette.card }}
    >
      <FlexWidget style={styles.line}>
        <FlexWidget style={styles.remainingWidth}>
          <Label text={title} variant="captionStrong" tone="brand" theme={theme} />
        </FlexWidget>
        {caption !== '' && <Label text={caption} variant="caption" tone="neutral" theme={theme} />}
      </FlexWidget>
      {body.type === 'message' && <Message text={body.message} theme={theme} />}
      {body.type === 'friends' &&
        body.rows.map((row) => <FriendRow key={row.link} row={row} theme={theme} />)}
      {body.type === 'classes' &&
        body.rows.map((row) => <ClassRow key={row.heading} row={row} theme={theme} />)}
    </FlexWidget>
  );
}

// A FlexWidget is a LinearLayout, where a weighted child needs a size of 0 on the main axis.
const remainingHeight = { flex: 1, height: 0, width: 'match_parent' } as const;

const styles = {
  root: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  remainingWidth: { flex: 1, width: 0 },
  message: { ...remainingHeight, alignItems: 'center', justifyContent: 'center' },
  friendRow: { ...remainingHeight, justifyContent: 'center' },
  classRow: { ...remainingHeight, flexDirection: 'row', alignItems: 'center', marginVertical: 2 },
  stripe: { width: 4, height: 'match_parent', marginRight: SPACING.sm, borderRadius: 2 },
  chip: {
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
  },
} satisfies Record<string, FlexWidgetStyle>;
