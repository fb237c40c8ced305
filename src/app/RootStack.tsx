import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceFormScreen } from '../features/absences/AbsenceFormScreen';
import { AccountScreen } from '../features/account/AccountScreen';
import { ChangePasswordScreen } from '../features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { AlarmReadinessScreen } from '../features/alarms/AlarmReadinessScreen';
import { BackupDetailScreen } from '../features/backups/BackupDetailScreen';
import { BackupsScreen } from '../features/backups/BackupsScreen';
import { RestoreOfferScreen } from '../features/backups/RestoreOfferScreen';
import { CalendarExportScreen } from '../features/calendar-export/CalendarExportScreen';
import { RecordChangeScreen } from '../features/day/RecordChangeScreen';
import { HolidayFormScreen } from '../features/holidays/HolidayFormScreen';
import { HolidaysScreen } from '../features/holidays/HolidaysScreen';
import { LeavePlannerScreen } from '../features/holidays/LeavePlannerScreen';
import { YearViewScreen } from '../features/holidays/YearViewScreen';
import { WorkingTimeLimitsScreen } from '../features/limits/WorkingTimeLimitsScreen';
import { NoteFormScreen } from '../features/records/NoteFormScreen';
import { PhotoCaptionScreen } from '../features/records/PhotoCaptionScreen';
import { PhotoViewerScreen } from '../features/records/PhotoViewerScreen';
import { TagFormScreen } from '../features/records/TagFormScreen';
import { TagsScreen } from '../features/records/TagsScreen';
import { ErrorCodeScreen } from '../features/reference/ErrorCodeScreen';
import { StationScreen } from '../features/reference/StationScreen';
import { TimetableScreen } from '../features/reference/TimetableScreen';
import { AlarmPermissionScreen } from '../features/schedule/AlarmPermissionScreen';
import { ScheduleChangesScreen } from '../features/schedule/ScheduleChangesScreen';
import { ScheduleHistoryScreen } from '../features/schedule/ScheduleHistoryScreen';
import { ScheduleSetupScreen } from '../features/schedule/ScheduleSetupScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SharingScreen } from '../features/sharing/SharingScreen';
import { AllowanceDaysScreen } from '../features/summary/accounting/AllowanceDaysScreen';
import { EntryScreen } from '../features/summary/accounting/EntryScreen';
import { NetEstimateScreen } from '../features/summary/accounting/NetEstimateScreen';
import { PayRulesFormScreen } from '../features/summary/pay-rules/PayRulesFormScreen';
import { PayRulesScreen } from '../features/summary/pay-rules/PayRulesScreen';
import { PayslipCheckScreen } from '../features/summary/payslip/PayslipCheckScreen';
import { FigureDaysScreen } from '../features/summary/totals/FigureDaysScreen';
import { OfferSwapScreen } from '../features/swaps/OfferSwapScreen';
import { SwapsScreen } from '../features/swaps/SwapsScreen';
import type { RootStackParamList } from '../shared/navigation/routes';
import { useTheme } from '../shared/theme/ThemeProvider';
import { useToday } from '../state/clock-hooks';
import { createFormOptions, createStackOptions } from './screen-options';
import { createDayDetailOptions, DayDetailScreen } from './screens/DayDetailScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Metro evaluates a module at its first use, which `getComponent` postpones until the screen opens. */
export const RootStack = memo(function RootStack(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  return (
    <Stack.Navigator screenOptions={createStackOptions(theme)}>
      <Stack.Screen name="Tabs" getComponent={() => Tabs} options={{ headerShown: false, title: t('appName') }} />
      <Stack.Screen
        name="DayDetail"
        getComponent={() => DayDetailScreen}
        options={({ route }) => createDayDetailOptions(route.params.date, today)}
      />
      <Stack.Screen
        name="WorkingTimeLimits"
        getComponent={() => WorkingTimeLimitsScreen}
        options={{ title: t('title', { ns: 'limits' }) }}
      />

      <Stack.Screen
        name="AlarmReadiness"
        getComponent={() => AlarmReadinessScreen}
        options={{ title: t('readiness.title', { ns: 'alarms' }) }}
      />
      <Stack.Screen
        name="CalendarExport"
        getComponent={() => CalendarExportScreen}
        options={{ title: t('title', { ns: 'calendarExport' }) }}
      />

      <Stack.Screen name="ScheduleSetup" getComponent={() => ScheduleSetupScreen} />
      <Stack.Screen
        name="ScheduleHistory"
        getComponent={() => ScheduleHistoryScreen}
        options={{ title: t('title', { ns: 'schedule' }) }}
      />
      <Stack.Screen
        name="ScheduleChanges"
        getComponent={() => ScheduleChangesScreen}
        options={{ title: t('update.screenTitle', { ns: 'schedule' }) }}
      />
      <Stack.Screen
        name="AlarmPermission"
        getComponent={() => AlarmPermissionScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Account"
        getComponent={() => AccountScreen}
        options={{ title: t('title', { ns: 'account' }) }}
      />
      <Stack.Screen
        name="DeleteAccount"
        getComponent={() => DeleteAccountScreen}
        options={{ title: t('delete.title', { ns: 'account' }) }}
      />
      <Stack.Screen
        name="About"
        getComponent={() => AboutScreen}
        options={{ title: t('about.title', { ns: 'settings' }) }}
      />

      <Stack.Screen name="Search" getComponent={() => SearchScreen} options={{ title: t('actions.search') }} />
      <Stack.Screen
        name="Tags"
        getComponent={() => TagsScreen}
        options={{ title: t('tags.title', { ns: 'records' }) }}
      />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ headerShown: false, animation: 'fade' }}
      />

      <Stack.Screen
        name="Holidays"
        getComponent={() => HolidaysScreen}
        options={{ title: t('title', { ns: 'holidays' }) }}
      />
      <Stack.Screen
        name="YearView"
        getComponent={() => YearViewScreen}
        options={{ title: t('year.title', { ns: 'holidays' }) }}
      />
      <Stack.Screen
        name="LeavePlanner"
        getComponent={() => LeavePlannerScreen}
        options={{ title: t('planner.title', { ns: 'holidays' }) }}
      />
      <Stack.Screen
        name="Swaps"
        getComponent={() => SwapsScreen}
        options={{ title: t('screenTitle', { ns: 'swaps' }) }}
      />
      <Stack.Screen
        name="Sharing"
        getComponent={() => SharingScreen}
        options={{ title: t('title', { ns: 'sharing' }) }}
      />

      <Stack.Screen
        name="Backups"
        getComponent={() => BackupsScreen}
        options={{ title: t('title', { ns: 'backups' }) }}
      />
      <Stack.Screen
        name="BackupDetail"
        getComponent={() => BackupDetailScreen}
        options={{ title: t('detail.title', { ns: 'backups' }) }}
      />
      <Stack.Screen
        name="RestoreOffer"
        getComponent={() => RestoreOfferScreen}
        options={{ headerShown: false, animation: 'fade' }}
      />

      <Stack.Screen
        name="FigureDays"
        getComponent={() => FigureDaysScreen}
        options={({ route }) => ({ title: t(`figures.${route.params.figure}.title`, { ns: 'summary' }) })}
      />
      <Stack.Screen
        name="AllowanceDays"
        getComponent={() => AllowanceDaysScreen}
        options={{ title: t('allowanceDays.title', { ns: 'pay' }) }}
      />
      <Stack.Screen
        name="NetEstimate"
        getComponent={() => NetEstimateScreen}
        options={{ title: t('estimate.title', { ns: 'pay' }) }}
      />
      <Stack.Screen
        name="PayRules"
        getComponent={() => PayRulesScreen}
        options={{ title: t('rules.title', { ns: 'pay' }) }}
      />

      <Stack.Screen
        name="Timetable"
        getComponent={() => TimetableScreen}
        options={({ route }) => ({
          title: t('train.title', { ns: 'reference', trainNumber: route.params.trainNumber }),
        })}
      />
      <Stack.Screen
        name="Station"
        getComponent={() => StationScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
      <Stack.Screen
        name="ErrorCode"
        getComponent={() => ErrorCodeScreen}
        options={{ title: t('error.title', { ns: 'reference' }) }}
      />

      <Stack.Group screenOptions={createFormOptions(theme)}>
        <Stack.Screen name="RecordChange" getComponent={() => RecordChangeScreen} />
        <Stack.Screen name="NoteForm" getComponent={() => NoteFormScreen} />
        <Stack.Screen name="PhotoCaption" getComponent={() => PhotoCaptionScreen} />
        <Stack.Screen name="TagForm" getComponent={() => TagFormScreen} />
        <Stack.Screen name="AbsenceForm" getComponent={() => AbsenceFormScreen} />
        <Stack.Screen name="HolidayForm" getComponent={() => HolidayFormScreen} />
        <Stack.Screen name="OfferSwap" getComponent={() => OfferSwapScreen} />
        <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
        <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
        <Stack.Screen name="PayRulesForm" getComponent={() => PayRulesFormScreen} />
        <Stack.Screen name="PayslipCheck" getComponent={() => PayslipCheckScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
