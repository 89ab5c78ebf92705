import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from '../colors';

const BODY_COLORS: ColorName[] = [
  'text',
  'muted',
  'primary',
  'moneyIn',
  'moneyOut',
  'warning',
  'error',
];
const BODY_BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  ...Object.values(TONES).map(tone => tone.background),
];

const TEXT_PAIRS: ColorName[][] = [
  ...BODY_BACKGROUNDS.flatMap(background => BODY_COLORS.map(color => [color, background])),
  ['text', 'raised'],
  ['primary', 'raised'],
  ['muted', 'border'],
  ['onPrimary', 'primary'],
  ['onHero', 'hero'],
  ['heroCaption', 'hero'],
  ['heroAccent', 'hero'],
  ['brand', 'onHero'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(hexColors: string[]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_themeName, palette) => {
  it('gives text a contrast of at least 4.5:1', () => {
    const lowContrastPairs = TEXT_PAIRS.filter(
      pair => calculateContrast(pair.map(name => palette[name])) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });

  it('makes a raised control lighter than its track', () => {
    expect(calculateLuminance(palette.raised)).toBeGreaterThan(calculateLuminance(palette.field));
  });
});
