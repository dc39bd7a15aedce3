import type { StatusKind } from '../types/presence';

export type ColorScheme = 'light' | 'dark';
export type Tone = 'brand' | 'free' | 'lunch' | 'danger' | 'neutral';
type HexColor = `#${string}`;

export interface Palette {
  scheme: ColorScheme;
  page: HexColor;
  card: HexColor;
  outline: HexColor;
  /** The border of a field or the track of a switch, at 3:1 contrast. */
  control: HexColor;
  text: HexColor;
  /** Text on a surface that is filled with a tone's `color`. */
  onFill: HexColor;
  scrim: HexColor;
  /** Each `color` has at least 4.5:1 contrast on its `tint`, and on `page` and `card`. */
  tones: Record<Tone, { color: HexColor; tint: HexColor }>;
  /** Backgrounds for `text`, from "few people are free" to "most are". */
  freeShades: readonly HexColor[];
  /** Colours that distinguish one course or avatar from another. */
  accents: readonly [HexColor, ...HexColor[]];
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    scheme: 'light',
    page: '#F7F8FA',
    card: '#FFFFFF',
    outline: '#E5E7EB',
    control: '#868D9A',
    text: '#17181C',
    onFill: '#FFFFFF',
    scrim: '#0F111599',
    tones: {
      brand: { color: '#4F46E5', tint: '#EEF2FF' },
      free: { color: '#047857', tint: '#ECFDF5' },
      lunch: { color: '#B45309', tint: '#FFFBEB' },
      danger: { color: '#B91C1C', tint: '#FEF2F2' },
      neutral: { color: '#4B5563', tint: '#F3F4F6' },
    },
    freeShades: ['#E5E7EB', '#DCF5E8', '#B3EBCF', '#7DDBB0'],
    accents: ['#4F46E5', '#0E7490', '#BE185D', '#7E22CE', '#C2410C', '#1D4ED8', '#4D7C0F'],
  },
  dark: {
    scheme: 'dark',
    page: '#0F1115',
    card: '#171A21',
    outline: '#292E38',
    control: '#6B7280',
    text: '#F5F7FA',
    onFill: '#0F1115',
    scrim: '#000000B3',
    tones: {
      brand: { color: '#818CF8', tint: '#1E2342' },
      free: { color: '#34D399', tint: '#162C23' },
      lunch: { color: '#FBBF24', tint: '#2D2614' },
      danger: { color: '#F87171', tint: '#2C1B1D' },
      neutral: { color: '#9CA3AF', tint: '#1F242D' },
    },
    freeShades: ['#1F242D', '#162C23', '#174734', '#17664A'],
    accents: ['#818CF8', '#22D3EE', '#F472B6', '#C084FC', '#FB923C', '#60A5FA', '#A3E635'],
  },
};

export const STATUS_TONES: Record<StatusKind, Tone> = {
  in_class: 'brand',
  free: 'free',
  lunch: 'lunch',
  off_campus: 'neutral',
  unknown: 'neutral',
  hidden: 'neutral',
};

/** Returns the same accent for the same `key` on every device. */
export function getAccentColor(palette: Palette, key: string): HexColor {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return palette.accents[hash % palette.accents.length] ?? palette.accents[0];
}
