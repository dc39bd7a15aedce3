import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
