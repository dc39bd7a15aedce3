import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { IconSetContext } from './Icon';

const ICON_SET = { Glyph: Ionicons };

export function IconSetProvider({ children }: { children: ReactNode }): ReactNode {
  const [isFontLoaded] = useFonts(Ionicons.font);
  return <IconSetContext value={isFontLoaded ? ICON_SET : null}>{children}</IconSetContext>;
}
