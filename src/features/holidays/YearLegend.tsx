import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTile } from './DayTile';
import { Legend, LegendItem, SWATCH_SIZE } from './Legend';
import { DAY_CATEGORIES } from './year-days';

export function YearLegend(): ReactElement {
  const { t } = useTranslation(['holidays', 'common']);
  return (
    <Legend>
      {DAY_CATEGORIES.map((category) => (
        <LegendItem key={category} label={t(`year.legend.${category}`)}>
          <DayTile category={category} size={SWATCH_SIZE} />
        </LegendItem>
      ))}
      <LegendItem label={t('year.legend.publicHoliday')}>
        <DayTile category="rest" ring="publicHoliday" size={SWATCH_SIZE} />
      </LegendItem>
      <LegendItem label={t('common:dates.today')}>
        <DayTile category="rest" ring="today" size={SWATCH_SIZE} />
      </LegendItem>
    </Legend>
  );
}
