import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear, type IsoDate } from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { describeDay, formatShiftTimes } from '../../shared/rotation/day-texts';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useResolvedDay } from '../../state/calendar-hooks';
import { usePublicHolidayNames } from '../../state/public-holidays';

/** What the user works on each public holiday of `year`. */
export function PublicHolidayList({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const publicHolidays = [...usePublicHolidayNames()].filter(([date]) => getYear(date) === year);
  return (
    <>
      <SectionHeader title={t('year.publicHolidays')} />
      <RowGroup>
        {publicHolidays.length === 0 && <ListRow icon="flag" title={t('year.noPublicHolidays', { year })} />}
        {publicHolidays.map(([date, name]) => (
          <PublicHolidayDayRow key={date} date={date} name={name} />
        ))}
      </RowGroup>
    </>
  );
}

function PublicHolidayDayRow({ date, name }: { date: IsoDate; name: string }): ReactElement {
  const navigation = useRootNavigation();
  const { actual } = useResolvedDay(date);
  const dateText = formatDate(date);
  return (
    <ListRow
      title={name}
      subtitle={actual.kind === 'shift' ? `${dateText} · ${formatShiftTimes(actual.rotation)}` : dateText}
      aria-label={`${name}, ${describeDay(date, actual)}`}
      trailing={<RotationBadge day={actual} />}
      hasChevron={false}
      onPress={() => navigation.navigate('DayDetail', { date })}
    />
  );
}
