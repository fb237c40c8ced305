import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth } from '../../domain/dates';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useHeaderAction } from '../../shared/navigation/use-header-action';
import { spacing } from '../../shared/theme/tokens';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useToday } from '../../state/clock-hooks';
import { DepotView } from './DepotView';
import { PlanView } from './PlanView';

const VIEW_NAMES = ['plan', 'depot'] as const;

export function HolidaysScreen({ navigation }: RootScreenProps<'Holidays'>): ReactElement {
  const { t } = useTranslation('holidays');
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('plan');
  const [month, setMonth] = useState(getMonth(useToday()));

  useHeaderAction({ icon: 'add', label: t('add'), onPress: () => navigation.navigate('HolidayForm', { month }) });

  return (
    <Screen variant="fixed">
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('views.label')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </View>
      {viewName === 'plan' ? (
        <PlanView month={month} onChangeMonth={setMonth} />
      ) : (
        <DepotView month={month} onChangeMonth={setMonth} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
