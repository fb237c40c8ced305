import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInRange, type IsoDate } from '../../domain/dates';
import type { LeaveOption } from '../../domain/leave';
import { isWorkingDay } from '../../domain/resolve-days';
import { formatDate, formatDateRange } from '../../shared/i18n/format-date';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Chip } from '../../shared/ui/Chip';
import { RowContainer } from '../../shared/ui/RowContainer';
import { Text } from '../../shared/ui/Text';
import { useResolvedDays } from '../../state/calendar-hooks';
import { DayTile } from './DayTile';
import { formatLeaveCost } from './holiday-texts';
import { getDayCategory } from './year-days';

const TILE_SIZE = 20;

type LeaveOptionRowProps = {
  option: LeaveOption;
  publicHolidayNames: ReadonlyMap<IsoDate, string>;
  onAdd: () => void;
};

export function LeaveOptionRow({ option, publicHolidayNames, onAdd }: LeaveOptionRowProps): ReactElement {
  const { t } = useTranslation(['holidays', 'common']);
  const { accent } = useTheme().colors;
  const leaveDayStyle = { backgroundColor: accent.default, borderColor: accent.default, color: accent.foreground };
  const days = useResolvedDays(option.daysOffRange);
  const leaveText = formatDateRange(option.range);
  const names = days.flatMap(({ date }) => publicHolidayNames.get(date) ?? []);

  return (
    <RowContainer style={styles.row}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text weight="semibold">{formatLeaveCost(option)}</Text>
          <Text variant="caption" color="secondary">
            {t('planner.takeLeave', { range: leaveText })}
          </Text>
        </View>
        <Chip
          label={t('common:actions.add')}
          aria-label={t('planner.addOption', { range: leaveText })}
          onPress={onAdd}
        />
      </View>
      <View aria-hidden style={styles.tiles}>
        {days.map((day) => (
          <DayTile
            key={day.date}
            category={getDayCategory(day)}
            style={isWorkingDay(day) && isInRange(day.date, option.range) && leaveDayStyle}
            size={TILE_SIZE}
            label={formatDate(day.date, 'day')}
            ring={publicHolidayNames.has(day.date) ? 'publicHoliday' : null}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {t('form.offPeriod', { range: formatDateRange(option.daysOffRange) })}
        {names.length > 0 && ` · ${names.join(', ')}`}
      </Text>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
});
