import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, role, checked, onPress, icon }: ChipProps): ReactNode {
  const palette = usePalette();
  const brandColor = palette.tones.brand.color;
  const color = checked ? palette.onFill : palette.text;
  const surface = checked
    ? { backgroundColor: brandColor, borderColor: brandColor }
    : { backgroundColor: palette.card, borderColor: palette.outline };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, role === 'radio' && styles.radio, surface]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="smallStrong" style={{ color }}>
        {label}
      </Typography>
    </Touchable>
  );
}

interface RadioChipsProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function RadioChips<Value extends string | number>(
  props: RadioChipsProps<Value>,
): ReactNode {
  const { label, options, value, getLabel, onChange } = props;
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  radio: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
