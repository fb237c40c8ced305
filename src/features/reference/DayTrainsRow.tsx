import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { getActualRotation } from '../../domain/resolve-days';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { RowContainer } from '../../shared/ui/RowContainer';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useDescribedTrainNumbers } from './timetable-hooks';

export function DayTrainsRow({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('reference');
  const navigation = useRootNavigation();
  const trainNumbers = useDescribedTrainNumbers(getActualRotation(useResolvedDay(date))?.description ?? '');
  if (trainNumbers.length === 0) return null;

  return (
    <RowContainer style={styles.row}>
      <Icon name="train" size={22} color="accent" />
      <ChipRow style={styles.chips}>
        {trainNumbers.map((trainNumber) => (
          <Chip
            key={trainNumber}
            label={trainNumber}
            trailingIcon="chevron_right"
            aria-label={t('train.openTimetable', { trainNumber })}
            onPress={() => navigation.navigate('Timetable', { trainNumber, date })}
          />
        ))}
      </ChipRow>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  chips: { flex: 1 },
});
