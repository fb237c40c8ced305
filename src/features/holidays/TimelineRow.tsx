import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import type { SharedHoliday } from '../../api/generated/types.gen';
import {
  countDays,
  type DateRange,
  getDaysBetween,
  getMonth,
  getMonthRange,
  getWeekday,
  type IsoDate,
  type IsoMonth,
  listDates,
} from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Skeleton } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { getHolidayStyle } from './holiday-style';
import { describeHoliday } from './holiday-texts';
import { layOutBars, type TimelineBar } from './timeline-layout';

export const TIMELINE_ROW_HEIGHT = 44;
const AVATAR_SIZE = 34;
const BAR_HEIGHT = 24;
const SKELETON_BAR_OFFSETS = ['2%', '35%', '18%', '50%'] as const;

/** `holidays` are those that overlap the month on screen. */
export type TimelinePerson = { id: string; initials: string; isUser: boolean; holidays: readonly SharedHoliday[] };

type TimelineRowProps = { person: TimelinePerson; month: IsoMonth };

export const TimelineRow = memo(function TimelineRow({ person, month }: TimelineRowProps): ReactElement {
  const { t } = useTranslation('holidays');
  const { colors } = useTheme();
  const description = person.holidays.map(describeHoliday).join('; ') || t('depot.noHolidays');
  return (
    <View
      accessible
      role="img"
      aria-label={`${person.initials}: ${description}`}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      <Avatar initials={person.initials} size={AVATAR_SIZE} variant={person.isUser ? 'solid' : 'accent'} />
      <View style={styles.track}>
        {listMondays(month).map((date) => (
          <View key={date} style={[styles.gridLine, { left: getOffset(date), backgroundColor: colors.border }]} />
        ))}
        {layOutBars(person.holidays, getMonthRange(month)).map((bar, index) => (
          <Bar key={index} {...bar} />
        ))}
      </View>
    </View>
  );
});

/** The day numbers of the Mondays, aligned with the grid lines of the rows. */
export function TimelineAxis({ month }: { month: IsoMonth }): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {listMondays(month).map((date) => (
        <Text
          key={date}
          variant="footnote"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[styles.axisLabel, { left: getOffset(date) }]}
        >
          {formatDate(date, 'day')}
        </Text>
      ))}
    </View>
  );
}

export function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} aria-busy>
      {SKELETON_BAR_OFFSETS.map((marginLeft) => (
        <View key={marginLeft} style={[styles.row, { borderTopColor: colors.border }]}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
          <View style={[styles.skeletonBar, { marginLeft }]}>
            <Skeleton height={BAR_HEIGHT} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Bar({ range, status, labelPosition }: TimelineBar): ReactElement {
  const { colors } = useTheme();
  const width = toMonthShare(countDays(range), range.startDate);
  return (
    <View style={[styles.bar, { left: getOffset(range.startDate), width }]}>
      <View style={[styles.fill, { backgroundColor: colors.background.card }, getHolidayStyle(colors, status)]} />
      {labelPosition !== null && (
        <Text
          variant="footnote"
          weight="semibold"
          allowFontScaling={false}
          style={[styles[labelPosition], { color: colors.rotation.holiday.text }]}
        >
          {formatDayNumbers(range)}
        </Text>
      )}
    </View>
  );
}

function listMondays(month: IsoMonth): IsoDate[] {
  return listDates(getMonthRange(month)).filter((date) => getWeekday(date) === 1);
}

/** The distance from the start of the month to the start of `date`. */
function getOffset(date: IsoDate): DimensionValue {
  return toMonthShare(getDaysBetween(getMonthRange(getMonth(date)).startDate, date), date);
}

function toMonthShare(dayCount: number, dateInMonth: IsoDate): DimensionValue {
  return `${(100 * dayCount) / countDays(getMonthRange(getMonth(dateInMonth)))}%`;
}

/** "6–19", or "6" for one day. */
function formatDayNumbers({ startDate, endDate }: DateRange): string {
  const startText = formatDate(startDate, 'day');
  return startDate === endDate ? startText : `${startText}–${formatDate(endDate, 'day')}`;
}

const OUTSIDE_LABEL_WIDTH = 44;
const AXIS_LABEL_WIDTH = 24;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: TIMELINE_ROW_HEIGHT,
    marginHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: StyleSheet.hairlineWidth },
  bar: { position: 'absolute', height: BAR_HEIGHT, justifyContent: 'center' },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: radius.control },
  skeletonBar: { width: '32%' },
  inside: { textAlign: 'center' },
  after: { position: 'absolute', left: '100%', width: OUTSIDE_LABEL_WIDTH, paddingLeft: 2 },
  before: { position: 'absolute', right: '100%', width: OUTSIDE_LABEL_WIDTH, paddingRight: 2, textAlign: 'right' },
  axis: { height: 20, marginLeft: spacing.md + AVATAR_SIZE + spacing.sm, marginRight: spacing.md },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginLeft: -AXIS_LABEL_WIDTH / 2 },
});
