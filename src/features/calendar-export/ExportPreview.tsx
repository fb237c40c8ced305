import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/dates';
import { isWorkingDay } from '../../domain/resolve-days';
import { formatDateRange } from '../../shared/i18n/format-date';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useResolvedDays } from '../../state/calendar-hooks';

export function ExportPreview({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation('calendarExport');
  const count = useResolvedDays(range).filter(isWorkingDay).length;
  return (
    <Card>
      <Text variant="caption" weight="semibold" color="accent">
        {formatDateRange(range, 'dayMonthYear')}
      </Text>
      <Text variant="title" isTabular>
        {t('preview.eventCount', { count })}
      </Text>
      <Text variant="caption" color="secondary">
        {t('preview.description')}
      </Text>
    </Card>
  );
}
