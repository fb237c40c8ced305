import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { backUpNow } from '../../services/backups/run-backup';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { selectBackupFailure, selectIsInstallationEmpty, useBackupState } from '../../state/backup-state';
import { useAccount, useAccountState } from '../../state/context';
import { describeProblem } from './backup-texts';
import { BackupHeading, type BackupHeadingProps } from './BackupHeading';
import { BackupProgressBar } from './BackupProgressBar';
import { useFormatBackupTime } from './use-backups';

export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation('backups');
  const account = useAccount();
  const showToast = useToast();
  const heading = useStatusHeading();
  const failure = useBackupState(selectBackupFailure);
  const isRunning = useBackupState((state) => state.progress !== null);
  const isEmpty = useAccountState(selectIsInstallationEmpty);
  const { mutate, isPending } = useMutation({
    mutationFn: () => backUpNow(account),
    onSuccess(problem) {
      if (problem === null) showToast(t('toasts.backedUp'));
    },
  });

  return (
    <Card style={styles.card}>
      <BackupHeading {...heading} />
      {failure !== null && !isRunning && <Text role="alert">{describeProblem(failure.problem)}</Text>}
      {isRunning ? (
        <BackupProgressBar />
      ) : (
        <Button label={t('backUpNow')} isLoading={isPending} isDisabled={isEmpty} onPress={() => mutate()} />
      )}
    </Card>
  );
}

function useStatusHeading(): BackupHeadingProps {
  const { t } = useTranslation('backups');
  const formatTime = useFormatBackupTime();
  const operation = useBackupState((state) => state.progress?.operation);
  const backup = useBackupState((state) => state.deviceBackups[0]);
  const isDue = useBackupState((state) => state.dueSince !== null);
  const hasFailed = useBackupState(selectBackupFailure) !== null;
  const isAccountTarget = useAccountState((state) => state.settings.backupTarget === 'account');
  const isEmpty = useAccountState(selectIsInstallationEmpty);

  const subtitle = backup && t('status.lastBackup', { time: formatTime(backup.createdAt) });
  if (operation !== undefined) return { icon: 'sync', title: t(`operations.${operation}`), subtitle };
  if (isAccountTarget && backup?.isUploaded === false) {
    return { icon: 'cloud_off', variant: 'warning', title: t('status.notUploaded'), subtitle };
  }
  if (hasFailed) return { icon: 'sync_problem', variant: 'danger', title: t('status.failed'), subtitle };
  if (backup === undefined) {
    const message = t(isEmpty ? 'status.emptyMessage' : 'status.noneMessage');
    return { icon: 'cloud_upload', title: t('status.none'), subtitle: message };
  }
  if (isDue) return { icon: 'history', title: t('status.changed'), subtitle };
  return { icon: isAccountTarget ? 'cloud_done' : 'check_circle', title: t('status.current'), subtitle };
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
