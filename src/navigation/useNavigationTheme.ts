import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';

export function useNavigationTheme(): Theme {
  const { mode, colors } = useTheme().theme;
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}
