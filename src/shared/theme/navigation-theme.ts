import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { ColorScheme } from './colors';
import { type Theme, themes } from './theme';

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent.default,
      background: colors.background.grouped,
      card: colors.background.screen,
      text: colors.text.primary,
      border: colors.border,
      notification: colors.accent.default,
    },
  };
}

export const navigationThemes: Record<ColorScheme, NavigationTheme> = {
  light: createNavigationTheme(themes.light),
  dark: createNavigationTheme(themes.dark),
};
