import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** The empty or error state of a screen or list. */
export function Placeholder({ icon, title, message, tone = 'brand', children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="sm" style={styles.placeholder}>
      <View style={[styles.circle, { backgroundColor: palette.tones[tone].tint }]}>
        <Icon name={icon} size={36} tone={tone} />
      </View>
      <Typography role="heading" variant="heading" centered>
        {title}
      </Typography>
      <Typography tone="neutral" centered>
        {message}
      </Typography>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function LoadingPlaceholder({ label }: { label: string }): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="md" style={styles.placeholder}>
      <ActivityIndicator aria-hidden size="large" color={palette.tones.brand.color} />
      <Typography tone="neutral" centered>
        {label}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  actions: { marginTop: SPACING.sm },
});
