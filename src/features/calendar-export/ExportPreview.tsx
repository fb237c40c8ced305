import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/dates';
import { isWorkingDay } from '../../domain/resolve-days';
import { formatDateRange } from '../../shared/i18n/format-date';
import { DayRow } from '../../shared/rotation/DayRow';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useResolvedDays } from '../../state/calendar-hooks';

const SAMPLE_DAY_COUNT = 3;

/** How many events an export of `range` makes, and the first few. */
export function ExportPreview({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation('calendarExport');
  const workingDays = useResolvedDays(range).filter(isWorkingDay);
  return (
    <>
      <SectionHeader title={formatDateRange(range, 'dayMonthYear')} />
      <RowGroup>
        <ListRow
          variant="strong"
          title={t('preview.eventCount', { count: workingDays.length })}
          subtitle={t('preview.description')}
        />
        {workingDays.slice(0, SAMPLE_DAY_COUNT).map(({ date, actual }) => (
          <DayRow key={date} date={date} day={actual} />
        ))}
      </RowGroup>
    </>
  );
}
