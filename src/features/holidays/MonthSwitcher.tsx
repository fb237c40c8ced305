import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, type IsoMonth } from '../../domain/dates';
import { formatMonth } from '../../shared/i18n/format-date';
import { IconButton } from '../../shared/ui/IconButton';
import { Text } from '../../shared/ui/Text';

export type MonthProps = { month: IsoMonth; onChangeMonth: (month: IsoMonth) => void };

export function MonthSwitcher({ month, onChangeMonth }: MonthProps): ReactElement {
  const { t } = useTranslation('holidays');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron_left"
        color="accent"
        label={t('previousMonth')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="heading" align="center" style={styles.title}>
        {formatMonth(month, 'withYear')}
      </Text>
      <IconButton
        icon="chevron_right"
        color="accent"
        label={t('nextMonth')}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
