import { useTranslation } from 'react-i18next';

import type { DayOverride } from '../../domain/rotation';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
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
    await deleteOverride(account, override.date);
    showUndoToast(t('planRestored'), () => saveOverride(account, override));
  }

  return (override) => runWrite(() => restorePlan(override));
}
