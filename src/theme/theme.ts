import { useColorScheme } from 'react-native';

import type { ColorScheme } from '../types/common';
import {
  DARK_COLORS,
  DARK_PASTELS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_PASTELS,
  LIGHT_TONES,
  type Colors,
  type Pastel,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  pastels: Record<Pastel, string>;
  backgroundGradient: { colors: string[]; locations: number[] };
  /** The translucent circles on a cover. */
  coverCircleColor: string;
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
  pastels: LIGHT_PASTELS,
  backgroundGradient: {
    colors: ['#FFFFFF', '#FFF5F8', '#FFE5EC', '#E8F4FF'],
    locations: [0, 0.3, 0.6, 1],
  },
  coverCircleColor: 'rgba(255, 255, 255, 0.42)',
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  tones: DARK_TONES,
  pastels: DARK_PASTELS,
  backgroundGradient: {
    colors: ['#17141F', '#21172A', '#141B2B'],
    locations: [0, 0.6, 1],
  },
  coverCircleColor: 'rgba(255, 255, 255, 0.09)',
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
