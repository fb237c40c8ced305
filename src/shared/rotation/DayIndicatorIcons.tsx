import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { type DayIndicatorName, type DayIndicators, listIndicatorNames } from './day-indicators';

export const DAY_INDICATOR_ICONS: Record<DayIndicatorName, IconName> = {
  changed: 'edit-fill',
  swap: 'swap_horiz',
  restAway: 'hotel-fill',
  note: 'sticky_note_2-fill',
  photo: 'photo_camera-fill',
  tag: 'sell-fill',
};

type DayIndicatorIconsProps = { indicators: DayIndicators; size: number; fill: string };

export function DayIndicatorIcons({ indicators, size, fill }: DayIndicatorIconsProps): ReactElement | null {
  const names = listIndicatorNames(indicators);
  if (names.length === 0) return null;
  return (
    <View style={styles.icons}>
      {names.map((name) => (
        <Icon key={name} name={DAY_INDICATOR_ICONS[name]} size={size} fill={fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1 },
});
