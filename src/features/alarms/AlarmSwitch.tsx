import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedAlarm } from '../../domain/alarms';
import { formatDate } from '../../shared/i18n/format-date';
import { Switch } from '../../shared/ui/Switch';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { updateAlarmSetting } from '../../state/alarm-actions';
import { useAccount } from '../../state/context';

/** Switching off confirms with Undo, because a slip of the thumb while scrolling would cost a shift. */
export function AlarmSwitch({ alarm: { date, status } }: { alarm: PlannedAlarm }): ReactElement {
  const { t } = useTranslation('alarms');
  const account = useAccount();
  const runWrite = useRunWrite();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await updateAlarmSetting(account, date, { isEnabled });
    const message = t(isEnabled ? 'day.enabled' : 'day.disabled', { date: formatDate(date) });
    if (isEnabled) showToast(message);
    else showUndoToast(message, () => updateAlarmSetting(account, date, { isEnabled: true }));
  }

  const label = t('day.switchLabel', { date: formatDate(date, 'full') });
  return (
    <Switch
      label={label}
      value={status !== 'disabled'}
      onChange={(isEnabled) => runWrite(() => setEnabled(isEnabled))}
    />
  );
}
