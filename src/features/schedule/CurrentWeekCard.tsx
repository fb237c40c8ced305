import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolvedDay } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { HighlightCard } from './HighlightCard';

export function CurrentWeekCard({ scheduleName }: { scheduleName: string }): ReactElement | null {
  const { t } = useTranslation(['schedule', 'calendar']);
  const { planned } = useResolvedDay(useToday());
  if (planned === null) return null;
  return (
    <HighlightCard
      label={t('history.thisWeek')}
      figure={t('calendar:rotationWeek', { week: planned.weekIndex + 1, weekCount: planned.weekCount })}
      caption={scheduleName}
    />
  );
}
