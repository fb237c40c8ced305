import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { selectBackupFailure, useBackupState } from '../../state/backup-state';
import { useFormatBackupTime } from './use-backups';

export function BackupsRow(): ReactElement {
  const { t } = useTranslation('backups');
  const navigation = useRootNavigation();
  const formatTime = useFormatBackupTime();
  const backup = useBackupState((state) => state.deviceBackups[0]);
  const hasFailed = useBackupState(selectBackupFailure) !== null;
  const location = t(backup?.isUploaded ? 'target.account' : 'target.device');
  return (
    <ListRow
      icon="cloud_upload"
      title={t('title')}
      subtitle={backup ? t('row.summary', { location, time: formatTime(backup.createdAt) }) : t('status.none')}
      trailing={hasFailed && <Badge variant="warning" label={t('row.failed')} />}
      onPress={() => navigation.navigate('Backups')}
    />
  );
}
