import type { ReactElement } from 'react';

import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';

type HighlightCardProps = { label: string; figure: string; caption: string };

export function HighlightCard({ label, figure, caption }: HighlightCardProps): ReactElement {
  return (
    <Card variant="accent">
      <Text variant="caption" weight="semibold" color="onAccent">
        {label}
      </Text>
      <Text variant="figure" color="onAccent" isTabular>
        {figure}
      </Text>
      <Text color="onAccent">{caption}</Text>
    </Card>
  );
}
