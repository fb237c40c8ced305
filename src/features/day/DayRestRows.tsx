import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { isRestConflict, type RestPeriod } from '../../domain/rest';
import { getClockTimeAt, getDateAt } from '../../domain/time-zone';
import { formatDate } from '../../shared/i18n/format-date';
import { formatDuration } from '../../shared/i18n/format-number';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { useDayCheck } from './use-day-check';

export function DayRestRows({ date }: { date: IsoDate }): ReactElement {
  const { restBefore, restAfter } = useDayCheck(date);
  return (
    <>
      {restBefore && <RestRow side="before" period={restBefore} />}
      {restAfter && <RestRow side="after" period={restAfter} />}
    </>
  );
}

function RestRow({ side, period }: { side: 'before' | 'after'; period: RestPeriod }): ReactElement {
  const { t } = useTranslation('day');
  const timeZone = useAccountState(selectTimeZone);
  const boundaryAt = side === 'before' ? period.previous.endAt : period.next.startAt;
  const boundary = { date: formatDate(getDateAt(boundaryAt, timeZone)), time: getClockTimeAt(boundaryAt, timeZone) };
  const isConflict = isRestConflict(period);
  return (
    <ListRow
      icon={isConflict ? 'warning' : 'hourglass_empty'}
      variant={isConflict ? 'danger' : 'default'}
      title={t(`rest.${side}`)}
      subtitle={t(side === 'before' ? 'rest.since' : 'rest.until', boundary)}
      value={period.status === 'overlap' ? t('rest.overlap') : formatDuration(period.minutes)}
      valueVariant="strong"
    />
  );
}
