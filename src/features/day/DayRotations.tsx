import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMinutesBetween, type IsoDate } from '../../domain/dates';
import { toActualDay } from '../../domain/resolve-days';
import type { ActualDay } from '../../domain/resolved-day';
import type { DayOverride } from '../../domain/rotation';
import { formatDateRange } from '../../shared/i18n/format-date';
import { RotationCard } from '../../shared/rotation/RotationCard';
import { spacing } from '../../shared/theme/tokens';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';

/** The planned rotation, and beside it the actual day when an override, an absence or a holiday replaces it. */
export function DayRotations({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useAccountState(selectTimeZone);
  const { planned, override, actual } = useResolvedDay(date);
  const plannedDay: ActualDay = planned ? toActualDay(date, planned.rotation, timeZone) : { kind: 'unscheduled' };
  const isPlanReplaced = override !== null || actual.kind === 'absence' || actual.kind === 'holiday';

  return (
    <View style={styles.row}>
      <RotationCard
        title={t('rotation.planned')}
        day={plannedDay}
        durationMinutes={getDurationMinutes(plannedDay)}
        style={styles.card}
      />
      {isPlanReplaced && (
        <RotationCard
          variant="actual"
          title={t('rotation.actual')}
          day={actual}
          comparedWith={planned?.rotation}
          durationMinutes={getDurationMinutes(actual)}
          remark={getRemark(actual, override)}
          style={styles.card}
        />
      )}
    </View>
  );
}

/** The dates of an absence or a holiday, or the reason for an override. */
function getRemark(actual: ActualDay, override: DayOverride | null): string {
  if (actual.kind === 'absence') return formatDateRange(actual.absence);
  if (actual.kind === 'holiday') return formatDateRange(actual.holiday);
  return override?.reason || (override?.swapId ? i18next.t('day:swapped') : '');
}

function getDurationMinutes(day: ActualDay): number | null {
  return day.kind === 'shift' ? getMinutesBetween(day.startAt, day.endAt) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
});
