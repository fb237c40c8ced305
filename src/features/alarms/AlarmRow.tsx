import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { IsoDate } from '../../domain/dates';
import { formatRelativeDate } from '../../shared/i18n/format-date';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { RowContainer } from '../../shared/ui/RowContainer';
import { Text } from '../../shared/ui/Text';
import { describeLeadTime, type DisplayedAlarm, listAlarmRemarks, willRing } from './alarm-display';
import { AlarmSwitch } from './AlarmSwitch';

type AlarmRowProps = { alarm: DisplayedAlarm; today: IsoDate; onSelectDate: (date: IsoDate) => void };

export const AlarmRow = memo(function AlarmRow({ alarm, today, onSelectDate }: AlarmRowProps): ReactElement {
  const { t } = useTranslation('alarms');
  const { date, rotation } = alarm;
  const isActive = willRing(alarm);
  const remarks = listAlarmRemarks(alarm).join(' · ');

  return (
    <View testID={alarm.id} style={styles.row}>
      <RowContainer onPress={() => onSelectDate(date)} style={styles.body}>
        <View style={styles.texts}>
          <Text
            variant="title"
            weight={isActive ? 'bold' : 'regular'}
            color={isActive ? 'primary' : 'secondary'}
            isTabular
            style={styles.time}
          >
            {alarm.fireTime}
          </Text>
          <View style={styles.labels}>
            <Text>{formatRelativeDate(date, today)}</Text>
            <Text variant="caption" color="secondary">
              {t('shift.start', { time: rotation.startTime })}
            </Text>
            {alarm.hasCustomLead && (
              <Text variant="caption" color="accent">
                {describeLeadTime(alarm.leadMinutes)}
              </Text>
            )}
            {remarks !== '' && (
              <Text variant="caption" weight="medium" color={alarm.problem === 'failed' ? 'danger' : 'warning'}>
                {remarks}
              </Text>
            )}
          </View>
        </View>
        <RotationBadge day={{ kind: 'shift', rotation }} />
      </RowContainer>
      <AlarmSwitch alarm={alarm} />
    </View>
  );
}, arePropsEqual);

/** Every change and every minute plans new alarm objects, nearly all with the same fields as before. */
function arePropsEqual(previous: AlarmRowProps, next: AlarmRowProps): boolean {
  return (
    shallow(previous.alarm, next.alarm) && previous.today === next.today && previous.onSelectDate === next.onSelectDate
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  body: { flex: 1, minHeight: 60, gap: spacing.sm, paddingRight: spacing.md },
  // On a narrow phone or with large text, the labels move under the time.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  // Bold and regular digits differ in width, and the labels stay aligned beside both.
  time: { minWidth: 74 },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
