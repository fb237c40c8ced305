import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';

export function CurrentWeekCard({ scheduleName }: { scheduleName: string }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { planned } = useResolvedDay(useToday());
  if (planned === null) return null;
  return (
    <Card variant="accent">
      <Text variant="caption" weight="semibold" color="onAccent">
        {t('history.thisWeek')}
      </Text>
      <Text variant="figure" color="onAccent" isTabular>
        {t('weekOfCycle', { week: planned.weekIndex + 1, weekCount: planned.weekCount })}
      </Text>
      <Text color="onAccent">{scheduleName}</Text>
    </Card>
  );
}
