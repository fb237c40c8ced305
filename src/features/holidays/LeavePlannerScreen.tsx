import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, getLaterDate, getYear, getYearRange } from '../../domain/dates';
import { findLeaveOptions, type LeaveOption } from '../../domain/leave';
import { type RootScreenProps, useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Stepper } from '../../shared/ui/Stepper';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { usePublicHolidayNames } from '../../state/public-holidays';
import { BalanceRow } from './BalanceRow';
import { LeaveOptionRow } from './LeaveOptionRow';
import { NoScheduleScreen } from './NoScheduleScreen';
import { YearChips } from './YearChips';

const DEFAULT_LEAVE_DAY_COUNT = 5;
const MAX_LEAVE_DAY_COUNT = 30;
const MAX_OPTION_COUNT = 20;

export function LeavePlannerScreen({ route }: RootScreenProps<'LeavePlanner'>): ReactElement {
  const { t } = useTranslation('holidays');
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(Math.max(route.params.year, currentYear));
  const [leaveDayCount, setLeaveDayCount] = useState(DEFAULT_LEAVE_DAY_COUNT);

  if (!hasSchedule) return <NoScheduleScreen />;
  const firstYear = Math.max(currentYear, Math.min(route.params.year, year) - 1);
  const label = t('planner.budget');
  return (
    <Screen>
      <YearChips firstYear={firstYear} year={year} onChange={setYear} />
      <RowGroup>
        <BalanceRow year={year} />
        <ListRow
          title={label}
          style={styles.stepperRow}
          control={
            <Stepper
              label={label}
              value={leaveDayCount}
              min={1}
              max={MAX_LEAVE_DAY_COUNT}
              onChange={setLeaveDayCount}
            />
          }
        />
      </RowGroup>
      <LeaveOptionList year={year} maxLeaveDayCount={leaveDayCount} />
    </Screen>
  );
}

function LeaveOptionList({ year, maxLeaveDayCount }: { year: number; maxLeaveDayCount: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const options = useLeaveOptions(year, useDeferredValue(maxLeaveDayCount));
  const publicHolidayNames = usePublicHolidayNames();
  const navigation = useRootNavigation();

  if (options.length === 0) {
    return (
      <EmptyState icon="event_busy" title={t('planner.emptyTitle', { year })} message={t('planner.emptyMessage')} />
    );
  }
  return (
    <>
      <SectionHeader title={t('planner.listTitle', { year })} />
      <RowGroup>
        {options.map((option) => (
          <LeaveOptionRow
            key={option.range.startDate}
            option={option}
            publicHolidayNames={publicHolidayNames}
            onAdd={() => navigation.navigate('HolidayForm', option.range)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function useLeaveOptions(year: number, maxLeaveDayCount: number): LeaveOption[] {
  const inputs = useCalendarInputs();
  const today = useToday();
  return useMemo(() => {
    const { startDate, endDate } = getYearRange(year);
    const searchRange = { startDate: getLaterDate(startDate, addDays(today, 1)), endDate };
    return findLeaveOptions(inputs, searchRange, maxLeaveDayCount).slice(0, MAX_OPTION_COUNT);
  }, [inputs, today, year, maxLeaveDayCount]);
}

const styles = StyleSheet.create({
  stepperRow: { paddingVertical: spacing.xs },
});
