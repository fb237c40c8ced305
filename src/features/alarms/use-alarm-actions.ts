import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SystemSettingsPage } from '../../platform/scheduler';
import { createTestAlarm, TEST_ALARM_DELAY_SECONDS } from '../../services/alarms/alarm-notifications';
import { requestAlarmPermission } from '../../services/alarms/alarm-permission';
import { scheduleSingleAlarm } from '../../services/alarms/alarm-sync';
import { reportError } from '../../services/report-error';
import { useRootNavigation } from '../../shared/navigation/routes';
import type { Action } from '../../shared/ui/action';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { findBlockingCheck, type ReadinessCheck } from './readiness';
import { useAlarmStatus } from './use-alarms';

export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { t } = useTranslation('alarms');
  const { scheduler } = useAccount().platform;
  const showToast = useToast();
  return (page) => void scheduler.openSystemSettings(page).catch(() => showToast(t('readiness.settingsFailed')));
}

/** Asks for permission while the system still allows a prompt, and otherwise opens the check's settings page. */
export function useCheckAction(check: ReadinessCheck): Action {
  const { t } = useTranslation(['alarms', 'common']);
  const account = useAccount();
  const { permissions } = useAlarmStatus();
  const openSystemSettings = useOpenSystemSettings();

  if (check.name === 'notifications' && permissions?.notifications === 'undetermined') {
    return { label: t('blocked.allow'), onPress: () => void requestAlarmPermission(account).catch(reportError) };
  }
  return { label: t('common:actions.openSettings'), onPress: () => openSystemSettings(check.settingsPage) };
}

/** Opens the readiness screen instead when something would stop the alarm. */
export function useStartTestAlarm(): () => void {
  const { t } = useTranslation('alarms');
  const { platform } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();

  return useCallback(() => {
    async function startTestAlarm(): Promise<void> {
      if (findBlockingCheck(await platform.scheduler.getPermissionStatus()) !== null) {
        navigation.navigate('AlarmReadiness');
        return;
      }
      await scheduleSingleAlarm(platform, createTestAlarm(platform.clock.now()));
      showToast(t('test.scheduled', { seconds: TEST_ALARM_DELAY_SECONDS }));
    }

    startTestAlarm().catch((error: unknown) => {
      reportError(error);
      showToast(t('test.failed'));
    });
  }, [navigation, platform, showToast, t]);
}
