// Weight is selected by family: each file is named after its PostScript name.
export const FONTS = {
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-Bold',
};

/** Text follows the phone's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Headers and tab bars do not scroll, so their text grows less. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 37 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Without a line height, which misplaces the text of an input on iOS. */
export const INPUT_TYPOGRAPHY = { fontFamily: FONTS.medium, fontSize: 16 };

/** Above this, a word no longer fits between an icon and a control at 320 pt. */
export const MAX_FONT_SCALE_WITH_ICON = 1.5;
