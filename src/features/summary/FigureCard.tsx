import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';

type FigureCardProps = { label: string; value: string; explanation: string };

/** The opening card of a screen that explains one figure. */
export function FigureCard({ label, value, explanation }: FigureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="secondary">
        {explanation}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
