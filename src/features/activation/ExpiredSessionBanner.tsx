import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../services/account/sign-out';
import { Banner } from '../../shared/ui/Banner';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useRuntime } from '../../state/context';

/** Its action is the only way for the user of a deactivated account to stop the alarms. */
export function ExpiredSessionBanner(): ReactElement {
  const { t } = useTranslation('activation');
  const runtime = useRuntime();
  const confirm = useConfirm();
  const runWrite = useRunWrite();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('expired.stopAlarmsTitle'),
      message: t('expired.stopAlarmsMessage'),
      confirmLabel: t('expired.stopAlarms'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(runtime);
  }

  return (
    <Banner
      variant="info"
      title={t('expired.bannerTitle')}
      message={t('expired.bannerMessage')}
      action={{ label: t('expired.stopAlarms'), onPress: () => runWrite(confirmSignOut) }}
    />
  );
}
