import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
