import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type ExportPeriod, getExportRange, validateExportRange } from '../../domain/calendar-export';
import type { WritableCalendar } from '../../platform/device-calendar';
import { setExportKeptUpdated, updateCalendarExport } from '../../services/calendar-export/calendar-export';
import { reportError } from '../../services/report-error';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useToday } from '../../state/clock-hooks';
import { useAccount } from '../../state/context';
import { CalendarPickerRow } from './CalendarPickerRow';
import { ExportPreview } from './ExportPreview';
import { ExportStatus } from './ExportStatus';
import { PeriodRows } from './PeriodRows';
import { useExportOperation } from './use-export-operation';

const DEFAULT_PERIOD: ExportPeriod = { kind: 'rolling', dayCount: 90 };

type ExportFormProps = { calendars: WritableCalendar[]; defaultCalendar: WritableCalendar };

export function ExportForm({ calendars, defaultCalendar }: ExportFormProps): ReactElement {
  const { t } = useTranslation(['calendarExport', 'common']);
  const account = useAccount();
  const today = useToday();
  const confirm = useConfirm();
  const runWrite = useRunWrite();
  const record = useStore(account.calendarExportStore, (status) => status.record);
  const { operation, startExport, startRemoval } = useExportOperation();
  const [calendarId, setCalendarId] = useState(record?.calendarId);
  const [period, setPeriod] = useState(record?.period ?? DEFAULT_PERIOD);
  const [isKeptUpdated, setIsKeptUpdated] = useState(record?.isKeptUpdated ?? true);

  const calendar = calendars.find(({ id }) => id === calendarId) ?? defaultCalendar;
  const previousCalendar = calendars.find(({ id }) => id === record?.calendarId && id !== calendar.id);
  const range = getExportRange(period, today);
  const rangeError = validateExportRange(range, today);
  const isRunning = operation.status === 'running';

  /** The switch applies to an existing export at once, without exporting again. */
  function changeKeptUpdated(value: boolean): void {
    setIsKeptUpdated(value);
    runWrite(async () => {
      await setExportKeptUpdated(account, value);
      await updateCalendarExport(account).catch(reportError);
    });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removal.title', { calendar: calendar.title }),
      message: t('removal.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) startRemoval(calendar);
  }

  const footer = (
    <>
      <ExportStatus operation={operation} />
      <Button
        label={t('export')}
        isLoading={isRunning}
        isDisabled={rangeError !== null}
        onPress={() => startExport({ calendarId: calendar.id, calendarTitle: calendar.title, period, isKeptUpdated })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <RowGroup>
        <CalendarPickerRow calendars={calendars} value={calendar} onChange={setCalendarId} />
        <PeriodRows period={period} error={rangeError} onChange={setPeriod} />
        <SwitchRow
          icon="sync"
          title={t('keepUpdated.title')}
          subtitle={t('keepUpdated.description')}
          value={isKeptUpdated}
          isDisabled={isRunning}
          onChange={changeKeptUpdated}
        />
      </RowGroup>
      {previousCalendar && <Banner icon="info" message={t('moveNotice', { calendar: previousCalendar.title })} />}
      {rangeError === null && <ExportPreview range={range} />}
      <RowGroup>
        <ListRow
          variant="danger"
          icon="delete"
          title={t('removal.action')}
          isDisabled={isRunning}
          onPress={() => void confirmRemoval()}
        />
      </RowGroup>
    </Screen>
  );
}
