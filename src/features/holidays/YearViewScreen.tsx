import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type IsoMonth, listMonths } from '../../domain/dates';
import { type RootScreenProps, useRootNavigation } from '../../shared/navigation/routes';
import { useHeaderAction } from '../../shared/navigation/use-header-action';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { usePublicHolidayNames } from '../../state/public-holidays';
import { LeavePlannerRow } from './LeavePlannerRow';
import { NoScheduleScreen } from './NoScheduleScreen';
import { PublicHolidayList } from './PublicHolidayList';
import { SmallMonth } from './SmallMonth';
import { YearChips } from './YearChips';
import { YearLegend } from './YearLegend';

/** Points. In a narrower month the day numbers are too small to read. */
const MIN_MONTH_WIDTH = 100;
const MONTH_GAP = spacing.sm;
const CARD_PADDING = spacing.sm;

export function YearViewScreen({ navigation, route }: RootScreenProps<'YearView'>): ReactElement {
  const { t } = useTranslation('holidays');
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const [year, setYear] = useState(route.params.year);

  useHeaderAction({
    icon: 'event_available',
    label: t('planner.title'),
    onPress: () => navigation.navigate('LeavePlanner', { year }),
  });

  if (!hasSchedule) return <NoScheduleScreen />;
  return (
    <Screen variant="fixed">
      <View style={styles.chips}>
        <YearChips firstYear={Math.min(route.params.year, year) - 1} year={year} onChange={setYear} />
      </View>
      <ScrollView contentContainerStyle={[screenStyles.listContent, styles.content]}>
        <YearCard year={year} />
        <RowGroup>
          <LeavePlannerRow year={year} />
        </RowGroup>
        <PublicHolidayList year={year} />
      </ScrollView>
    </Screen>
  );
}

function YearCard({ year }: { year: number }): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const publicHolidayNames = usePublicHolidayNames();
  const width = useMonthWidth();
  const openMonth = useCallback(
    (month: IsoMonth) => navigation.popTo('Tabs', { screen: 'Calendar', params: { month } }),
    [navigation],
  );
  return (
    <Card style={styles.card}>
      <View style={styles.months}>
        {listMonths(year).map((month, index) => (
          // Keyed by position, so that a change of year updates the views in place.
          <SmallMonth key={index} {...{ month, width, today, publicHolidayNames }} onSelect={openMonth} />
        ))}
      </View>
      <YearLegend />
    </Card>
  );
}

/** Calculated from the window, since measuring the card would render the year twice. */
function useMonthWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - left - right - 2 * (spacing.lg + CARD_PADDING);
  const columnCount = gridWidth >= 3 * MIN_MONTH_WIDTH ? 3 : 2;
  return Math.floor((gridWidth - (columnCount - 1) * MONTH_GAP) / columnCount);
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  card: { gap: spacing.lg, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md, borderWidth: 0 },
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: MONTH_GAP, rowGap: spacing.md },
});
