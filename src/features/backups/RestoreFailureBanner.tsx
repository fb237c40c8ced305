import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/ui/Banner';
import type { BackupProblem } from '../../storage/backup-records';
import { describeProblem } from './backup-texts';

export function RestoreFailureBanner({ problem }: { problem: BackupProblem | null }): ReactElement | null {
  const { t } = useTranslation('backups');
  return problem && <Banner variant="danger" title={t('restore.failed')} message={describeProblem(problem)} />;
}
