import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivationScreen } from '../features/activation/ActivationScreen';
import { NewPasswordScreen } from '../features/activation/NewPasswordScreen';
import { PasswordResetScreen } from '../features/activation/PasswordResetScreen';
import type { SignedOutStackParamList } from '../shared/navigation/routes';
import { navigationThemes } from '../shared/theme/navigation-theme';
import { useTheme } from '../shared/theme/ThemeProvider';
import { createStackOptions } from './screen-options';

const Stack = createNativeStackNavigator<SignedOutStackParamList>();

export function SignedOutNavigator(): ReactElement {
  const { t } = useTranslation(['activation', 'common']);
  const theme = useTheme();
  const headerStyle = { backgroundColor: theme.colors.background.screen };
  return (
    <NavigationContainer theme={navigationThemes[theme.colorScheme]}>
      <Stack.Navigator screenOptions={{ ...createStackOptions(theme), headerStyle }}>
        <Stack.Screen
          name="Activation"
          component={ActivationScreen}
          options={{ headerShown: false, title: t('common:appName') }}
        />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} options={{ title: t('reset.title') }} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} options={{ title: t('reset.codeTitle') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
