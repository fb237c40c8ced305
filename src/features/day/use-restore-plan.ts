import { useTranslation } from 'react-i18next';

import type { DayOverride } from '../../domain/rotation';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount } from '../../state/context';
import { deleteOverride, saveOverride } from '../../state/override-actions';

/** Deletes an override and offers Undo. An override that a swap wrote needs confirmation first. */
export function useRestorePlan(): (override: DayOverride) => void {
  const { t } = useTranslation(['day', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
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
    showToast(t('planRestored'), {
      label: t('common:actions.undo'),
      onPress: () => runWrite(() => saveOverride(account, override)),
    });
  }

  return (override) => runWrite(() => restorePlan(override));
}
