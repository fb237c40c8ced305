import { useRef, useState } from 'react';

import type { WritableCalendar } from '../../platform/device-calendar';
import {
  type ExportOptions,
  type ExportResult,
  exportToCalendar,
  type ProgressListener,
  removeExportedEvents,
} from '../../services/calendar-export/calendar-export';
import { reportError } from '../../services/report-error';
import { useAccount } from '../../state/context';

export type ExportOperation =
  | { status: 'idle' }
  | { status: 'running'; completedCount: number; totalCount: number }
  | { status: 'exported'; calendarTitle: string; result: ExportResult }
  | { status: 'removed'; calendarTitle: string; removedCount: number }
  | { status: 'failed'; action: 'export' | 'removal' };

type ExportOperationControls = {
  operation: ExportOperation;
  startExport: (options: ExportOptions) => void;
  startRemoval: (calendar: WritableCalendar) => void;
};

/** Runs one export or removal at a time, and holds its progress and then its outcome. */
export function useExportOperation(): ExportOperationControls {
  const account = useAccount();
  const [operation, setOperation] = useState<ExportOperation>({ status: 'idle' });
  const isRunningRef = useRef(false);

  async function runOperation(
    action: 'export' | 'removal',
    execute: (onProgress: ProgressListener) => Promise<ExportOperation>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const showProgress: ProgressListener = (completedCount, totalCount) =>
      setOperation({ status: 'running', completedCount, totalCount });
    showProgress(0, 0);
    try {
      setOperation(await execute(showProgress));
    } catch (error) {
      reportError(error);
      setOperation({ status: 'failed', action });
    }
    isRunningRef.current = false;
  }

  return {
    operation,
    startExport: (options) =>
      void runOperation('export', async (onProgress) => ({
        status: 'exported',
        calendarTitle: options.calendarTitle,
        result: await exportToCalendar(account, options, onProgress),
      })),
    startRemoval: (calendar) =>
      void runOperation('removal', async (onProgress) => ({
        status: 'removed',
        calendarTitle: calendar.title,
        removedCount: await removeExportedEvents(account, calendar.id, onProgress),
      })),
  };
}
