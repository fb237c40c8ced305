import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBackupProblem } from '../../services/backups/backup-errors';
import type { Backup } from '../../services/backups/backup-list';
import { deleteBackup, shareBackup } from '../../services/backups/stored-backups';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useToast } from '../../shared/ui/Toast';
import { useBackupState } from '../../state/backup-state';
import { useAccount } from '../../state/context';
import { describeLocation, describeProblem } from './backup-texts';
import { BackupContents } from './BackupContents';
import { BackupProgressBar } from './BackupProgressBar';
import { RestoreFailureBanner } from './RestoreFailureBanner';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useBackups } from './use-backups';
import { useRestore } from './use-restore';

export function BackupDetailScreen({ navigation, route }: RootScreenProps<'BackupDetail'>): ReactElement {
  const { t } = useTranslation(['backups', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const { backups } = useBackups();
  const { isRestoring, problem, startBackupRestore } = useRestore();
  const isRunning = useBackupState((state) => state.progress !== null);

  const showProblem = (error: unknown): void => showToast(describeProblem(getBackupProblem(error)));
  const sharing = useMutation({ mutationFn: (backup: Backup) => shareBackup(account, backup), onError: showProblem });
  const deletion = useMutation({
    mutationFn: (backup: Backup) => deleteBackup(account, backup),
    onSuccess: () => showToast(t('toasts.deleted')),
    onError: showProblem,
  });

  async function confirmDeletion(backup: Backup): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.confirmTitle'),
      message: t('delete.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(backup, { onSuccess: () => navigation.goBack() });
  }

  if (isRestoring) return <RestoreProgressScreen />;

  // A deleted backup stays on the screen while the screen closes.
  const backup = backups.find(({ id }) => id === route.params.backupId) ?? deletion.variables;
  if (backup === undefined) {
    return (
      <Screen>
        <EmptyState icon="history" title={t('detail.gone')} />
      </Screen>
    );
  }

  const isBusy = isRunning || sharing.isPending || deletion.isPending;
  const restoreButton = (
    <Button label={t('detail.restore')} isDisabled={isBusy} onPress={() => startBackupRestore(backup)} />
  );
  return (
    <Screen footer={isRunning ? <BackupProgressBar /> : restoreButton}>
      <RestoreFailureBanner problem={problem} />
      <BackupContents backup={backup} />
      <RowGroup>
        <ListRow icon="devices" title={t('detail.location')} value={describeLocation(backup)} />
        <ListRow
          icon="ios_share"
          title={t('detail.share')}
          subtitle={t('detail.shareHint')}
          isDisabled={isBusy}
          onPress={() => sharing.mutate(backup)}
        />
        <ListRow
          icon="delete"
          variant="danger"
          title={t('detail.delete')}
          isDisabled={isBusy}
          onPress={() => void confirmDeletion(backup)}
        />
      </RowGroup>
    </Screen>
  );
}
