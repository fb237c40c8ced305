import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanChange } from '../../domain/schedule-changes';
import { formatPlaces, getDayTitle } from '../../shared/rotation/day-texts';
import { DayRow } from '../../shared/rotation/DayRow';
import { toDisplayDay } from '../../shared/rotation/display-day';

export function PlanChangeRow({ change, onPress }: { change: PlanChange; onPress: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const previousDay = toDisplayDay(change.previous);
  const nextDay = toDisplayDay(change.next);

  function describeDifference(): string {
    const { previous, next } = change;
    if (previous.code !== next.code || getDayTitle(previousDay) !== getDayTitle(nextDay)) {
      const code = previousDay.kind === 'shift' ? `${previous.code}, ` : '';
      return t('update.previous', { service: code + getDayTitle(previousDay) });
    }
    const hasOtherPlaces = formatPlaces(previous) !== formatPlaces(next);
    return hasOtherPlaces ? t('update.newPlaces', { places: formatPlaces(next) }) : t('update.newDetails');
  }

  return (
    <DayRow
      date={change.date}
      day={nextDay}
      subtitle={change.hasOverride ? t('update.overrideKept') : describeDifference()}
      indicators={{ changed: change.hasOverride }}
      onPress={onPress}
    />
  );
}
