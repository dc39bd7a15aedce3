import { Capsule, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { PALETTES, STATUS_TONES } from '../theme/palette';
import type { WidgetClassRow, WidgetContent, WidgetFriendRow } from '../types/widget';
import type { CLASS_ROW_TONES } from './classRowTones';

/** Both are absent when WidgetKit asks for a placeholder. */
interface Props {
  content?: WidgetContent;
  theme?: {
    palettes: typeof PALETTES;
    statusTones: typeof STATUS_TONES;
    classRowTones: typeof CLASS_ROW_TONES;
  };
}

/**
 * Babel compiles this function to a string that the widget extension evaluates in its own runtime.
 * It can use only its parameters and the @expo/ui exports, so its helpers are nested and the theme
 * is a prop. That runtime applies a Text's modifiers twice, so padding goes on a parent stack.
 */
export function IosWidgetLayout(props: Props, environment: WidgetEnvironment): JSX.Element {
  'widget';
  if (!props.content || !props.theme) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Open Quadtime</Text>;
  }

  const { title, caption, link, body } = props.content;
  const { palettes, statusTones, classRowTones } = props.theme;
  const palette = palettes[environment.colorScheme ?? 'light'];
  const secondaryStyle = foregroundStyle(palette.tones.neutral.color);
  const captionFont = font({ textStyle: 'caption' });
  const strongCaptionFont = font({ textStyle: 'caption', weight: 'semibold' });
  const rowTitleFont = font({ textStyle: 'subheadline', weight: 'semibold' });
  const isLarge = environment.widgetFamily === 'systemLarge';
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  function renderStatusChip(row: WidgetFriendRow): JSX.Element {
    const { color, tint } = palette.tones[statusTones[row.kind]];
    // A tinted home screen gives every opaque colour the same value, which would hide the label.
    const fill = isFullColor ? tint : color + '33';
    return (
      <HStack
        modifiers={[
          padding({ horizontal: 8, vertical: 3 }),
          background(fill, shapes.roundedRectangle({ cornerRadius: 8 })),
          fixedSize(),
        ]}
      >
        <Text modifiers={[strongCaptionFont, foregroundStyle(color)]}>{row.label}</Text>
      </HStack>
    );
  }

  function renderFriendRow(row: WidgetFriendRow): JSX.Element {
    return (
      <Link destination={row.link} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
        <HStack spacing={6} modifiers={[frame({ maxHeight: Infinity }), lineLimit(1)]}>
          <Text modifiers={[rowTitleFont, foregroundStyle(palette.text)]}>{row.name}</Text>
          <Spacer minLength={0} />
          {renderStatusChip(row)}
          {row.untilText !== '' && (
            <Text modifiers={[captionFont, monospacedDigit(), secondaryStyle, fixedSize()]}>
              {row.untilText}
            </Text>
          )}
        </HStack>
      </Link>
    );
  }

  function renderClassRow(row: WidgetClassRow): JSX.Element {
    const toneStyle = foregroundStyle(palette.tones[classRowTones[row.kind]].color);
    return (
      <HStack
        spacing={6}
        modifiers={[
          frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
          lineLimit(1),
          minimumScaleFactor(0.75),
          accessibilityElement('ignore'),
          accessibilityLabel(row.accessibilityLabel),
        ]}
      >
        <Capsule modifiers={[toneStyle, frame({ width: 4 })]} />
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={[strongCaptionFont, toneStyle]}>{row.heading}</Text>
          <Text modifiers={[rowTitleFont, foregroundStyle(palette.text)]}>{row.title}</Text>
          {row.detailText !== '' && (
            <Text modifiers={[captionFont, secondaryStyle]}>{row.detailText}</Text>
          )}
        </VStack>
      </HStack>
    );
  }

  function renderMessage(message: string): JSX.Element {
    return (
      <VStack modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity })]}>
        <Text modifiers={[rowTitleFont, secondaryStyle, multilineTextAlignment('center')]}>
          {message}
        </Text>
      </VStack>
    );
  }

  return (
    <VStack
      spacing={4}
      modifiers={[
        padding({ horizontal: 14, vertical: 12 }),
        // Four rows fit the medium family only up to this text size.
        dynamicTypeSize({ max: isLarge ? 'xxxLarge' : 'large' }),
        containerBackground(palette.card, 'widget'),
        widgetURL(link),
      ]}
    >
      <HStack modifiers={[lineLimit(1)]}>
        <Text modifiers={[strongCaptionFont, foregroundStyle(palette.tones.brand.color)]}>
          {title}
        </Text>
        <Spacer minLength={0} />
        {caption !== '' && <Text modifiers={[captionFont, secondaryStyle]}>{caption}</Text>}
      </HStack>
      {body.type === 'message' && renderMessage(body.message)}
      {body.type === 'friends' && body.rows.map(renderFriendRow)}
      {body.type === 'classes' && body.rows.map(renderClassRow)}
    </VStack>
  );
}
