import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BusiestPeriod } from '../../domain/date-runs';
import { getYear, intersectRanges } from '../../domain/dates';
import { describeLoadFailure } from '../../services/error-message';
import { formatDateRange } from '../../shared/i18n/format-date';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { PullToRefresh } from '../../shared/ui/PullToRefresh';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Text } from '../../shared/ui/Text';
import { useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { BalanceRow } from './BalanceRow';
import { HolidayLegend } from './HolidayLegend';
import { type MonthProps, MonthSwitcher } from './MonthSwitcher';
import { TIMELINE_ROW_HEIGHT, TimelineAxis, TimelineRow, TimelineSkeleton } from './TimelineRow';
import { useDepotTimeline } from './use-depot-timeline';

/** With larger text, a summary pinned under the timeline would leave it no room, so it scrolls with the rows. */
const MAX_PINNED_SUMMARY_FONT_SCALE = 1.3;

export function DepotView({ month, onChangeMonth }: MonthProps): ReactElement {
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  const { query, people, busiestPeriod } = useDepotTimeline(month);
  // The filter belongs to one month's busiest period, so another month starts without it.
  const [filteredMonth, setFilteredMonth] = useState<string | null>(null);
  const isFiltered = filteredMonth === month && busiestPeriod !== null;
  const visiblePeople = isFiltered
    ? people.filter(({ holidays }) => holidays.some((holiday) => intersectRanges(holiday, busiestPeriod)))
    : people;
  const isSummaryPinned = useWindowDimensions().fontScale <= MAX_PINNED_SUMMARY_FONT_SCALE;
  const summary = (
    <RowGroup>
      <BalanceRow year={getYear(month)} />
      {busiestPeriod && (
        <BusiestPeriodRow
          period={busiestPeriod}
          isFiltered={isFiltered}
          onPress={() => setFilteredMonth(isFiltered ? null : month)}
        />
      )}
    </RowGroup>
  );

  return (
    <View style={styles.container}>
      {query.data !== undefined && (!isOnline || query.isError) && (
        <OfflineBanner updatedAt={query.dataUpdatedAt} timeZone={timeZone} />
      )}
      <Card style={styles.card}>
        <MonthSwitcher month={month} onChangeMonth={onChangeMonth} />
        <TimelineAxis month={month} />
        <FlatList
          data={visiblePeople}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TimelineRow person={item} month={month} />}
          getItemLayout={(_, index) => ({ index, length: TIMELINE_ROW_HEIGHT, offset: TIMELINE_ROW_HEIGHT * index })}
          initialNumToRender={14}
          windowSize={5}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          ListFooterComponent={
            <>
              <TimelineFooter query={query} year={getYear(month)} hasColleagues={people.length > 1} />
              {!isSummaryPinned && summary}
            </>
          }
        />
      </Card>
      {isSummaryPinned && summary}
    </View>
  );
}

type TimelineFooterProps = { query: UseQueryResult; year: number; hasColleagues: boolean };

function TimelineFooter({ query, year, hasColleagues }: TimelineFooterProps): ReactElement {
  const { t } = useTranslation('holidays');
  if (query.isPending) return <TimelineSkeleton />;
  if (query.data === undefined) {
    return (
      <LoadFailureState
        failure={describeLoadFailure(query.error)}
        errorTitle={t('depot.loadFailed')}
        offlineTitle={t('depot.offlineTitle')}
        offlineMessage={t('depot.offlineMessage', { year })}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (hasColleagues) return <HolidayLegend />;
  return (
    <Text variant="caption" color="secondary" style={styles.caption}>
      {' '}
      {t('depot.empty')}
    </Text>
  );
}

type BusiestPeriodRowProps = { period: BusiestPeriod; isFiltered: boolean; onPress: () => void };

function BusiestPeriodRow({ period, isFiltered, onPress }: BusiestPeriodRowProps): ReactElement {
  const { t } = useTranslation('holidays');
  const title = t('depot.busiest', { range: formatDateRange(period) });
  const subtitle = t('depot.peopleAway', { count: period.peopleCount });
  return (
    <ListRow
      icon="group"
      title={title}
      subtitle={subtitle}
      control={
        <IconButton
          icon={isFiltered ? 'close' : 'filter_list'}
          color="accent"
          label={t(isFiltered ? 'depot.showEveryone' : 'depot.showOnlyAway')}
          onPress={onPress}
        />
      }
      style={styles.busiestRow}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  busiestRow: { paddingRight: 0 },
  caption: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
