import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferenceScreen } from '../features/reference/ReferenceScreen';
import { SummaryScreen } from '../features/summary/SummaryScreen';
import { useSwapAttentionCount } from '../features/swaps/use-offers';
import type { TabParamList } from '../shared/navigation/routes';
import type { Theme } from '../shared/theme/theme';
import { useTheme } from '../shared/theme/ThemeProvider';
import { fontWeights, spacing, typography } from '../shared/theme/tokens';
import { Icon } from '../shared/ui/Icon';
import { AlarmsTabScreen } from './screens/AlarmsTabScreen';
import { CalendarTabScreen } from './screens/CalendarTabScreen';
import { MoreScreen } from './screens/MoreScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Calendar: 'calendar_month',
  Alarms: 'alarm',
  Summary: 'bar_chart',
  Reference: 'menu_book',
  More: 'more_horiz',
} as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const swapCount = useSwapAttentionCount();
  return (
    <Tab.Navigator screenOptions={({ route }) => createTabOptions(theme, route.name)}>
      <Tab.Screen
        name="Calendar"
        getComponent={() => CalendarTabScreen}
        options={{ title: t('tabs.calendar'), headerShown: false }}
      />
      <Tab.Screen name="Alarms" getComponent={() => AlarmsTabScreen} options={{ title: t('tabs.alarms') }} />
      <Tab.Screen name="Summary" getComponent={() => SummaryScreen} options={{ title: t('tabs.summary') }} />
      <Tab.Screen name="Reference" getComponent={() => ReferenceScreen} options={{ title: t('tabs.reference') }} />
      <Tab.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={{ title: t('tabs.more'), tabBarBadge: swapCount > 0 ? swapCount : undefined }}
      />
    </Tab.Navigator>
  );
}

function createTabOptions({ colors }: Theme, name: keyof TabParamList): BottomTabNavigationOptions {
  const { fontSize, fontWeight } = typography.title;
  const icon = TAB_ICONS[name];
  return {
    headerStyle: { backgroundColor: colors.background.grouped },
    headerShadowVisible: false,
    headerTitleAlign: 'left',
    headerTitleStyle: { fontSize, fontWeight },
    headerRightContainerStyle: { paddingRight: spacing.sm },
    tabBarActiveTintColor: colors.accent.default,
    tabBarInactiveTintColor: colors.text.secondary,
    tabBarBadgeStyle: { end: -14, backgroundColor: colors.accent.default, color: colors.accent.foreground },
    tabBarLabelPosition: 'below-icon',
    // The label extends into the tab's padding, so that "Calendário" fits five tabs at 320 pt.
    tabBarLabelStyle: { fontSize: 11, fontWeight: fontWeights.medium, maxWidth: '115%', marginHorizontal: -spacing.xs },
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? `${icon}-fill` : icon} fill={color} />,
  };
}
