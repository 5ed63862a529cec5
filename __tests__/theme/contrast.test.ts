import { PHOTO_VIEWER, PROFILE_BANNER } from '../../src/theme/colors';
import { LAYER_COLORS } from '../../src/theme/mapColors';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(
  textColors: string[],
  backgroundColors: string[],
) {
  return textColors
    .flatMap(text =>
      backgroundColors.map(background => ({
        text,
        background,
        contrast: getContrast(text, background),
      })),
    )
    .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST);
}

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([LIGHT_THEME, DARK_THEME])(
  '$colorScheme theme',
  ({ backgroundGradient, colors, colorScheme, tones }) => {
    test('every text colour is readable on every background', () => {
      expect(
        findLowContrastPairs(
          [colors.text, colors.textSecondary, colors.primary, colors.error],
          [
            colors.surface,
            colors.background,
            colors.track,
            ...backgroundGradient.colors,
          ],
        ),
      ).toEqual([]);
    });

    test('the label of a primary button is readable', () => {
      expect(
        findLowContrastPairs([colors.onPrimary], [colors.primary]),
      ).toEqual([]);
    });

    test.each(Object.entries({ ...tones, ...LAYER_COLORS[colorScheme] }))(
      'the %s badge is readable',
      (_name, tone) => {
        expect(
          findLowContrastPairs(
            [tone.foreground],
            [tone.background, colors.surface],
          ),
        ).toEqual([]);
      },
    );
  },
);

test('the profile banner is readable up to the end that the mascot covers', () => {
  expect(
    findLowContrastPairs(
      [PROFILE_BANNER.text],
      PROFILE_BANNER.gradient.slice(0, -1),
    ),
  ).toEqual([]);
});

test('the photo viewer is readable', () => {
  expect(
    findLowContrastPairs([PHOTO_VIEWER.text], [PHOTO_VIEWER.background]),
  ).toEqual([]);
});
