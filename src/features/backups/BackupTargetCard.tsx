import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { changeBackupTarget } from '../../services/backups/run-backup';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';

const TARGETS = ['account', 'device'] as const;

export function BackupTargetCard(): ReactElement {
  const { t } = useTranslation('backups');
  const account = useAccount();
  const runWrite = useRunWrite();
  const target = useAccountState((state) => state.settings.backupTarget);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('target.label')}
        options={TARGETS.map((value) => ({ value, label: t(`target.${value}`) }))}
        value={target}
        onChange={(value) => runWrite(() => changeBackupTarget(account, value))}
      />
      <Text variant="caption" color="secondary">
        {t(`target.${target}Hint`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
