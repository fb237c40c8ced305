import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../shared/ui/Chip';

const MIN_CHIP_COUNT = 10;
const CHIP_COUNT_AFTER_SELECTION = 3;

type YearChipsProps = { firstYear: number; year: number; onChange: (year: number) => void };

/** The row grows as later years are selected, so every year can be reached. */
export function YearChips({ firstYear, year, onChange }: YearChipsProps): ReactElement {
  const { t } = useTranslation('holidays');
  const length = Math.max(MIN_CHIP_COUNT, year - firstYear + 1 + CHIP_COUNT_AFTER_SELECTION);
  return (
    <View role="radiogroup" aria-label={t('year.choose')}>
      <ChipRow variant="scroll">
        {Array.from({ length }, (_, index) => firstYear + index).map((chipYear) => (
          <Chip
            key={chipYear}
            label={String(chipYear)}
            isSelected={chipYear === year}
            onPress={() => onChange(chipYear)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
