import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { getBadgeColors } from '../../shared/ui/Badge';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';

export type BackupHeadingProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  variant?: 'accent' | 'warning' | 'danger';
};

export function BackupHeading({ icon, title, subtitle, variant = 'accent' }: BackupHeadingProps): ReactElement {
  const { background, text } = getBadgeColors(useTheme().colors, variant);
  return (
    <View style={styles.row}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon name={icon} size={26} fill={text} />
      </View>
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
  circle: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { flex: 1 },
});
