import { DARK_THEME, LIGHT_THEME } from '@/constants/palette';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceRaised'];
const TONES = Object.keys(LIGHT_THEME.tints);

/** WCAG 2's relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each([LIGHT_THEME, DARK_THEME])('the $scheme theme', ({ colors, tints, fills }) => {
  test.each([
    ...listPairs(['text', 'textSecondary', 'accent', ...TONES], SURFACES),
    ['textDisabled', 'surface'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'notification'],
  ])('%s text on %s reaches 4.5:1', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...listPairs(['text', 'textSecondary'], TONES), ...TONES.map((tone) => [tone, tone])])(
    '%s text on the %s tint reaches 4.5:1',
    (text, tone) => {
      expect(getContrast(colors[text], tints[tone])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(listPairs(['inputBorder', 'star'], ['background', 'surface']))(
    'the %s graphic on %s reaches 3:1',
    (graphic, background) => {
      expect(getContrast(colors[graphic], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(TONES)('a %s bar on a card reaches 3:1', (tone) => {
    expect(getContrast(fills[tone], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
