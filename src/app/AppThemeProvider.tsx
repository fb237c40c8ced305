import { type ReactElement, type ReactNode, useCallback, useEffect, useSyncExternalStore } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { useSession } from '../state/context';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settings';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useThemeSetting();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;

  // Native date dialogs, keyboards and share sheets follow the app's appearance.
  useEffect(() => Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting), [themeSetting]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}

/** The open account's setting, or the default while there is no account. */
function useThemeSetting(): Settings['theme'] {
  const store = useSession().account?.store;
  const subscribe = useCallback((listener: () => void) => store?.subscribe(listener) ?? (() => undefined), [store]);
  return useSyncExternalStore(subscribe, () => (store?.getState().settings ?? DEFAULT_SETTINGS).theme);
}
