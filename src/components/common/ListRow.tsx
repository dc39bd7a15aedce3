import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { PALETTES, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { SPACING } from '../../theme/tokens';
import { Caption } from './Caption';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
}

/** `children` are the controls at the end of the row. */
export function ListRow(props: RowContent & { children?: ReactNode }): ReactNode {
  const { title, subtitle, icon, tone, leading, children } = props;
  return (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Typography variant="bodyStrong" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Typography>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </Column>
      {children}
    </Row>
  );
}

export function LinkRow({ onPress, ...content }: RowContent & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow {...content}>
        <Icon name="chevron-forward" />
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** react-native-web takes the thumb's colour in the "on" state from `activeThumbColor`. */
const THUMB_COLORS = { thumbColor: PALETTES.dark.text, activeThumbColor: PALETTES.dark.text };

/** The whole row is the touch target. Screen readers use the switch itself. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow {...content}>
        <Switch
          {...THUMB_COLORS}
          accessibilityLabel={content.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.control, true: palette.tones.brand.color }}
        />
      </ListRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
