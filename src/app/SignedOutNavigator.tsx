import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SignedOutStackParamList } from '../shared/navigation/routes';
import { navigationThemes } from '../shared/theme/navigation-theme';
import { useTheme } from '../shared/theme/ThemeProvider';
import { createStackOptions } from './screen-options';
import { MoreScreen } from './screens/MoreScreen';

const Stack = createNativeStackNavigator<SignedOutStackParamList>();

export function SignedOutNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={navigationThemes[theme.colorScheme]}>
      <Stack.Navigator screenOptions={createStackOptions(theme)}>
        <Stack.Screen name="Activation" component={MoreScreen} options={{ headerShown: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
