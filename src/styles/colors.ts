export const LIGHT_COLORS = {
  primary: '#17406D',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6EEF7',
  brand: '#17406D',
  hero: '#17406D',
  onHero: '#FFFFFF',
  heroCaption: '#D3E0F0',
  heroAccent: '#F2B33D',
  heroTint: 'rgba(255, 255, 255, 0.14)',
  heroWave: 'rgba(255, 255, 255, 0.05)',
  background: '#FBF9F5',
  surface: '#FFFFFF',
  field: '#F2EFE9',
  /** A key or selected segment on `field`, and lighter than it in both themes. */
  raised: '#FFFFFF',
  border: '#E6E2DA',
  scrim: 'rgba(14, 17, 22, 0.55)',
  text: '#1B1F24',
  muted: '#5A636E',
  moneyIn: '#116B4A',
  moneyInSoft: '#E2F3EA',
  moneyOut: '#A63F1B',
  moneyOutSoft: '#FBEAE2',
  warning: '#755000',
  warningSoft: '#FDF1D3',
  error: '#B3261E',
  chartSecondary: '#C77F0A',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

export const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  primary: '#A9C8F0',
  onPrimary: '#0B2038',
  primarySoft: '#1C2A3C',
  hero: '#1B3554',
  background: '#0E1116',
  surface: '#181C23',
  field: '#222731',
  raised: '#39414F',
  border: '#2B313B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF1F5',
  muted: '#A3ACB9',
  moneyIn: '#63D2A3',
  moneyInSoft: '#14302A',
  moneyOut: '#F4A583',
  moneyOutSoft: '#38231C',
  warning: '#F2CB73',
  warningSoft: '#352B14',
  error: '#FFB4AB',
  chartSecondary: '#F2B33D',
};

/** Foreground and background pairs for badges and tags. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  moneyIn: { foreground: 'moneyIn', background: 'moneyInSoft' },
  moneyOut: { foreground: 'moneyOut', background: 'moneyOutSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  neutral: { foreground: 'muted', background: 'field' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
