import type { calendarExport as english } from '../en/calendar-export';

export const calendarExport: typeof english = {};
