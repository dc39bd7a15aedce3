import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getInitials } from '../../domain/names';
import { getAccentColor } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS } from '../../theme/tokens';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const palette = usePalette();
  const backgroundColor = getAccentColor(palette, name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: palette.onFill, fontSize: size * 0.4 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  initials: { fontWeight: '600' },
});
