import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { Logo } from '../../shared/ui/Logo';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { BackupContents } from './BackupContents';
import { RestoreFailureBanner } from './RestoreFailureBanner';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useBackups } from './use-backups';
import { useRestore } from './use-restore';

export function RestoreOfferScreen({ navigation }: RootScreenProps<'RestoreOffer'>): ReactElement {
  const { t } = useTranslation('backups');
  const [newestBackup] = useBackups().backups;
  const { isRestoring, problem, startBackupRestore } = useRestore();

  if (isRestoring) return <RestoreProgressScreen />;
  const footer = (
    <>
      {newestBackup && <Button label={t('detail.restore')} onPress={() => startBackupRestore(newestBackup)} />}
      <Button variant="text" label={t('offer.skip')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen hasTopInset footer={footer}>
      <View style={styles.introduction}>
        <Logo size={56} />
        <Text role="heading" variant="title" style={styles.title}>
          {t('offer.title')}
        </Text>
        <Text color="secondary">{t('offer.message')}</Text>
      </View>
      <RestoreFailureBanner problem={problem} />
      {newestBackup && <BackupContents backup={newestBackup} />}
      <RowGroup>
        <ListRow icon="history" title={t('offer.other')} onPress={() => navigation.navigate('Backups')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
