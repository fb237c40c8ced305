import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Text } from '../../shared/ui/Text';
import { useBackupState } from '../../state/backup-state';

export function BackupProgressBar(): ReactElement {
  const { t } = useTranslation('backups');
  const progress = useBackupState((state) => state.progress);
  const label = t(`steps.${progress?.step ?? 'preparing'}`);
  const fraction = progress?.fraction ?? 0;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="caption" color="secondary" aria-live="polite" style={styles.step}>
          {label}
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 48, justifyContent: 'center', gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md },
  step: { flex: 1 },
});
