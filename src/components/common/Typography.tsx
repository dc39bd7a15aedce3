import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { TEXT_STYLES } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `neutral` is secondary text. Without a tone, text has the primary colour. */
  tone?: Tone;
  centered?: boolean;
}

export function Typography({
  variant = 'body',
  tone,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].color : palette.text;
  return (
    <Text
      {...props}
      style={[styles.text, styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
