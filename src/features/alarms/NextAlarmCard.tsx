import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMinutesBetween } from '../../domain/dates';
import { describeShiftStart } from '../../services/alarms/alarm-notifications';
import { formatRelativeDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useNow, useToday } from '../../state/clock-hooks';
import { type DisplayedAlarm, formatCountdown, willRing } from './alarm-display';

/** `alarm` is null when every alarm is off or has passed. Only an alarm that will ring gets the accent colour. */
export function NextAlarmCard({ alarm }: { alarm: DisplayedAlarm | null }): ReactElement {
  const { t } = useTranslation('alarms');
  const navigation = useRootNavigation();
  const now = useNow();
  const today = useToday();

  if (alarm === null) {
    return (
      <Card style={styles.card}>
        <Text variant="subtitle">{t('next.none')}</Text>
        <Text color="secondary">{t('next.noneMessage')}</Text>
      </Card>
    );
  }

  const isActive = willRing(alarm);
  const color = isActive ? 'onAccent' : 'secondary';
  const duration = formatCountdown(getMinutesBetween(now, alarm.fireAt));
  return (
    <Card
      testID="next-alarm"
      variant={isActive ? 'accent' : 'default'}
      onPress={() => navigation.navigate('DayDetail', { date: alarm.date })}
    >
      <Text variant="caption" weight="semibold" color={isActive ? 'onAccent' : 'warning'}>
        {isActive ? t('next.title', { duration }) : t('next.silentTitle')}
      </Text>
      <Text variant="display" color={color} isTabular>
        {alarm.fireTime}
      </Text>
      <Text color={color}>{`${formatRelativeDate(alarm.date, today)} · ${describeShiftStart(alarm)}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
