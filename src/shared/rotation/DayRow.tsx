import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../i18n/format-date';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { RowContainer } from '../ui/RowContainer';
import { Text } from '../ui/Text';
import type { DayIndicators } from './day-indicators';
import { describeDay, formatPlaces, getDayTitle } from './day-texts';
import { DayIndicatorIcons } from './DayIndicatorIcons';
import type { DisplayDay } from './display-day';
import { RotationBadge } from './RotationBadge';

type DayRowProps = {
  date: IsoDate;
  day: DisplayDay;
  /** Replaces the places, e.g. with the text that a search matched. */
  subtitle?: string;
  /** A figure at the end of the row, such as a duration or an amount. */
  value?: string;
  indicators?: DayIndicators;
  hasConflict?: boolean;
  isToday?: boolean;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function DayRow({
  date,
  day,
  subtitle,
  value,
  indicators,
  hasConflict = false,
  isToday = false,
  trailing,
  onPress,
}: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const detail = subtitle ?? ('rotation' in day ? formatPlaces(day.rotation) : '');
  const remarks = [isToday ? t('dates.today') : '', detail, value ?? ''];
  const label = onPress && describeDay(date, day, { indicators, hasConflict, remarks });

  return (
    <RowContainer aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.date}>
        <Text variant="footnote" color={isToday ? 'accent' : 'secondary'} maxFontSizeMultiplier={1.3}>
          {isToday ? t('dates.today') : formatDate(date, 'weekday')}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color={isToday ? 'accent' : 'primary'}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, 'dayMonth')}
        </Text>
      </View>
      <RotationBadge day={day} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text weight={day.kind === 'shift' ? 'semibold' : 'regular'} isTabular>
            {getDayTitle(day)}
          </Text>
          {detail ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {indicators && <DayIndicatorIcons indicators={indicators} size={14} fill={colors.text.secondary} />}
        {hasConflict && <Icon name="warning-fill" size={18} color="danger" />}
        {value ? (
          <Text weight="semibold" isTabular>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, gap: 10 },
  date: { minWidth: 50 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
