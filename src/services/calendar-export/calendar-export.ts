import { shallow } from 'zustand/vanilla/shallow';

import { type ExportPeriod, getExportableRange, getExportRange } from '../../domain/calendar-export';
import { addDays, type DateRange, type IsoDate, listDates } from '../../domain/dates';
import { resolveDay } from '../../domain/resolve-days';
import type { CalendarEventDraft } from '../../platform/device-calendar';
import type { Account } from '../../state/account';
import { getToday, selectCalendarInputs } from '../../state/selectors';
import { calendarExportProperty, type CalendarExportRecord } from '../../storage/calendar-export';
import { readProperty, writeProperty } from '../../storage/properties';
import { createSerialQueue } from '../../storage/serial-queue';
import { createEventDraft, type ExportedEvent, isEventCurrent, listExportedEvents } from './calendar-events';
import { getDayOutputKey } from '../day-output-key';

export type ExportOptions = Pick<CalendarExportRecord, 'calendarId' | 'calendarTitle' | 'period' | 'isKeptUpdated'>;

/** `eventCount` is the number of working days in the period. */
export type ExportResult = Record<'eventCount' | 'addedCount' | 'updatedCount' | 'removedCount', number>;

export type ProgressListener = (completedCount: number, totalCount: number) => void;

type EventChange =
  | { kind: 'add'; draft: CalendarEventDraft }
  | { kind: 'update'; eventId: string; draft: CalendarEventDraft }
  | { kind: 'remove'; eventId: string };

/** An export also corrects existing events this far back, since a change is often recorded after the shift. */
const UPDATE_LOOKBACK_DAYS = 31;
const REMOVAL_LOOKBACK_DAYS = 3650;

const enqueueExport = createSerialQueue();

const exportedKeys = new WeakMap<Account, object>();

/** Repeating it updates the events in place. Choosing another calendar moves the export there. */
export function exportToCalendar(
  account: Account,
  options: ExportOptions,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  return enqueueExport(async () => {
    const previousRecord = await loadExportRecord(account);
    if (previousRecord !== null && previousRecord.calendarId !== options.calendarId) {
      const calendars = await account.platform.deviceCalendar.listWritableCalendars();
      const previousCalendar = calendars.find(({ id }) => id === previousRecord.calendarId);
      if (previousCalendar !== undefined) await removeEvents(account, previousCalendar.id, onProgress);
    }
    return runExport(account, options, onProgress);
  });
}

/** The data-change task: repeats the latest export when it is kept updated and the days have changed. */
export function updateCalendarExport(account: Account): Promise<void> {
  return enqueueExport(async () => {
    if (account.signal.aborted) return;
    const record = await loadExportRecord(account);
    if (!record?.isKeptUpdated || shallow(exportedKeys.get(account), getDayOutputKey(account))) return;

    try {
      if (await account.platform.deviceCalendar.hasPermission()) await runExport(account, record);
      else account.calendarExportStore.setState({ hasUpdateFailed: true });
    } catch (error) {
      account.calendarExportStore.setState({ hasUpdateFailed: true });
      throw error;
    }
  });
}

/** Applies to the latest export. Does nothing before the first one. */
export function setExportKeptUpdated(account: Account, isKeptUpdated: boolean): Promise<void> {
  return enqueueExport(async () => {
    const record = await loadExportRecord(account);
    if (record !== null) await saveExportRecord(account, { ...record, isKeptUpdated });
  });
}

/** Removes this account's events from `calendarId` and stops updating it. Resolves to the number removed. */
export function removeExportedEvents(
  account: Account,
  calendarId: string,
  onProgress?: ProgressListener,
): Promise<number> {
  return enqueueExport(async () => {
    // The record goes first, or an automatic update would restore the events of an interrupted removal.
    if ((await loadExportRecord(account))?.calendarId === calendarId) await saveExportRecord(account, null);
    return removeEvents(account, calendarId, onProgress);
  });
}

export async function loadExportRecord(account: Account): Promise<CalendarExportRecord | null> {
  const { calendarExportStore, deviceDatabase } = account;
  if (!calendarExportStore.getState().isLoaded) {
    calendarExportStore.setState({
      record: await readProperty(deviceDatabase, calendarExportProperty),
      isLoaded: true,
    });
  }
  return calendarExportStore.getState().record;
}

async function saveExportRecord(account: Account, record: CalendarExportRecord | null): Promise<void> {
  await writeProperty(account.deviceDatabase, calendarExportProperty, record);
  account.calendarExportStore.setState({ record, hasUpdateFailed: false });
}

async function runExport(
  account: Account,
  options: ExportOptions,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  const key = getDayOutputKey(account);
  exportedKeys.delete(account);
  const { changes, eventCount } = await planEventChanges(account, options.calendarId, options.period);
  await applyEventChanges(account, options.calendarId, changes, onProgress);
  await saveExportRecord(account, { ...options, eventCount, exportedAt: account.platform.clock.now() });
  exportedKeys.set(account, key);

  const countChanges = (kind: EventChange['kind']): number => changes.filter((change) => change.kind === kind).length;
  return {
    eventCount,
    addedCount: countChanges('add'),
    updatedCount: countChanges('update'),
    removedCount: countChanges('remove'),
  };
}

/** Adds events within `period` only. Earlier exports outside it are still corrected, so none shows an old shift. */
async function planEventChanges(
  account: Account,
  calendarId: string,
  period: ExportPeriod,
): Promise<{ changes: EventChange[]; eventCount: number }> {
  const today = getToday(account);
  const range = getExportRange(period, today);
  const searchRange = getSearchRange(today, UPDATE_LOOKBACK_DAYS);
  if (range.startDate < searchRange.startDate) searchRange.startDate = range.startDate;
  const events = await listExportedEvents(account, calendarId, searchRange);

  const inputs = selectCalendarInputs(account.store.getState());
  const periodDates = listDates(range);
  const dates = new Set([...periodDates, ...events.map(({ date }) => date)]);
  const draftsByDate = new Map(
    [...dates].map((date) => [date, createEventDraft(resolveDay(inputs, date), account.userId, inputs.timeZone)]),
  );
  return {
    changes: [...draftsByDate].flatMap(([date, draft]) =>
      planDayChanges(
        draft,
        events.filter((event) => event.date === date),
      ),
    ),
    eventCount: periodDates.filter((date) => draftsByDate.get(date) !== null).length,
  };
}

function planDayChanges(draft: CalendarEventDraft | null, events: ExportedEvent[]): EventChange[] {
  if (draft === null) return events.map(createRemoval);
  const [event, ...duplicates] = events;
  if (event === undefined) return [{ kind: 'add', draft }];
  const removals = duplicates.map(createRemoval);
  return isEventCurrent(event, draft) ? removals : [{ kind: 'update', eventId: event.id, draft }, ...removals];
}

function createRemoval(event: ExportedEvent): EventChange {
  return { kind: 'remove', eventId: event.id };
}

function getSearchRange(today: IsoDate, lookbackDayCount: number): DateRange {
  return { startDate: addDays(today, -lookbackDayCount), endDate: getExportableRange(today).endDate };
}

async function removeEvents(account: Account, calendarId: string, onProgress?: ProgressListener): Promise<number> {
  const events = await listExportedEvents(
    account,
    calendarId,
    getSearchRange(getToday(account), REMOVAL_LOOKBACK_DAYS),
  );
  await applyEventChanges(account, calendarId, events.map(createRemoval), onProgress);
  return events.length;
}

async function applyEventChanges(
  { platform: { deviceCalendar }, signal }: Account,
  calendarId: string,
  changes: EventChange[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, change] of changes.entries()) {
    if (signal.aborted) throw new Error(`The account closed after ${index} of ${changes.length} calendar changes`);
    if (change.kind === 'remove') await deviceCalendar.removeEvent(change.eventId);
    else await deviceCalendar.saveEvent(calendarId, change.kind === 'update' ? change.eventId : null, change.draft);
    onProgress?.(index + 1, changes.length);
  }
}
