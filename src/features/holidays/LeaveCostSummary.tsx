import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupConsecutiveDates } from '../../domain/date-runs';
import { type DateRange, getYear } from '../../domain/dates';
import { getEntitlementDays } from '../../domain/entitlement';
import type { Holiday } from '../../domain/holiday';
import { calculateLeaveBalance, calculateLeaveCost } from '../../domain/leave';
import type { CalendarInputs } from '../../domain/resolved-day';
import { formatDateRange } from '../../shared/i18n/format-date';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { useAccountState } from '../../state/context';
import { formatLeaveCost, formatRemainingDays } from './holiday-texts';

type YearBalance = { year: number; remainingDayCount: number };

/** `inputs` do not contain a holiday for `range`. */
type LeaveCostSummaryProps = { inputs: CalendarInputs; range: DateRange };

export function LeaveCostSummary({ inputs, range }: LeaveCostSummaryProps): ReactElement {
  const { t } = useTranslation('holidays');
  const cost = useMemo(() => calculateLeaveCost(inputs, range), [inputs, range]);
  const balances = useYearBalances(inputs, range);
  const overriddenRanges = groupConsecutiveDates(cost.overriddenDates).map((item) => formatDateRange(item));

  return (
    <>
      {overriddenRanges.length > 0 && (
        <Banner
          message={t('form.overridden', { count: cost.overriddenDates.length, dates: overriddenRanges.join(', ') })}
        />
      )}
      <Card role="status" aria-live="polite" style={styles.card}>
        <Icon name="beach_access" color="accent" />
        <View style={styles.texts}>
          <Text weight="semibold">{formatLeaveCost(cost)}</Text>
          {cost.daysOffRange && (
            <Text variant="caption" color="secondary">
              {t('form.offPeriod', { range: formatDateRange(cost.daysOffRange) })}
            </Text>
          )}
          {balances.map(({ year, remainingDayCount }) => (
            <Text key={year} variant="caption" color={remainingDayCount < 0 ? 'danger' : 'secondary'}>
              {t('form.balanceInYear', { balance: formatRemainingDays(remainingDayCount), year })}
            </Text>
          ))}
        </View>
      </Card>
    </>
  );
}

/** The balances once `range` is booked, for each of its years that has an entitlement. */
function useYearBalances(inputs: CalendarInputs, range: DateRange): YearBalance[] {
  const entitlements = useAccountState((state) => state.settings.leaveEntitlements);
  return useMemo(() => {
    const draft: Holiday = { ...range, id: 'draft', revision: 'draft', status: 'planned', sharedWithDepot: false };
    const draftInputs = { ...inputs, holidays: [...inputs.holidays, draft] };
    const balances: YearBalance[] = [];
    for (let year = getYear(range.startDate); year <= getYear(range.endDate); year++) {
      const entitlementDays = getEntitlementDays(entitlements, year);
      if (entitlementDays === null) continue;
      const { remainingDayCount } = calculateLeaveBalance(draftInputs, year, entitlementDays);
      balances.push({ year, remainingDayCount });
    }
    return balances;
  }, [inputs, range, entitlements]);
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
