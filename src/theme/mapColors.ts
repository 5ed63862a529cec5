import type { ColorScheme } from '../types/common';
import type { MapLayer } from '../types/map';
import { DARK_TONES, LIGHT_TONES, type ToneColors } from './colors';
import { useTheme } from './theme';

export const LAYER_COLORS: Record<ColorScheme, Record<MapLayer, ToneColors>> = {
  light: {
    nursing: LIGHT_TONES.primary,
    diaper: LIGHT_TONES.info,
    salon: { foreground: '#A84D08', background: '#FFF1DC' },
    event: { foreground: '#7346B0', background: '#F1E9FF' },
    nursery: LIGHT_TONES.success,
    kindergarten: { foreground: '#0E7088', background: '#DDF5FA' },
  },
  dark: {
    nursing: DARK_TONES.primary,
    diaper: DARK_TONES.info,
    salon: { foreground: '#FFBE7A', background: '#45301F' },
    event: { foreground: '#CDB2FF', background: '#382C55' },
    nursery: DARK_TONES.success,
    kindergarten: { foreground: '#7CDBF0', background: '#1B3845' },
  },
};

/** Markers keep their colours in both themes, since a native map draws each once. */
export const MARKER_COLORS = {
  layers: LAYER_COLORS.light,
  withoutLayer: LIGHT_TONES.neutral.foreground,
  cluster: LIGHT_TONES.primary.foreground,
  /** A marker's border, icon and count. */
  onMarker: '#FFFFFF',
  origin: '#3F66DB',
  originHalo: 'rgba(63, 102, 219, 0.22)',
};

export const ROUTE_LINE_COLORS: Record<ColorScheme, string> = {
  light: MARKER_COLORS.origin,
  dark: '#8FB0FF',
};

export function useLayerColors(): Record<MapLayer, ToneColors> {
  return LAYER_COLORS[useTheme().colorScheme];
}
