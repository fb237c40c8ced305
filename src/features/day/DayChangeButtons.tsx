import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { useAccountState } from '../../state/context';
import { useRestorePlan } from './use-restore-plan';

export function DayChangeButtons({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('day');
  const navigation = useRootNavigation();
  const override = useAccountState((state) => state.overridesByDate.get(date));
  const restorePlan = useRestorePlan();
  return (
    <View style={styles.row}>
      <Button
        icon="edit"
        label={t(override ? 'editChange' : 'recordChange')}
        onPress={() => navigation.navigate('RecordChange', { date })}
        style={styles.button}
      />
      {override && (
        <Button
          variant="secondary"
          icon="history"
          label={t('restorePlan')}
          onPress={() => restorePlan(override)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The buttons stack on a phone that is too narrow for both labels.
  button: { flexGrow: 1, minWidth: '48%' },
});
