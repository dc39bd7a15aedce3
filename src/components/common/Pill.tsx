import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Adds a border, for use on a tinted surface. */
  outlined?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, outlined }: Props): ReactNode {
  const { color, tint } = usePalette().tones[tone];
  const border = outlined && { borderWidth: StyleSheet.hairlineWidth, borderColor: color };
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }, border]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Typography variant="captionStrong" tone={tone}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
});
