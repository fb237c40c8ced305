import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addMonths, getMonth, getMonthRange, getYear, type IsoMonth } from '../../domain/dates';
import { resolveDay } from '../../domain/resolve-days';
import { formatMonth } from '../../shared/i18n/format-date';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import type { CalendarSource } from './calendar-day';

/** Points at font scale 1. A narrower window cannot fit "September 2026" beside the header's three buttons. */
const MIN_FULL_NAME_WIDTH = 375;
const MAX_FONT_SCALE = 1.2;

type MonthTitleProps = {
  month: IsoMonth;
  source: CalendarSource;
  onPress: () => void;
  onChangeMonth: (month: IsoMonth) => void;
};

/** The month and its rotation week. Its accessibility actions change the month without a swipe. */
export function MonthTitle({ month, source, onPress, onChangeMonth }: MonthTitleProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { width, fontScale } = useWindowDimensions();
  const isCurrentMonth = month === getMonth(source.today);
  const { planned } = resolveDay(source.inputs, isCurrentMonth ? source.today : getMonthRange(month).startDate);
  const rotationWeek =
    planned &&
    t(isCurrentMonth ? 'rotationWeek' : 'firstRotationWeek', {
      week: planned.weekIndex + 1,
      weekCount: planned.weekCount,
    });

  return (
    <Touchable
      aria-label={t('chooseMonth', {
        month: [formatMonth(month, 'withYear'), rotationWeek].filter(Boolean).join(', '),
      })}
      accessibilityActions={[
        { name: 'previousMonth', label: t('previousMonth') },
        { name: 'nextMonth', label: t('nextMonth') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChangeMonth(addMonths(month, nativeEvent.actionName === 'nextMonth' ? 1 : -1))
      }
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.title}>
        <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {formatMonth(month, width / fontScale < MIN_FULL_NAME_WIDTH ? 'short' : 'long')}{' '}
          <Text variant="title" weight="regular" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getYear(month)}
          </Text>
        </Text>
        <Icon name="keyboard_arrow_down" size={20} color="secondary" />
      </View>
      {rotationWeek && (
        <Text variant="footnote" weight="semibold" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {rotationWeek}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
