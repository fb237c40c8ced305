import type { AlarmPermissionStatus, SystemSettingsPage } from '../../platform/scheduler';
import type { AlarmStatus } from '../../state/alarm-status';

export type ReadinessCheck = {
  name: 'notifications' | 'exactAlarms' | 'alarmSound' | 'battery';
  isPassed: boolean;
  settingsPage: SystemSettingsPage;
};

export type BlockingCheck = ReadinessCheck & { name: Exclude<ReadinessCheck['name'], 'battery'> };

export type Readiness = 'checking' | 'ready' | 'atRisk' | 'failed' | 'blocked';

/** The checks that apply to this phone, most serious first. */
export function listReadinessChecks(permissions: AlarmPermissionStatus): ReadinessCheck[] {
  const isGranted = permissions.notifications === 'granted';
  const isAndroid = !permissions.isSubjectToSilentSwitch;
  const checks: (ReadinessCheck | false)[] = [
    { name: 'notifications', isPassed: isGranted, settingsPage: 'notifications' },
    isAndroid && { name: 'exactAlarms', isPassed: permissions.isExactAlarmAllowed, settingsPage: 'exact-alarms' },
    // The sound setting can be read only while notifications are allowed.
    isGranted && { name: 'alarmSound', isPassed: !permissions.isAlarmChannelBlocked, settingsPage: 'alarm-channel' },
    isAndroid && { name: 'battery', isPassed: !permissions.isBatteryOptimized, settingsPage: 'battery-optimization' },
  ];
  return checks.filter((check) => check !== false);
}

/** The first failed check that stops every alarm. Battery optimisation is only a risk. */
export function findBlockingCheck(permissions: AlarmPermissionStatus | null): BlockingCheck | null {
  const checks = permissions === null ? [] : listReadinessChecks(permissions);
  return checks.find((check): check is BlockingCheck => !check.isPassed && check.name !== 'battery') ?? null;
}

export function getReadiness({ permissions, hasFailed }: AlarmStatus): Readiness {
  if (findBlockingCheck(permissions) !== null) return 'blocked';
  if (hasFailed) return 'failed';
  if (permissions === null) return 'checking';
  return permissions.isBatteryOptimized ? 'atRisk' : 'ready';
}
