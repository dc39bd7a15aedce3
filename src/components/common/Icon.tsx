import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Null until `IconSetProvider` has loaded the font, which is after the first frame. */
export const IconSetContext = createContext<{ Glyph: typeof Ionicons } | null>(null);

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
  const iconSet = useContext(IconSetContext);
  // Reserves the space, so that the adjacent text does not move.
  if (!iconSet) return <View style={{ width: size, height: size }} />;
  return (
    <iconSet.Glyph aria-hidden name={name} size={size} color={color ?? palette.tones[tone].color} />
  );
}
