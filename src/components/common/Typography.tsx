import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `neutral` is secondary text. Without a tone, text has the primary colour. */
  tone?: Tone;
  centered?: boolean;
  /** Limits the system text scale, for text in a shape that cannot grow or scroll. */
  compact?: boolean;
}

export function Typography(props: Props): ReactNode {
  const { variant = 'body', tone, centered, compact, style, ...textProps } = props;
  const palette = usePalette();
  const color = tone ? palette.tones[tone].color : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[styles.text, styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
