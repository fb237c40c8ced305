import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasChangesNotInAccountBackup } from '../../services/backups/backup-due';
import { signOut } from '../../services/account/sign-out';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useRuntime } from '../../state/context';
import { countUnsentRequests } from '../../state/request-queue';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  const runWrite = useRunWrite();

  async function confirmSignOut(): Promise<void> {
    const unsentCount = countUnsentRequests(account);
    const paragraphs = [
      unsentCount > 0 && t('signOut.unsentRequests', { count: unsentCount }),
      (await hasChangesNotInAccountBackup(account)) && t('signOut.unsavedChanges'),
      t('signOut.message'),
    ];
    const isConfirmed = await confirm({
      title: t('signOut.confirmTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(runtime);
  }

  return <ListRow variant="accent" icon="logout" title={t('signOut.title')} onPress={() => runWrite(confirmSignOut)} />;
}
