import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { Theme } from '../shared/theme/theme';
import { typography } from '../shared/theme/tokens';

/** For a screen with the grouped background. */
export function createStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  const { fontSize, fontWeight } = typography.heading;
  return {
    headerStyle: { backgroundColor: colors.background.grouped },
    headerShadowVisible: false,
    headerTintColor: colors.accent.default,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: colors.text.primary, fontSize, fontWeight },
    headerBackButtonDisplayMode: 'minimal',
  };
}

/** A form rises from the bottom as a card. A native iOS modal would cover toasts and dialogs. */
export function createFormOptions({ colors }: Theme): NativeStackNavigationOptions {
  return {
    animation: 'slide_from_bottom',
    gestureEnabled: false,
    headerBackVisible: false,
    headerStyle: { backgroundColor: colors.background.screen },
  };
}
