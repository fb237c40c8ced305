import { type DateRange, expandRange, getRangeFrom, isIsoDate, type IsoDate } from './dates';

/** A rolling period starts today, so it moves forward with each update. */
export type ExportPeriod = { kind: 'rolling'; dayCount: number } | ({ kind: 'fixed' } & DateRange);

export type ExportRangeError = 'endBeforeStart' | 'tooEarly' | 'tooLate';

const MAX_DISTANCE_DAYS = 730;

export function getExportRange(period: ExportPeriod, today: IsoDate): DateRange {
  if (period.kind === 'rolling') return getRangeFrom(today, period.dayCount);
  return { startDate: period.startDate, endDate: period.endDate };
}

/** Two years to either side of `today`. */
export function getExportableRange(today: IsoDate): DateRange {
  return expandRange({ startDate: today, endDate: today }, MAX_DISTANCE_DAYS);
}

export function validateExportRange({ startDate, endDate }: DateRange, today: IsoDate): ExportRangeError | null {
  const exportableRange = getExportableRange(today);
  if (endDate < startDate) return 'endBeforeStart';
  if (startDate < exportableRange.startDate) return 'tooEarly';
  return endDate > exportableRange.endDate ? 'tooLate' : null;
}

/** "[turnout:5f1c09ab:2026-03-04]". The user's part keeps two people's events apart in a shared calendar. */
export function formatEventMarker(userId: string, date: IsoDate): string {
  return `[turnout:${userId.slice(-8)}:${date}]`;
}

/** The date in the marker of `userId`, or null when `notes` has no such marker. */
export function parseEventMarker(userId: string, notes: string): IsoDate | null {
  const [marker, date = ''] = /\[turnout:\w+:(\d{4}-\d{2}-\d{2})\]/.exec(notes) ?? [];
  return isIsoDate(date) && marker === formatEventMarker(userId, date) ? date : null;
}
