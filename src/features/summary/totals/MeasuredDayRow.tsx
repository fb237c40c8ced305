import type { ReactElement } from 'react';

import type { MeasuredDay } from '../../../domain/day-figures';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { getDayIndicators } from '../../../shared/rotation/day-indicators';
import { DayRow } from '../../../shared/rotation/DayRow';
import type { DayExplanation } from './figure-breakdown';

/** A day behind a figure. It opens Day Detail. */
export function MeasuredDayRow({ day, subtitle, value }: DayExplanation & { day: MeasuredDay }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <DayRow
      date={day.date}
      day={day.day.actual}
      subtitle={subtitle}
      value={value}
      indicators={getDayIndicators(day.day)}
      onPress={() => navigation.push('DayDetail', { date: day.date })}
    />
  );
}
