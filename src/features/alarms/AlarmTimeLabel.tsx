import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { listAlarmRemarks, willRing } from './alarm-display';
import { useDayAlarm } from './use-alarms';

/** The fire time on the calendar's today card, until it has passed. */
export function AlarmTimeLabel({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('alarms');
  const alarm = useDayAlarm(date);
  if (alarm === null || alarm.status === 'passed') return null;

  const isActive = willRing(alarm);
  const color = isActive ? 'accent' : alarm.problem === null ? 'secondary' : 'warning';
  const title = alarm.status === 'disabled' ? t('day.off') : t('day.at', { time: alarm.fireTime });
  return (
    <View role="img" aria-label={[title, ...listAlarmRemarks(alarm)].join(', ')} style={styles.label}>
      <Icon name={isActive ? 'alarm' : 'alarm_off'} size={18} color={color} />
      <Text weight="semibold" color={color} isTabular maxFontSizeMultiplier={1.3}>
        {isActive ? alarm.fireTime : t('day.offShort')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
