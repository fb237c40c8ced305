import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupConsecutiveDates } from '../../domain/date-runs';
import { type DateRange, getYear } from '../../domain/dates';
import type { Holiday } from '../../domain/holiday';
import { calculateLeaveBalance, calculateLeaveCost } from '../../domain/leave';
import type { CalendarInputs } from '../../domain/resolved-day';
import { formatDateRange } from '../../shared/i18n/format-date';
import { joinDetails } from '../../shared/i18n/join-details';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { formatLeaveCost, formatRemainingDays } from './holiday-texts';
import { useEntitlementDays } from './use-leave-balance';

/** `inputs` do not contain a holiday for `range`. */
type LeaveCostSummaryProps = { inputs: CalendarInputs; range: DateRange };

export function LeaveCostSummary({ inputs, range }: LeaveCostSummaryProps): ReactElement {
  const { t } = useTranslation('holidays');
  const year = getYear(range.startDate);
  const cost = useMemo(() => calculateLeaveCost(inputs, range), [inputs, range]);
  const remainingDayCount = useRemainingDayCount(inputs, range, year);
  const details = [
    cost.daysOffRange && t('form.offPeriod', { range: formatDateRange(cost.daysOffRange) }),
    remainingDayCount !== null && t('form.balanceInYear', { balance: formatRemainingDays(remainingDayCount), year }),
  ];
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
          <Text variant="caption" color={(remainingDayCount ?? 0) < 0 ? 'danger' : 'secondary'}>
            {joinDetails(details)}
          </Text>
        </View>
      </Card>
    </>
  );
}

/** The balance of `year` once `range` is booked. Null without an entitlement. */
function useRemainingDayCount(inputs: CalendarInputs, range: DateRange, year: number): number | null {
  const entitlementDays = useEntitlementDays(year);
  return useMemo(() => {
    if (entitlementDays === null) return null;
    const draft: Holiday = { ...range, id: 'draft', revision: 'draft', status: 'planned', sharedWithDepot: false };
    const holidays = [...inputs.holidays, draft];
    return calculateLeaveBalance({ ...inputs, holidays }, year, entitlementDays).remainingDayCount;
  }, [inputs, range, year, entitlementDays]);
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
