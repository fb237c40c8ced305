import { formatDuration } from '../../../shared/i18n/format-number';
import { joinDetails } from '../../../shared/i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../../domain/dates';
import { useAccountState } from '../../../state/context';
import { EntryRow } from '../accounting/accounting-rows';

export function DayEntryRows({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('pay');
  const entries = useAccountState((state) => state.entries).filter((entry) => entry.date === date);
  return (
    <>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          icon="receipt_long"
          entry={entry}
          subtitle={joinDetails([
            entry.minutes !== null && formatDuration(entry.minutes),
            entry.isTaxable && t('taxable'),
          ])}
        />
      ))}
    </>
  );
}
