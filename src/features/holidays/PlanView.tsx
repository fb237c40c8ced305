import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { createHolidaysQuery } from '../../api/holidays';
import { getYear, getYearRange, intersectRanges, type IsoDate } from '../../domain/dates';
import { resolveDay } from '../../domain/resolve-days';
import { synchronizeHolidays } from '../../services/holiday-sync';
import { reportError } from '../../services/report-error';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { PullToRefresh } from '../../shared/ui/PullToRefresh';
import { RowGroup } from '../../shared/ui/RowGroup';
import { screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccount } from '../../state/context';
import { getRequestedHoliday } from '../../state/holiday-requests';
import { useIsOnline } from '../../state/network-hooks';
import { BalanceRow } from './BalanceRow';
import { HolidayLegend } from './HolidayLegend';
import { HolidayRow } from './HolidayRow';
import { LeavePlannerRow } from './LeavePlannerRow';
import type { MonthProps } from './MonthSwitcher';
import { RangeCalendar } from './RangeCalendar';
import { RefusedChangeCard } from './RefusedChangeCard';
import { useHolidayRequests } from './use-holiday-requests';

export function PlanView({ month, onChangeMonth }: MonthProps): ReactElement {
  const { t } = useTranslation('holidays');
  const account = useAccount();
  const navigation = useRootNavigation();
  const inputs = useCalendarInputs();
  const isOnline = useIsOnline();
  // Only synchronizeHolidays fetches, because each response has to be merged with the unsent edits.
  const { dataUpdatedAt, isError } = useQuery({ ...createHolidaysQuery(account.api), enabled: false });
  const requests = [...useHolidayRequests().values()];
  const refusedRequests = requests.filter(({ outcome }) => outcome.status === 'failed');
  const pendingDeletionCount = requests.filter(
    (request) => request.outcome.status === 'pending' && getRequestedHoliday(request) === null,
  ).length;
  const year = getYear(month);

  function openForm(date: IsoDate): void {
    const { holiday } = resolveDay(inputs, date);
    navigation.navigate('HolidayForm', holiday === null ? { startDate: date } : { holidayId: holiday.id });
  }

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={() => synchronizeHolidays(account).catch(reportError)} />}
      contentContainerStyle={[screenStyles.listContent, styles.content]}
    >
      {(!isOnline || isError) && <OfflineBanner updatedAt={dataUpdatedAt} timeZone={inputs.timeZone} />}
      {refusedRequests.map((request) => (
        <RefusedChangeCard key={request.id} request={request} />
      ))}
      <RowGroup>
        <BalanceRow year={year} />
      </RowGroup>
      <Card style={styles.calendar}>
        <RangeCalendar month={month} onChangeMonth={onChangeMonth} inputs={inputs} onSelectDate={openForm} />
        <HolidayLegend hasWorkingDays />
      </Card>
      <HolidayList year={year} />
      {pendingDeletionCount > 0 && (
        <Banner icon="cloud_upload" message={t('sync.pendingDeletions', { count: pendingDeletionCount })} />
      )}
      <RowGroup>
        <LeavePlannerRow year={year} />
      </RowGroup>
    </ScrollView>
  );
}

function HolidayList({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const holidays = useCalendarInputs().holidays.filter((holiday) => intersectRanges(holiday, getYearRange(year)));
  if (holidays.length === 0) {
    return (
      <RowGroup>
        <ListRow icon="calendar_add_on" title={t('plan.emptyTitle', { year })} subtitle={t('plan.emptyMessage')} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader title={t('plan.listTitle', { year })} />
      <RowGroup>
        {holidays.map((holiday) => (
          <HolidayRow key={holiday.id} holiday={holiday} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  calendar: { padding: spacing.xs },
});
