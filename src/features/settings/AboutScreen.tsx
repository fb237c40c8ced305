import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/platform-context';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Logo } from '../../shared/ui/Logo';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = usePlatform();
  return (
    <Screen>
      <View style={styles.identity}>
        <Logo size={72} />
        <Text variant="title" style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="secondary">{t('about.version', { version: device.getAppVersion() })}</Text>
      </View>
      <SectionHeader title={t('about.disclaimer')} />
      <Card>
        <Text>{t('common:disclaimer')}</Text>
      </Card>
      <SectionHeader title={t('about.data')} />
      <RowGroup>
        <ListRow icon="lock" title={t('about.privateTitle')} subtitle={t('about.privateMessage')} />
        <ListRow icon="group" title={t('about.sharedTitle')} subtitle={t('about.sharedMessage')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
});
