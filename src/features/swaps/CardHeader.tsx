import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';

type CardHeaderProps = { avatar: ReactNode; title: string; subtitle: string; badge?: ReactNode };

export function CardHeader({ avatar, title, subtitle, badge }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {avatar}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A badge that does not fit beside the texts moves under them.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
