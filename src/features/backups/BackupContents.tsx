import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '../../services/backups/backup-list';
import { capitalizeText } from '../../shared/i18n/capitalize-text';
import { formatByteCount, formatNumber } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { RowContainer } from '../../shared/ui/RowContainer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { CONTENT_KINDS, describePhone } from './backup-texts';
import { BackupHeading } from './BackupHeading';
import { useFormatBackupTime } from './use-backups';

/** When and where `backup` was made, and what it holds. */
export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('backups');
  const formatTime = useFormatBackupTime();
  const hasSchedule = (backup.contentCounts.schedules ?? 0) > 0;
  return (
    <RowGroup>
      <RowContainer>
        <View style={styles.heading}>
          <BackupHeading
            icon={backup.isInAccount ? 'cloud_done' : 'mobile'}
            title={capitalizeText(formatTime(backup.createdAt))}
            subtitle={`${describePhone(backup)} · ${formatByteCount(backup.byteCount)}`}
          />
        </View>
      </RowContainer>
      {hasSchedule && (
        <ListRow
          icon="route"
          title={t('list.settingsOnly')}
          trailing={<Icon name="check" size={20} color="accent" />}
        />
      )}
      {CONTENT_KINDS.map(({ name, icon }) => {
        const count = backup.contentCounts[name] ?? 0;
        return (
          count > 0 && <ListRow key={name} icon={icon} title={t(`contents.${name}`)} value={formatNumber(count)} />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, paddingVertical: spacing.xs },
});
