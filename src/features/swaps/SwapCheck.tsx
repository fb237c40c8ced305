import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { checkRotationChange, hasWarning } from '../../domain/day-checks';
import { isTimedRotation, type Rotation } from '../../domain/rotation';
import { DayCheckBanners } from '../../shared/rotation/DayCheckBanners';
import { spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';

/** The user's own rest and limit check with `rotation` on `date`. */
export function SwapCheck({ date, rotation }: { date: IsoDate; rotation: Rotation }): ReactElement | null {
  const { t } = useTranslation('swaps');
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const check = useMemo(
    () => checkRotationChange(inputs, { date, rotation }, limits),
    [inputs, date, rotation, limits],
  );

  if (hasWarning(check)) return <DayCheckBanners date={date} check={check} timeZone={inputs.timeZone} />;
  if (!isTimedRotation(rotation)) return null;
  return (
    <View style={styles.result}>
      <Icon name="check_circle" size={18} color="accent" />
      <Text variant="caption" color="secondary" style={styles.text}>
        {t('warning.none')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
