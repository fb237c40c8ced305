import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import type { Surface } from '../../shared/ui/surface';
import { BackupProgressBar } from './BackupProgressBar';

/** Takes the place of the screen that started a restore, and cannot be left: an edit made meanwhile would be lost. */
export function RestoreProgressScreen({ background }: { background?: Surface }): ReactElement {
  const { t } = useTranslation('backups');
  const navigation = useRootNavigation();
  usePreventRemove(true, () => undefined);
  useLayoutEffect(() => {
    navigation.setOptions({ headerBackVisible: false, headerLeft: () => null });
    return () => navigation.setOptions({ headerBackVisible: undefined, headerLeft: undefined });
  }, [navigation]);

  return (
    <Screen background={background} contentStyle={styles.content}>
      <EmptyState
        icon="settings_backup_restore"
        title={t('operations.restore')}
        message={t('restore.keepOpen')}
        style={styles.message}
      />
      <BackupProgressBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  message: { flexGrow: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
