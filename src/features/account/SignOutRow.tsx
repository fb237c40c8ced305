import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../services/sign-out';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useRuntime } from '../../state/context';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const confirm = useConfirm();
  const runWrite = useRunWrite();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.confirmTitle'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(runtime);
  }

  return <ListRow variant="accent" icon="logout" title={t('signOut.title')} onPress={() => runWrite(confirmSignOut)} />;
}
