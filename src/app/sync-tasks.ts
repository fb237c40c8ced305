import { markBackupDue } from '../services/backups/backup-due';
import { backUpIfDue } from '../services/backups/run-backup';
import { refreshSchedules } from '../services/schedules/schedule-refresh';
import { refreshPublicHolidays } from '../state/public-holidays';
import { synchronizeAlarms } from '../services/alarms/alarm-sync';
import { updateCalendarExport } from '../services/calendar-export/calendar-export';
import { applyDeferredSwaps } from '../services/swaps/accepted-swaps';
import { synchronizeHolidays } from '../services/holiday-sync';
import { cancelOffersOfChangedDays } from '../services/swaps/offer-cancellation';
import { refreshReferenceTables, refreshTimetable } from '../services/reference-sync';
import { sendQueuedRequests } from '../services/request-sender';
import { synchronizeSharing, uploadSharedDays } from '../services/shared-days';
import { synchronizeSwaps } from '../services/swaps/swap-sync';
import { renewToken } from '../services/account/token-renewal';
import { synchronizeWidgets } from '../services/widgets/widget-sync';
import type { Account } from '../state/account';
import { removeOrphanedPhotoFiles } from '../state/photo-actions';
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
