import { t } from 'i18next';

import type { Backup } from '../../services/backups/backup-list';
import type { ContentName } from '../../services/backups/snapshot';
import { formatByteCount, NO_BREAK_SPACE } from '../../shared/i18n/format-number';
import type { IconName } from '../../shared/ui/Icon';
import type { BackupProblem } from '../../storage/backup-records';

export const CONTENT_KINDS = [
  { name: 'overrides', icon: 'edit' },
  { name: 'notes', icon: 'sticky_note_2' },
  { name: 'photos', icon: 'photo_camera' },
  { name: 'tags', icon: 'sell' },
  { name: 'absences', icon: 'event_busy' },
  { name: 'entries', icon: 'payments' },
  { name: 'holidays', icon: 'beach_access' },
] as const satisfies { name: ContentName; icon: IconName }[];

/** E.g. "3 changed days, 1 note". A count stays on the same line as its noun. */
export function describeContents(contentCounts: Backup['contentCounts']): string {
  const parts = CONTENT_KINDS.flatMap(({ name }) => {
    const count = contentCounts[name] ?? 0;
    return count === 0 ? [] : [t(`backups:counts.${name}`, { count }).replace(' ', NO_BREAK_SPACE)];
  });
  return parts.length === 0 ? t('backups:list.settingsOnly') : parts.join(', ');
}

export function describeProblem(problem: BackupProblem): string {
  if (!('limitBytes' in problem)) return t(`backups:problems.${problem.reason}`);
  return t(`backups:problems.${problem.reason}`, { limit: formatByteCount(problem.limitBytes) });
}

export function describePhone({ isOnDevice, deviceName }: Backup): string {
  return isOnDevice ? t('backups:list.thisPhone') : (deviceName ?? t('backups:list.unknownPhone'));
}

export function describeLocation({ isOnDevice, isInAccount }: Backup): string {
  if (!isInAccount) return t('backups:location.device');
  return t(isOnDevice ? 'backups:location.both' : 'backups:location.account');
}
