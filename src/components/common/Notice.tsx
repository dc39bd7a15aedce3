import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  /** Nothing is rendered while this is null. */
  text: string | null;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** An inline message that screen readers announce. It is styled as an error by default. */
export function Notice({
  text,
  tone = 'danger',
  icon = 'alert-circle',
  children,
}: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(text);
  if (text === null) return null;
  const colors = { backgroundColor: palette.tones[tone].tint, borderColor: palette.outline };
  return (
    <Column gap="sm" style={[styles.notice, colors]}>
      <Row>
        <Icon name={icon} tone={tone} />
        <Typography role="alert" variant="small" tone={tone}>
          {text}
        </Typography>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.button },
});
