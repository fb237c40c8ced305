import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createBackupsQuery } from '../../api/backups';
import type { BackupListResponse } from '../../api/generated/types.gen';
import { type Backup, mergeBackups } from '../../services/backups/backup-list';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { useBackupState } from '../../state/backup-state';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';

export function useBackups(): { backups: Backup[]; query: UseQueryResult<BackupListResponse> } {
  const query = useQuery(createBackupsQuery(useAccount().api));
  const deviceBackups = useBackupState((state) => state.deviceBackups);
  const backups = useMemo(() => mergeBackups(deviceBackups, query.data?.backups ?? null), [deviceBackups, query.data]);
  return { backups, query };
}

/** The returned function gives e.g. "today at 08:12". */
export function useFormatBackupTime(): (instant: number) => string {
  const now = useNow();
  const timeZone = useAccountState(selectTimeZone);
  return (instant) => formatTimestamp(instant, now, timeZone);
}
