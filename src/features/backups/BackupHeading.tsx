import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { type IconName } from '../../shared/ui/Icon';
import { IconCircle } from '../../shared/ui/IconCircle';
import { Text } from '../../shared/ui/Text';

export type BackupHeadingProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  variant?: 'accent' | 'warning' | 'danger';
};

export function BackupHeading({ icon, title, subtitle, variant }: BackupHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} size="medium" variant={variant} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
