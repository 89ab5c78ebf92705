import { PixelRatio, type TextStyle } from 'react-native';

import { clampValue } from '../domain/arithmetic';

const LATIN_FONTS = { heading: 'Manrope-Bold', strong: 'Inter-SemiBold', regular: 'Inter-Regular' };
const INDIC_FONT_WEIGHTS = { heading: 'SemiBold', strong: 'SemiBold', regular: 'Regular' };

// Each pattern matches the letters of one script.
const INDIC_FONTS = [
  { family: 'NotoSansDevanagari', pattern: /[\u0904-\u0939]/, sizeRatio: 1 },
  { family: 'NotoSansBengali', pattern: /[\u0985-\u09B9]/, sizeRatio: 1 },
  { family: 'NotoSansGurmukhi', pattern: /[\u0A05-\u0A39]/, sizeRatio: 1 },
  { family: 'NotoSansGujarati', pattern: /[\u0A85-\u0AB9]/, sizeRatio: 1 },
  // Tamil letters are much wider than the others at the same font size.
  { family: 'NotoSansTamil', pattern: /[\u0B85-\u0BB9]/, sizeRatio: 0.9 },
  { family: 'NotoSansTelugu', pattern: /[\u0C05-\u0C39]/, sizeRatio: 1 },
];

const MIN_FONT_SIZE = 12;
const LATIN_LINE_HEIGHT_RATIO = 1.35;
// Indic scripts stack vowel signs above and below the letter.
const INDIC_LINE_HEIGHT_RATIO = 1.55;

const TEXT_VARIANTS = {
  display: { font: 'heading', fontSize: 28 },
  title: { font: 'heading', fontSize: 22 },
  heading: { font: 'heading', fontSize: 18 },
  subheading: { font: 'heading', fontSize: 16 },
  bodyStrong: { font: 'strong', fontSize: 16 },
  input: { font: 'regular', fontSize: 16 },
  label: { font: 'strong', fontSize: 15 },
  body: { font: 'regular', fontSize: 15 },
  chip: { font: 'strong', fontSize: 14 },
  captionStrong: { font: 'strong', fontSize: 13 },
  caption: { font: 'regular', fontSize: 13 },
  tag: { font: 'strong', fontSize: 12 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const FIGURE_FONT_SIZES = { small: 16, medium: 20, large: 26, hero: 34 };
export type FigureSize = keyof typeof FIGURE_FONT_SIZES;

/** Figures sit in cells of fixed width, and are large already. */
export const MAX_FIGURE_FONT_SCALE = 1.3;

/** Grows a width that holds text with the phone's font size, as far as figures grow. */
export function scaleTextWidth(width: number): number {
  return Math.round(width * clampValue(PixelRatio.getFontScale(), 1, MAX_FIGURE_FONT_SCALE));
}

/**
 * Chooses the font by the script of `text`, not by the app's language, because a customer's name
 * can be in any script. `fontWeight` is never set: Android would fall back to the system font.
 */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  const { font, fontSize } = TEXT_VARIANTS[variant];
  const indicFont = INDIC_FONTS.find(({ pattern }) => pattern.test(text));
  if (indicFont) {
    const fontFamily = `${indicFont.family}-${INDIC_FONT_WEIGHTS[font]}`;
    const indicFontSize = Math.max(Math.round(fontSize * indicFont.sizeRatio), MIN_FONT_SIZE);
    return {
      fontFamily,
      fontSize: indicFontSize,
      lineHeight: Math.round(indicFontSize * INDIC_LINE_HEIGHT_RATIO),
    };
  }
  const lineHeight = Math.round(fontSize * LATIN_LINE_HEIGHT_RATIO);
  return { fontFamily: LATIN_FONTS[font], fontSize, lineHeight };
}

export function getFigureStyle(size: FigureSize): TextStyle {
  return {
    fontFamily: LATIN_FONTS.heading,
    fontSize: FIGURE_FONT_SIZES[size],
    fontVariant: ['tabular-nums'],
  };
}
