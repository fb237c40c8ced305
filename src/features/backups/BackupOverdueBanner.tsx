import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDaysBetween } from '../../domain/dates';
import { getDateAt } from '../../domain/time-zone';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { selectBackupFailure, useBackupState } from '../../state/backup-state';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';

const OVERDUE_DAY_COUNT = 3;

export function BackupOverdueBanner(): ReactElement | null {
  const { t } = useTranslation('backups');
  const navigation = useRootNavigation();
  const today = useToday();
  const timeZone = useAccountState(selectTimeZone);
  // After days without a launch, the backup that starts now gets its attempt before the banner shows.
  const dueSince = useBackupState((state) => (selectBackupFailure(state) === null ? null : state.dueSince));

  const dayCount = dueSince === null ? 0 : getDaysBetween(getDateAt(dueSince, timeZone), today);
  if (dayCount < OVERDUE_DAY_COUNT) return null;
  return (
    <Banner
      icon="cloud_off"
      title={t('overdue.title', { count: dayCount })}
      message={t('overdue.message')}
      action={{ label: t('overdue.action'), onPress: () => navigation.navigate('Backups') }}
    />
  );
}
