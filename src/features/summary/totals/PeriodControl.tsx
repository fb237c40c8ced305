import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, type IsoMonth, MONTHS_PER_YEAR } from '../../../domain/dates';
import { createPeriod, type Period } from '../../../domain/period';
import { formatMonth } from '../../../shared/i18n/format-date';
import { spacing } from '../../../shared/theme/tokens';
import { IconButton } from '../../../shared/ui/IconButton';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { formatPeriod } from './figure-texts';

type PeriodControlProps = {
  kind: Period['kind'];
  month: IsoMonth;
  onChangeKind: (kind: Period['kind']) => void;
  onChangeMonth: (month: IsoMonth) => void;
};

export function PeriodControl({ kind, month, onChangeKind, onChangeMonth }: PeriodControlProps): ReactElement {
  const { t } = useTranslation('summary');
  const monthStep = kind === 'year' ? MONTHS_PER_YEAR : 1;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron_left"
        color="accent"
        label={t(`period.previous.${kind}`)}
        onPress={() => onChangeMonth(addMonths(month, -monthStep))}
      />
      <SegmentedControl
        label={t('period.label')}
        options={[
          { value: 'year', label: formatPeriod(createPeriod('year', month)) },
          { value: 'month', label: formatMonth(month) },
        ]}
        value={kind}
        onChange={onChangeKind}
        style={styles.segments}
      />
      <IconButton
        icon="chevron_right"
        color="accent"
        label={t(`period.next.${kind}`)}
        onPress={() => onChangeMonth(addMonths(month, monthStep))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  segments: { flex: 1 },
});
