import type { ViewStyle } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeProvider';

/** For a card that holds fields. Their underlines would be too faint on the card's usual fill. */
export function useOutlineStyle(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.background.screen, borderColor: colors.border, borderWidth: 1 };
}
