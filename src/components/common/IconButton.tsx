import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Omits the circle behind the icon. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, plain, disabled }: Props): ReactNode {
  const palette = usePalette();
  const circle = { backgroundColor: palette.card, borderColor: palette.outline, borderWidth: 1 };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !plain && circle]}
    >
      <Icon name={icon} size={22} color={tone ? palette.tones[tone].color : palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
});
