import { createTheme, useTheme } from '@rneui/themed';

import { DARK_COLORS, LIGHT_COLORS, type Palette } from './colors';

declare module '@rneui/themed' {
  interface Colors extends Palette {}
}

const PALETTES = { lightColors: LIGHT_COLORS, darkColors: DARK_COLORS };

export const LIGHT_THEME = createTheme({ ...PALETTES, mode: 'light' });
export const DARK_THEME = createTheme({ ...PALETTES, mode: 'dark' });

export function useColors(): Palette {
  return useTheme().theme.colors;
}
