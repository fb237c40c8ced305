import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, StyleSheet, View } from 'react-native';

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

/** Points at the default font scale. The cards stack when two do not fit. */
const MIN_CARD_WIDTH = 130;

/** The largest system font scale at which both times of a shift fit on one line of a narrow phone. */
const MAX_ROW_FONT_SCALE = 1.15;

/** The planned rotation, and beside it the actual day when an override, an absence or a holiday replaces it. */
export function DayRotations({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useAccountState(selectTimeZone);
  const { planned, override, actual } = useResolvedDay(date);
  const plannedDay: ActualDay = planned ? toActualDay(date, planned.rotation, timeZone) : { kind: 'unscheduled' };
  const isPlanReplaced = override !== null || actual.kind === 'absence' || actual.kind === 'holiday';
  const { fontScale } = useWindowDimensions();
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      <RotationCard
        title={t('rotation.planned')}
        day={plannedDay}
        direction={isPlanReplaced || fontScale > MAX_ROW_FONT_SCALE ? 'column' : 'row'}
        durationMinutes={getDurationMinutes(plannedDay)}
        style={cardStyle}
      />
      {isPlanReplaced && (
        <RotationCard
          variant="actual"
          title={t('rotation.actual')}
          day={actual}
          comparedWith={planned?.rotation}
          durationMinutes={getDurationMinutes(actual)}
          remark={getRemark(actual, override)}
          style={cardStyle}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1 },
});
