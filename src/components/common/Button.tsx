import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a Row with its siblings. */
  grow?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'filled', tone = 'brand', icon, disabled, busy, grow } = props;
  const palette = usePalette();
  const toneColor = palette.tones[tone].color;
  const color = variant === 'filled' ? palette.onFill : toneColor;
  const surfaces = {
    filled: { backgroundColor: toneColor },
    outlined: { backgroundColor: palette.card, borderColor: palette.outline, borderWidth: 1 },
    plain: styles.plain,
  };
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, surfaces[variant], grow && styles.grow]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Typography variant="bodyStrong" centered style={{ color }}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  plain: { paddingHorizontal: SPACING.sm },
  grow: { flexGrow: 1 },
});
