import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { isDayUnconfirmed } from '../../domain/resolve-days';
import { describeService } from '../../shared/rotation/day-texts';
import { DayCheckBanners } from '../../shared/rotation/DayCheckBanners';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { Banner } from '../../shared/ui/Banner';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { useDayCheck } from './use-day-check';

export function DayBanners({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('day');
  const { planned, override, actual } = useResolvedDay(date);
  const check = useDayCheck(date);
  const timeZone = useAccountState(selectTimeZone);
  return (
    <>
      <DayCheckBanners date={date} check={check} timeZone={timeZone} />
      {isDayUnconfirmed({ planned, override }) && (
        <Banner icon="help" title={t('unconfirmed.title')} message={t('unconfirmed.message')} />
      )}
      {actual.kind === 'absence' && override !== null && (
        <Banner
          variant="info"
          message={t('hiddenByAbsence', { service: describeService(toDisplayDay(override.rotation)) })}
        />
      )}
    </>
  );
}
