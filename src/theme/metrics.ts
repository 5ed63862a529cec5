export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const SCREEN_MARGIN = 20;

export const RADIUS = { small: 12, card: 16, sheet: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: '0 1px 6px rgba(74, 40, 64, 0.07)',
  floating: '0 2px 8px rgba(74, 40, 64, 0.16)',
  primary: '0 4px 10px rgba(190, 47, 102, 0.24)',
};

export const ANIMATION_DURATION_MS = 220;
