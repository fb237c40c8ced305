import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchAccountBackups } from '../../services/backups/account-backup';
import { reportError } from '../../services/report-error';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAccount } from '../../state/context';
import { BackupListSection } from './BackupListSection';
import { BackupStatusCard } from './BackupStatusCard';
import { BackupTargetCard } from './BackupTargetCard';
import { RestoreFailureBanner } from './RestoreFailureBanner';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useRestore } from './use-restore';

export function BackupsScreen(): ReactElement {
  const { t } = useTranslation('backups');
  const account = useAccount();
  const { isRestoring, problem, startFileRestore } = useRestore();

  if (isRestoring) return <RestoreProgressScreen />;
  return (
    <Screen onRefresh={() => fetchAccountBackups(account).catch(reportError)}>
      <RestoreFailureBanner problem={problem} />
      <BackupStatusCard />
      <SectionHeader title={t('target.label')} />
      <BackupTargetCard />
      <BackupListSection />
      <RowGroup>
        <ListRow icon="folder_open" title={t('restoreFromFile')} onPress={startFileRestore} />
      </RowGroup>
    </Screen>
  );
}
