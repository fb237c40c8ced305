import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../shared/theme/tokens';
import { Logo } from '../../shared/ui/Logo';
import { Text } from '../../shared/ui/Text';

/** Points. On a shorter screen the full header would push the password field out of view. */
const MIN_FULL_HEADER_SCREEN_HEIGHT = 760;

export function ActivationHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('activation');
  const { height } = useSafeAreaFrame();

  if (height < MIN_FULL_HEADER_SCREEN_HEIGHT) {
    return (
      <View style={styles.compactHeader}>
        <Logo size={44} />
        <Text role="heading" variant="subtitle" style={styles.compactTitle}>
          {title}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Logo />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary">{t('subtitle')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.lg },
  title: { marginTop: spacing.md, fontSize: 28, lineHeight: 34 },
  compactHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactTitle: { flex: 1 },
});
