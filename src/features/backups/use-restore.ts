import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { requestAlarmPermission } from '../../services/alarms/alarm-permission';
import { getBackupProblem } from '../../services/backups/backup-errors';
import type { Manifest } from '../../services/backups/backup-format';
import type { Backup } from '../../services/backups/backup-list';
import { restoreBackup, restoreFile } from '../../services/backups/restore';
import { reportError } from '../../services/report-error';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { useToast } from '../../shared/ui/Toast';
import { selectIsInstallationEmpty } from '../../state/backup-state';
import { useAccount, useRuntime } from '../../state/context';
import type { AppRuntime } from '../../state/runtime';
import type { BackupProblem } from '../../storage/backup-records';
import { describeContents, describeProblem } from './backup-texts';
import { useFormatBackupTime } from './use-backups';

type RestoreControls = {
  isRestoring: boolean;
  /** Why the last restore failed. */
  problem: BackupProblem | null;
  /** Asks first, unless the installation has no data to replace. */
  startBackupRestore: (backup: Backup) => void;
  startFileRestore: () => void;
};

type BackupSummary = Pick<Backup, 'createdAt' | 'contentCounts'>;

export function useRestore(): RestoreControls {
  const runtime = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatTime = useFormatBackupTime();

  // The switch unmounts every screen, so what follows it can only be reported in a toast.
  const { mutate, isPending, error } = useMutation({
    mutationFn: (restore: () => Promise<boolean>) => restore(),
    onSuccess(isRestored) {
      if (!isRestored) return;
      showToast(t('backups:toasts.restored'));
      enableAlarms(runtime).catch(reportError);
    },
    onError(cause) {
      if (account.signal.aborted) showToast(describeProblem(getBackupProblem(cause)));
    },
  });

  function confirmRestore({ createdAt, contentCounts }: BackupSummary, remarks: string[] = []): Promise<boolean> {
    const contents = describeContents(contentCounts).toLowerCase();
    const source = [t('backups:restore.confirmSource', { time: formatTime(createdAt), contents }), ...remarks];
    return confirm({
      title: t('backups:restore.confirmTitle'),
      message: `${source.join(' ')}\n\n${t('backups:restore.confirmEffect')}`,
      confirmLabel: t('backups:restore.confirm'),
    });
  }

  function confirmManifest({ createdAt, contentCounts, userId }: Manifest): Promise<boolean> {
    const remarks = userId === account.userId ? [] : [t('backups:restore.otherAccount')];
    return confirmRestore({ createdAt: Date.parse(createdAt), contentCounts }, remarks);
  }

  async function startBackupRestore(backup: Backup): Promise<void> {
    if (!selectIsInstallationEmpty(account.store.getState()) && !(await confirmRestore(backup))) return;
    mutate(() => restoreBackup(runtime, account, backup).then(() => true));
  }

  async function startFileRestore(): Promise<void> {
    const fileUri = await account.platform.documents.pickZipFile();
    if (fileUri !== null) mutate(() => restoreFile(runtime, account, fileUri, confirmManifest));
  }

  return {
    isRestoring: isPending,
    problem: error === null ? null : getBackupProblem(error),
    startBackupRestore: (backup) => void startBackupRestore(backup),
    startFileRestore: () => void startFileRestore().catch(() => showToast(describeProblem({ reason: 'storage' }))),
  };
}

/** A restore on a new phone skips Schedule Setup, which otherwise asks for the notification permission. */
async function enableAlarms({ sessionStore }: AppRuntime): Promise<void> {
  const { account } = sessionStore.getState();
  if (account !== null) await requestAlarmPermission(account);
}
