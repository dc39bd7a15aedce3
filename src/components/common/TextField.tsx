import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/paletteContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { Caption } from './Caption';
import { Column } from './Flex';
import { Typography } from './Typography';

interface Props extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder, for a search field. */
  inlineLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({ label, inlineLabel, hint, error, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(error ?? null);
  const borderColor = error ? palette.tones.danger.color : palette.control;
  return (
    <Column gap="xs">
      {!inlineLabel && <Typography variant="smallStrong">{label}</Typography>}
      <TextInput
        aria-label={label}
        placeholder={inlineLabel ? label : undefined}
        placeholderTextColor={palette.tones.neutral.color}
        autoCorrect={false}
        {...inputProps}
        style={[styles.input, { backgroundColor: palette.card, borderColor, color: palette.text }]}
      />
      {error !== undefined && (
        <Typography role="alert" variant="small" tone="danger">
          {error}
        </Typography>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
