import type { Account } from '../../state/account';
import { reportError } from '../report-error';
import { synchronizeAlarms } from './alarm-sync';

/** Shows the notification prompt unless it has been answered. Resolves on the answer, while the alarms synchronise. */
export async function requestAlarmPermission(account: Account): Promise<void> {
  const { scheduler } = account.platform;
  if ((await scheduler.getPermissionStatus()).notifications !== 'undetermined') return;
  await scheduler.requestPermission();
  synchronizeAlarms(account).catch(reportError);
}
