import { joinDetails } from '../../../shared/i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAllowances } from '../../../domain/allowances';
import type { IsoDate } from '../../../domain/dates';
import { measureDay, type MeasuredDay } from '../../../domain/day-figures';
import { formatDuration } from '../../../shared/i18n/format-number';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ListRow } from '../../../shared/ui/ListRow';
import { useResolvedDay } from '../../../state/calendar-hooks';
import { useCurrency, useTotalsInputs } from '../../../state/pay-hooks';
import { AmountRow } from '../accounting/accounting-rows';
import { describeAllowanceLine } from '../accounting/pay-texts';
import { explainNight, explainOvertime } from '../totals/figure-texts';

/** The overtime, night hours and allowances that the day earns. */
export function DayPayRows({ date }: { date: IsoDate }): ReactElement {
  const currency = useCurrency();
  const day = measureDay(useTotalsInputs(), useResolvedDay(date));
  return (
    <>
      <HoursRow day={day} />
      {calculateAllowances([day]).map((line) => (
        <AmountRow
          key={line.id}
          icon="payments"
          title={line.allowance.name}
          subtitle={describeAllowanceLine(line, currency)}
          amount={line.amount}
        />
      ))}
    </>
  );
}

function HoursRow({ day }: { day: MeasuredDay }): ReactElement | null {
  const { t } = useTranslation('summary');
  const navigation = useRootNavigation();
  const { overtimeMinutes, nightMinutes } = day.figures;
  const hasOvertime = overtimeMinutes > 0;
  const hasNight = nightMinutes > 0;
  if (!hasOvertime && !hasNight) return null;
  return (
    <ListRow
      icon={hasNight ? 'bedtime' : 'more_time'}
      title={joinDetails([
        hasOvertime && t('day.overtime', { duration: formatDuration(overtimeMinutes) }),
        hasNight && t('day.night', { duration: formatDuration(nightMinutes) }),
      ])}
      subtitle={[hasOvertime && explainOvertime(day), hasNight && explainNight(day)].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('PayRules')}
    />
  );
}
