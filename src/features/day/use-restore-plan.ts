import { useTranslation } from 'react-i18next';

import type { DayOverride } from '../../domain/rotation';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { updateAlarmSetting } from '../../state/alarm-actions';
import { useAccount } from '../../state/context';
import { deleteOverride, saveOverride } from '../../state/override-actions';

/** Deletes an override and offers Undo. An override that a swap wrote needs confirmation first. */
export function useRestorePlan(): (override: DayOverride) => void {
  const { t } = useTranslation('day');
  const account = useAccount();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const runWrite = useRunWrite();

  function confirmSwapDiscard(): Promise<boolean> {
    return confirm({
      title: t('discardSwap.title'),
      message: t('discardSwap.message'),
      confirmLabel: t('restorePlan'),
      isDestructive: true,
    });
  }

  async function restorePlan(override: DayOverride): Promise<void> {
    if (override.swapId !== null && !(await confirmSwapDiscard())) return;
    const alarmSetting = account.store.getState().alarmSettingsByDate.get(override.date);
    await deleteOverride(account, override.date);
    showUndoToast(t('planRestored'), async () => {
      await saveOverride(account, override);
      // The deletion enables the alarm when the plan has another start time.
      if (alarmSetting?.isEnabled === false) await updateAlarmSetting(account, override.date, { isEnabled: false });
    });
  }

  return (override) => runWrite(() => restorePlan(override));
}
