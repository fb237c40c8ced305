import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tallyAbsences } from '../../../domain/totals';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Badge } from '../../../shared/ui/Badge';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { formatDaysAndMinutes } from './figure-texts';
import { getDisplayedTotals, type PeriodReport } from './period-report';

export function AbsenceTallies({ report }: { report: PeriodReport }): ReactElement | null {
  const { t } = useTranslation('summary');
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const tallies = tallyAbsences(getDisplayedTotals(report).days);
  if (tallies.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('absencesByCode')} />
      <RowGroup>
        {tallies.map(({ code, label, dayCount, partialMinutes }) => (
          <ListRow
            key={code}
            leading={<Badge label={code} colors={colors.rotation.absence} />}
            title={label}
            value={formatDaysAndMinutes(dayCount, partialMinutes)}
            valueVariant="strong"
            onPress={() =>
              navigation.navigate('FigureDays', { period: report.period, figure: 'absences', absenceCode: code })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
