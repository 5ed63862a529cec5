export interface ToneColors {
  foreground: string;
  background: string;
}

export type Tone =
  'primary' | 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const LIGHT_COLORS = {
  surface: '#FFFFFF',
  /** For screens without the gradient; surfaces still stand out on it. */
  background: '#FFF9FB',
  /** The unfilled part of a segmented control or a progress ring. */
  track: '#F5E6EC',
  divider: '#EEF0F4',
  border: '#DFDCE6',
  text: '#1E293B',
  textSecondary: '#566275',
  primary: '#BE2F66',
  onPrimary: '#FFFFFF',
  primaryBorder: '#F4B6CA',
  /** 3.2:1 on white, so never used for text. */
  decorative: '#E8638B',
  error: '#B91C1C',
  scrim: 'rgba(23, 20, 31, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  surface: '#262233',
  background: '#1A1623',
  track: '#37324A',
  divider: '#37324A',
  border: '#4A4462',
  text: '#F5F2FA',
  textSecondary: '#B4B0C4',
  primary: '#FF9DBB',
  onPrimary: '#2A1020',
  primaryBorder: '#80475F',
  decorative: '#E8638B',
  error: '#FCA5A5',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const LIGHT_TONES: Record<Tone, ToneColors> = {
  primary: { foreground: '#BE2F66', background: '#FFF0F5' },
  info: { foreground: '#2F55B8', background: '#E8F0FF' },
  success: { foreground: '#047857', background: '#DCFCE7' },
  warning: { foreground: '#92500A', background: '#FEF3C7' },
  error: { foreground: '#B91C1C', background: '#FEE2E2' },
  neutral: { foreground: '#566275', background: '#EEF0F4' },
};

export const DARK_TONES: Record<Tone, ToneColors> = {
  primary: { foreground: '#FF9DBB', background: '#43283A' },
  info: { foreground: '#A5BFFA', background: '#27304D' },
  success: { foreground: '#6EE7B7', background: '#1B3A32' },
  warning: { foreground: '#FFD166', background: '#40351C' },
  error: { foreground: '#FCA5A5', background: '#47242A' },
  neutral: { foreground: '#B4B0C4', background: '#37324A' },
};

/** The colours from which covers and the mascot's backdrop are mixed. */
export const LIGHT_PASTELS = {
  pink: '#FFD6E2',
  peach: '#FFE9C4',
  mint: '#D3F5E6',
  sky: '#D6E6FF',
  lilac: '#E7DBFF',
};

export type Pastel = keyof typeof LIGHT_PASTELS;

export const DARK_PASTELS: Record<Pastel, string> = {
  pink: '#5A3048',
  peach: '#5A452E',
  mint: '#27504A',
  sky: '#2D3F66',
  lilac: '#443668',
};

/** The profile banner keeps its colours in both themes. */
export const PROFILE_BANNER = {
  gradient: ['#BE2F66', '#CF3A72', '#FB9BB6'],
  text: '#FFFFFF',
};

/** Photos are viewed on black in both themes. */
export const PHOTO_VIEWER = { background: '#000000', text: '#FFFFFF' };

/** The same in both themes; each track has 3:1 against the thumb and either surface. */
export const SWITCH_COLORS = {
  thumb: '#FFFFFF',
  track: { false: '#8A879B', true: '#E8638B' },
};
