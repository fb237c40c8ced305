import type { TimetablePublication } from '../storage/timetable';

export type TimetableState = {
  /** Null before the first complete download. */
  publication: TimetablePublication | null;
  download: { status: 'idle' } | { status: 'running'; fraction: number } | { status: 'failed'; error: unknown };
};
