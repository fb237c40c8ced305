import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '../../services/backups/backup-list';
import { RETAINED_BACKUP_COUNT } from '../../services/backups/device-backup';
import { capitalizeText } from '../../shared/i18n/capitalize-text';
import { formatByteCount } from '../../shared/i18n/format-number';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Badge } from '../../shared/ui/Badge';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footnote } from '../../shared/ui/Footnote';
import { Icon } from '../../shared/ui/Icon';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { RowChevron } from '../../shared/ui/RowChevron';
import { RowContainer } from '../../shared/ui/RowContainer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { describeContents, describeLocation, describePhone } from './backup-texts';
import { useBackups, useFormatBackupTime } from './use-backups';

export function BackupListSection(): ReactElement {
  const { t } = useTranslation(['backups', 'common']);
  const { backups, query } = useBackups();
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  const retention = t('list.retention', { number: RETAINED_BACKUP_COUNT });
  const usage =
    query.data &&
    t('list.usage', { used: formatByteCount(query.data.usedBytes), quota: formatByteCount(query.data.quotaBytes) });

  return (
    <>
      <SectionHeader title={t('list.title')} />
      {!isOnline && <OfflineBanner updatedAt={query.dataUpdatedAt} timeZone={timeZone} />}
      {isOnline && query.isError && (
        <Banner
          message={t('list.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {backups.length > 0 && (
        <RowGroup>
          {backups.map((backup) => (
            <BackupRow key={backup.id} backup={backup} />
          ))}
        </RowGroup>
      )}
      {backups.length === 0 && query.isPending && <SkeletonList rowCount={2} />}
      {backups.length === 0 && query.isSuccess && (
        <Card>
          <EmptyState icon="history" title={t('list.empty')} message={t('list.emptyMessage')} style={styles.empty} />
        </Card>
      )}
      <Footnote>{usage ? `${retention} ${usage}` : retention}</Footnote>
    </>
  );
}

function BackupRow({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('backups');
  const navigation = useRootNavigation();
  const time = capitalizeText(useFormatBackupTime()(backup.createdAt));
  // Another phone's backup is always in the account, so its name says more than its location.
  const source = backup.isOnDevice ? describeLocation(backup) : describePhone(backup);
  const origin = `${source} · ${formatByteCount(backup.byteCount)}`;
  const contents = describeContents(backup.contentCounts);
  const remarks = backup.isBeforeRestore ? [t('list.beforeRestore')] : [];
  return (
    <RowContainer
      aria-label={[time, origin, contents, ...remarks].join(', ')}
      onPress={() => navigation.navigate('BackupDetail', { backupId: backup.id })}
    >
      <Icon name={backup.isInAccount ? 'cloud_done' : 'mobile'} size={22} color="accent" />
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text>{time}</Text>
          {backup.isBeforeRestore && <Badge variant="neutral" label={t('list.beforeRestore')} />}
        </View>
        <Text variant="caption" color="secondary">
          {origin}
        </Text>
        <Text variant="caption" color="secondary">
          {contents}
        </Text>
      </View>
      <RowChevron />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
