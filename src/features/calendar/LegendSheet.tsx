import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { capitalizeText } from '../../shared/i18n/capitalize-text';
import { DAY_INDICATOR_NAMES } from '../../shared/rotation/day-indicators';
import { DAY_INDICATOR_ICONS } from '../../shared/rotation/DayIndicatorIcons';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Divider } from '../../shared/ui/Divider';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { DAY_HINT_ICONS, DAY_HINTS } from './day-hints';

const BANDS = ['early', 'day', 'late', 'night'] as const;
const SYMBOL_SIZE = 20;

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { colors } = useTheme();
  return (
    <BottomSheet isVisible title={t('legend.title')} onClose={onClose}>
      {BANDS.map((band) => (
        <LegendItem key={band} label={t(`legend.bands.${band}`)}>
          <View style={[styles.swatch, { backgroundColor: colors.rotation[band].background }]} />
        </LegendItem>
      ))}
      <Divider />
      <LegendItem label={t('common:rotation.conflict')}>
        <View style={[styles.bar, { backgroundColor: colors.danger.default }]} />
      </LegendItem>
      {DAY_INDICATOR_NAMES.map((name) => (
        <LegendItem key={name} label={t(`common:rotation.indicators.${name}`)}>
          <Icon name={DAY_INDICATOR_ICONS[name]} size={SYMBOL_SIZE} />
        </LegendItem>
      ))}
      <Divider />
      <LegendItem label={t('legend.publicHoliday')}>
        <Icon name="flag" size={SYMBOL_SIZE} color="danger" />
      </LegendItem>
      {DAY_HINTS.map((hint) => (
        <LegendItem key={hint} label={t(`hints.${hint}`)}>
          <Icon {...DAY_HINT_ICONS[hint]} size={SYMBOL_SIZE} />
        </LegendItem>
      ))}
    </BottomSheet>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <Text style={styles.label}>{capitalizeText(label)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  swatch: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderRadius: radius.cell },
  bar: { width: SYMBOL_SIZE, height: 3 },
});
