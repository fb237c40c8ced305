import { joinDetails } from '../../../shared/i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthRange } from '../../../domain/dates';
import { measureDays } from '../../../domain/day-figures';
import type { AllowanceUnit } from '../../../domain/pay-rules';
import type { SummaryFigureName } from '../../../domain/period';
import { formatMonth } from '../../../shared/i18n/format-date';
import { formatMoney } from '../../../shared/i18n/format-number';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { useCurrency, useMonthAccounting, useTotalsInputs } from '../../../state/pay-hooks';
import { usePublicHolidayNames } from '../../../state/public-holidays';
import { FigureCard } from '../FigureCard';
import { explainDay } from '../totals/figure-breakdown';
import { MeasuredDayRow } from '../totals/MeasuredDayRow';
import { describeAllowanceLine, describeAllowanceTerms } from './pay-texts';

/** The figure that explains a day's quantity, for the units where the day's row alone does not. */
const EXPLAINING_FIGURES: Partial<Record<AllowanceUnit, SummaryFigureName>> = {
  'night-hour': 'nightMinutes',
  'overtime-hour': 'overtimeMinutes',
  'public-holiday-worked': 'publicHolidaysWorked',
};

export function AllowanceDaysScreen({ route }: RootScreenProps<'AllowanceDays'>): ReactElement {
  const { t } = useTranslation(['pay', 'common']);
  const { month, lineId } = route.params;
  const currency = useCurrency();
  const inputs = useTotalsInputs();
  const publicHolidayNames = usePublicHolidayNames();
  const line = useMonthAccounting(month).allowanceLines.find(({ id }) => id === lineId);

  // The line disappears when the user changes its last day from this screen.
  if (line === undefined) {
    return (
      <Screen>
        <EmptyState icon="payments" title={t('allowanceDays.empty')} message={t('allowanceDays.emptyMessage')} />
      </Screen>
    );
  }

  const days = measureDays(inputs, getMonthRange(month)).filter(({ date }) => line.dates.includes(date));
  const figure = EXPLAINING_FIGURES[line.allowance.unit];
  return (
    <Screen>
      <FigureCard
        label={line.allowance.name}
        value={formatMoney(line.amount, currency)}
        explanation={joinDetails([describeAllowanceLine(line, currency), describeAllowanceTerms(line.allowance)])}
      />
      <SectionHeader
        title={joinDetails([formatMonth(month, 'withYear'), t('common:dates.dayCount', { count: days.length })])}
      />
      <RowGroup>
        {days.map((day) => (
          <MeasuredDayRow key={day.date} day={day} {...(figure && explainDay(day, { figure }, publicHolidayNames))} />
        ))}
      </RowGroup>
    </Screen>
  );
}
