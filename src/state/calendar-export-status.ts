import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarExportRecord } from '../storage/calendar-export';

export type CalendarExportStatus = {
  /** False until `record` has been read from the device database. */
  isLoaded: boolean;
  /** Null before the first export and after a removal. */
  record: CalendarExportRecord | null;
  /** True when the latest automatic update did not finish. */
  hasUpdateFailed: boolean;
};

export function createCalendarExportStore(): StoreApi<CalendarExportStatus> {
  return createStore<CalendarExportStatus>(() => ({ isLoaded: false, record: null, hasUpdateFailed: false }));
}
