import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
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
import { createFormOptions, createStackOptions } from './screen-options';
import { DayDetailScreen } from './screens/DayDetailScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Stack.Navigator screenOptions={createStackOptions(theme)}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: t('appName') }} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen
        name="WorkingTimeLimits"
        component={WorkingTimeLimitsScreen}
        options={{ title: t('title', { ns: 'limits' }) }}
      />

      <Stack.Screen
        name="AlarmReadiness"
        component={AlarmReadinessScreen}
        options={{ title: t('readiness.title', { ns: 'alarms' }) }}
      />
      <Stack.Screen
        name="CalendarExport"
        component={CalendarExportScreen}
        options={{ title: t('title', { ns: 'calendarExport' }) }}
      />

      <Stack.Screen name="ScheduleSetup" component={ScheduleSetupScreen} />
      <Stack.Screen
        name="ScheduleHistory"
        component={ScheduleHistoryScreen}
        options={{ title: t('title', { ns: 'schedule' }) }}
      />
      <Stack.Screen
        name="ScheduleChanges"
        component={ScheduleChangesScreen}
        options={{ title: t('update.screenTitle', { ns: 'schedule' }) }}
      />
      <Stack.Screen name="AlarmPermission" component={AlarmPermissionScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: t('title', { ns: 'account' }) }} />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('delete.title', { ns: 'account' }) }}
      />
      <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title', { ns: 'settings' }) }} />

      <Stack.Screen name="Search" component={SearchScreen} options={{ title: t('actions.search') }} />
      <Stack.Screen name="Tags" component={TagsScreen} options={{ title: t('tags.title', { ns: 'records' }) }} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ headerShown: false, animation: 'fade' }}
      />

      <Stack.Screen name="Holidays" component={HolidaysScreen} options={{ title: t('title', { ns: 'holidays' }) }} />
      <Stack.Screen
        name="YearView"
        component={YearViewScreen}
        options={{ title: t('year.title', { ns: 'holidays' }) }}
      />
      <Stack.Screen
        name="LeavePlanner"
        component={LeavePlannerScreen}
        options={{ title: t('planner.title', { ns: 'holidays' }) }}
      />
      <Stack.Screen name="Swaps" component={SwapsScreen} options={{ title: t('screenTitle', { ns: 'swaps' }) }} />
      <Stack.Screen name="Sharing" component={SharingScreen} options={{ title: t('title', { ns: 'sharing' }) }} />

      <Stack.Screen name="Backups" component={BackupsScreen} options={{ title: t('title', { ns: 'backups' }) }} />
      <Stack.Screen
        name="BackupDetail"
        component={BackupDetailScreen}
        options={{ title: t('detail.title', { ns: 'backups' }) }}
      />
      <Stack.Screen
        name="RestoreOffer"
        component={RestoreOfferScreen}
        options={{ headerShown: false, animation: 'fade' }}
      />

      <Stack.Screen
        name="FigureDays"
        component={FigureDaysScreen}
        options={({ route }) => ({ title: t(`figures.${route.params.figure}.title`, { ns: 'summary' }) })}
      />
      <Stack.Screen
        name="AllowanceDays"
        component={AllowanceDaysScreen}
        options={{ title: t('allowanceDays.title', { ns: 'pay' }) }}
      />
      <Stack.Screen
        name="NetEstimate"
        component={NetEstimateScreen}
        options={{ title: t('estimate.title', { ns: 'pay' }) }}
      />
      <Stack.Screen name="PayRules" component={PayRulesScreen} options={{ title: t('rules.title', { ns: 'pay' }) }} />

      <Stack.Screen
        name="Timetable"
        component={TimetableScreen}
        options={({ route }) => ({
          title: t('train.title', { ns: 'reference', trainNumber: route.params.trainNumber }),
        })}
      />
      <Stack.Screen name="Station" component={StationScreen} options={({ route }) => ({ title: route.params.name })} />
      <Stack.Screen
        name="ErrorCode"
        component={ErrorCodeScreen}
        options={{ title: t('error.title', { ns: 'reference' }) }}
      />

      <Stack.Group screenOptions={createFormOptions(theme)}>
        <Stack.Screen name="RecordChange" component={RecordChangeScreen} />
        <Stack.Screen name="NoteForm" component={NoteFormScreen} />
        <Stack.Screen name="PhotoCaption" component={PhotoCaptionScreen} />
        <Stack.Screen name="TagForm" component={TagFormScreen} />
        <Stack.Screen name="AbsenceForm" component={AbsenceFormScreen} />
        <Stack.Screen name="HolidayForm" component={HolidayFormScreen} />
        <Stack.Screen name="OfferSwap" component={OfferSwapScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="PayRulesForm" component={PayRulesFormScreen} />
        <Stack.Screen name="PayslipCheck" component={PayslipCheckScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
