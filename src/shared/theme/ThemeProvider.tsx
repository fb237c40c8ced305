import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { ColorScheme } from './colors';
import { type Theme, themes } from './theme';

const ThemeContext = createContext<Theme>(themes.light);

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
