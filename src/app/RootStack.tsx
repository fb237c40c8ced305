import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '../shared/navigation/routes';
import { useTheme } from '../shared/theme/ThemeProvider';
import { createFormOptions, createStackOptions } from './screen-options';
import { DayDetailScreen } from './screens/DayDetailScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const theme = useTheme();
  return (
    <Stack.Navigator screenOptions={createStackOptions(theme)}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />

      <Stack.Group screenOptions={createFormOptions(theme)}>{null}</Stack.Group>
    </Stack.Navigator>
  );
}
