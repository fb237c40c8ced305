import { memo, type ReactElement, useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear, type IsoMonth } from '../../domain/dates';
import type { TotalsInputs } from '../../domain/day-figures';
import { createPeriod, getPeriodStatus, type Period } from '../../domain/period';
import { calculateYearTotals } from '../../domain/totals';
import type { TabScreenProps } from '../../shared/navigation/routes';
import { Deferred } from '../../shared/ui/Deferred';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useNow, useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { useTotalsInputs } from '../../state/pay-hooks';
import { AccountingSection } from './accounting/AccountingSection';
import { createMonthStore, type MonthStore, useSelectedMonth } from './month-selection';
import { SummaryHeaderActions } from './SummaryHeaderActions';
import { AbsenceTallies } from './totals/AbsenceTallies';
import { FigureTiles } from './totals/FigureTiles';
import { HoursCard } from './totals/HoursCard';
import { HoursGraph } from './totals/HoursGraph';
import { PeriodControl } from './totals/PeriodControl';

export function SummaryScreen({ navigation }: TabScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation('summary');
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const [monthStore] = useState(createMonthStore);
  // Deferred, because the days change on other screens, which must show the change first.
  const inputs = useDeferredValue(useTotalsInputs());

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => hasSchedule && <SummaryHeaderActions monthStore={monthStore} />,
    });
  }, [navigation, hasSchedule, monthStore]);

  return (
    <Screen>
      {hasSchedule ? (
        <SummaryContent inputs={inputs} monthStore={monthStore} />
      ) : (
        <EmptyState
          icon="bar_chart"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('ScheduleSetup') }}
        />
      )}
    </Screen>
  );
}

type SummaryContentProps = { inputs: TotalsInputs; monthStore: MonthStore };

const SummaryContent = memo(function SummaryContent({ inputs, monthStore }: SummaryContentProps): ReactElement {
  const month = useSelectedMonth(monthStore);
  const now = useNow();
  const today = useToday();
  const [periodKind, setPeriodKind] = useState<Period['kind']>('year');

  const year = getYear(month);
  const yearTotals = useMemo(() => calculateYearTotals(inputs, year, now), [inputs, year, now]);
  const totals =
    yearTotals.months.find((candidate) => periodKind === 'month' && candidate.month === month) ?? yearTotals;
  const report = { period: createPeriod(periodKind, month), totals, status: getPeriodStatus(totals, today) };

  function selectMonth(nextMonth: IsoMonth): void {
    monthStore.setState(nextMonth);
    setPeriodKind('month');
  }

  return (
    <>
      <HoursCard report={report}>
        <HoursGraph
          months={yearTotals.months}
          selectedMonth={periodKind === 'month' ? month : null}
          onSelect={selectMonth}
        />
      </HoursCard>
      <PeriodControl kind={periodKind} month={month} onChangeKind={setPeriodKind} onChangeMonth={monthStore.setState} />
      <FigureTiles report={report} />
      <Deferred>
        <AbsenceTallies report={report} />
        <AccountingSection month={month} />
      </Deferred>
    </>
  );
});
