import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { DateField } from '../../shared/ui/DateTimeField';
import { RowGroup } from '../../shared/ui/RowGroup';

export function DateRow({ date, onChange }: { date: IsoDate; onChange: (date: IsoDate) => void }): ReactElement {
  const { t } = useTranslation('reference');
  return (
    <RowGroup>
      <DateField variant="row" label={t('date')} value={date} onChange={onChange} />
    </RowGroup>
  );
}
