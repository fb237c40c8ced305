import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoMonth } from '../../domain/dates';
import { createPeriod, type Period } from '../../domain/period';
import { sharePeriodCsv } from '../../services/csv-export/share-period-csv';
import { reportError } from '../../services/report-error';
import { Banner } from '../../shared/ui/Banner';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAccount } from '../../state/context';
import { useTotalsInputs } from '../../state/pay-hooks';
import { formatPeriod } from './totals/figure-texts';

const PERIOD_ICONS = { month: 'calendar_month', year: 'bar_chart' } as const;

export function ExportButton({ month }: { month: IsoMonth }): ReactElement {
  const { t } = useTranslation('summary');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="ios_share" label={t('export.title')} color="primary" onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={t('export.title')} onClose={closeSheet}>
        <ExportOptions month={month} onExported={closeSheet} />
      </BottomSheet>
    </>
  );
}

/** The sheet stays open under the share sheet, because iOS cannot present from a modal that is being dismissed. */
function ExportOptions({ month, onExported }: { month: IsoMonth; onExported: () => void }): ReactElement {
  const { t } = useTranslation('summary');
  const account = useAccount();
  const inputs = useTotalsInputs();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  async function exportPeriod(period: Period): Promise<void> {
    const { entries, user } = account.store.getState();
    setStatus('exporting');
    try {
      const now = account.platform.clock.now();
      await sharePeriodCsv(account, period, { inputs, entries, currency: user.depot.currency, now });
      onExported();
    } catch (error) {
      reportError(error);
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && <Banner variant="danger" message={t('export.failed')} />}
      <RowGroup>
        {[createPeriod('month', month), createPeriod('year', month)].map((period) => (
          <ListRow
            key={period.kind}
            icon={PERIOD_ICONS[period.kind]}
            title={formatPeriod(period)}
            subtitle={t('export.subtitle')}
            isDisabled={status === 'exporting'}
            onPress={() => void exportPeriod(period)}
          />
        ))}
      </RowGroup>
    </>
  );
}
