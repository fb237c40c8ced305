import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ExportPeriod, type ExportRangeError, getExportRange } from '../../domain/calendar-export';
import { DateField } from '../../shared/ui/DateTimeField';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import { useToday } from '../../state/clock-hooks';

const DAYS_PER_YEAR = 365;
const PERIOD_CHOICES = [30, 90, 180, DAYS_PER_YEAR, 'fixed'] as const;

type PeriodChoice = number | 'fixed';

type PeriodRowsProps = {
  period: ExportPeriod;
  error: ExportRangeError | null;
  onChange: (period: ExportPeriod) => void;
};

export function PeriodRows({ period, error, onChange }: PeriodRowsProps): ReactElement {
  const { t } = useTranslation('calendarExport');
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const currentChoice = period.kind === 'fixed' ? 'fixed' : period.dayCount;

  function getLabel(choice: PeriodChoice): string {
    if (choice === 'fixed') return t('period.fixed');
    return choice === DAYS_PER_YEAR ? t('period.year') : t('period.days', { count: choice });
  }

  function selectChoice(choice: PeriodChoice): void {
    onChange(
      choice === 'fixed' ? { kind: 'fixed', ...getExportRange(period, today) } : { kind: 'rolling', dayCount: choice },
    );
  }

  return (
    <>
      <ListRow
        icon="date_range"
        title={t('period.title')}
        value={getLabel(currentChoice)}
        onPress={() => setIsSheetVisible(true)}
      />
      {period.kind === 'fixed' && (
        <>
          <DateField
            variant="row"
            rowIcon="today"
            label={t('period.startDate')}
            value={period.startDate}
            error={error === 'tooEarly' ? t('period.tooEarly') : undefined}
            onChange={(startDate) => onChange({ ...period, startDate })}
          />
          <DateField
            variant="row"
            rowIcon="today"
            label={t('period.endDate')}
            value={period.endDate}
            error={error === null || error === 'tooEarly' ? undefined : t(`period.${error}`)}
            onChange={(endDate) => onChange({ ...period, endDate })}
          />
        </>
      )}
      <OptionSheet<PeriodChoice>
        isVisible={isSheetVisible}
        title={t('period.title')}
        options={PERIOD_CHOICES.map((value) => ({ value, label: getLabel(value) }))}
        value={currentChoice}
        onSelect={selectChoice}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
