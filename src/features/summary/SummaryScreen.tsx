import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, getYear, type IsoMonth } from '../../domain/dates';
import { createPeriod, getPeriodStatus, type Period } from '../../domain/period';
import { calculateYearTotals } from '../../domain/totals';
import type { TabScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useNow, useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { useTotalsInputs } from '../../state/pay-hooks';
import { AccountingSection } from './accounting/AccountingSection';
import { SummaryHeaderActions } from './SummaryHeaderActions';
import { AbsenceTallies } from './totals/AbsenceTallies';
import { FigureTiles } from './totals/FigureTiles';
import { HoursCard } from './totals/HoursCard';
import { HoursGraph } from './totals/HoursGraph';
import { PeriodControl } from './totals/PeriodControl';

export function SummaryScreen({ navigation }: TabScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation('summary');
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const today = useToday();
  // Null follows the current month, also when the app stays open into the next one.
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth | null>(null);
  const month = selectedMonth ?? getMonth(today);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => hasSchedule && <SummaryHeaderActions month={month} onChangeMonth={setSelectedMonth} />,
    });
  }, [navigation, hasSchedule, month]);

  return (
    <Screen>
      {hasSchedule ? (
        <SummaryContent month={month} onChangeMonth={setSelectedMonth} />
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

type SummaryContentProps = { month: IsoMonth; onChangeMonth: (month: IsoMonth) => void };

function SummaryContent({ month, onChangeMonth }: SummaryContentProps): ReactElement {
  const inputs = useTotalsInputs();
  const now = useNow();
  const today = useToday();
  const [periodKind, setPeriodKind] = useState<Period['kind']>('year');

  const year = getYear(month);
  const yearTotals = useMemo(() => calculateYearTotals(inputs, year, now), [inputs, year, now]);
  const totals =
    yearTotals.months.find((candidate) => periodKind === 'month' && candidate.month === month) ?? yearTotals;
  const report = { period: createPeriod(periodKind, month), totals, status: getPeriodStatus(totals, today) };

  function selectMonth(nextMonth: IsoMonth): void {
    onChangeMonth(nextMonth);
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
      <PeriodControl kind={periodKind} month={month} onChangeKind={setPeriodKind} onChangeMonth={onChangeMonth} />
      <FigureTiles report={report} />
      <AbsenceTallies report={report} />
      <AccountingSection month={month} />
    </>
  );
}
