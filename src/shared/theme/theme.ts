import { type Colors, type ColorScheme, darkColors, lightColors } from './colors';

export type Theme = { colorScheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export type ForegroundColor = 'primary' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'warning';

export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  switch (name) {
    case 'primary':
    case 'secondary':
      return colors.text[name];
    case 'accent':
    case 'danger':
      return colors[name].default;
    case 'onAccent':
      return colors.accent.foreground;
    case 'warning':
      return colors.warning.text;
  }
}
