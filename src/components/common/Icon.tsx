import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes precedence over `tone`. */
  color?: string;
}

/** Always decorative: the adjacent text or the parent control carries the label. */
export function Icon({ name, size = 20, tone = 'neutral', color }: Props): ReactNode {
  const palette = usePalette();
  const [isFontLoaded] = useFonts(Ionicons.font);
  // Ionicons has no width until its font is loaded, so the adjacent text would jump.
  if (!isFontLoaded) return <View style={{ width: size, height: size }} />;
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? palette.tones[tone].color} />
  );
}
