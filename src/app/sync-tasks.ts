import { renewToken } from '../services/account/token-renewal';
import { synchronizeAlarms } from '../services/alarms/alarm-sync';
import { markBackupDue } from '../services/backups/backup-due';
import { backUpIfDue } from '../services/backups/run-backup';
import { updateCalendarExport } from '../services/calendar-export/calendar-export';
import { synchronizeHolidays } from '../services/holiday-sync';
import { refreshReferenceTables, refreshTimetable } from '../services/reference-sync';
import { sendQueuedRequests } from '../services/request-sender';
import { refreshSchedules } from '../services/schedules/schedule-refresh';
import { synchronizeSharing, uploadSharedDays } from '../services/shared-days';
import { applyDeferredSwaps } from '../services/swaps/accepted-swaps';
import { cancelOffersOfChangedDays } from '../services/swaps/offer-cancellation';
import { synchronizeSwaps } from '../services/swaps/swap-sync';
import { synchronizeWidgets } from '../services/widgets/widget-sync';
import type { Account } from '../state/account';
import { removeOrphanedPhotoFiles } from '../state/photo-actions';
import { refreshPublicHolidays } from '../state/public-holidays';
import type { AppRuntime } from '../state/runtime';

/** A task is idempotent, does nothing costly when nothing is due, and keeps its own runs from overlapping. */
export type SyncTask = (account: Account, runtime: AppRuntime) => Promise<void>;

/** Derive their output from the store. They run after every store change and with every full synchronisation. */
export const DATA_CHANGE_TASKS: SyncTask[] = [
  synchronizeAlarms,
  synchronizeWidgets,
  updateCalendarExport,
  cancelOffersOfChangedDays,
  applyDeferredSwaps,
  uploadSharedDays,
  markBackupDue,
];

/** Run with every full synchronisation: at launch, on foreground, on reconnection and in background fetch. */
export const REFRESH_TASKS: SyncTask[] = [
  renewToken,
  refreshSchedules,
  refreshPublicHolidays,
  refreshReferenceTables,
  refreshTimetable,
  sendQueuedRequests,
  synchronizeSwaps,
  synchronizeHolidays,
  synchronizeSharing,
  removeOrphanedPhotoFiles,
  backUpIfDue,
];
