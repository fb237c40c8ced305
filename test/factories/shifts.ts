import { getRangeFrom, listDates } from '../../src/domain/dates';
import { createOverride, parseRotation } from './calendar';

/** An override from a roster cell: "06:00-14:00", "RD" or "SPARE". */
export function createCellOverride(date: string, cell: string) {
  return createOverride({ date, rotation: parseRotation(cell) });
}

/** Account options for `count` consecutive 07:00–15:00 shifts from 5 March 2026, and no other day. */
export function createDailyShifts(count: number) {
  const dates = listDates(getRangeFrom('2026-03-05', count));
  return { scheduleVersion: null, overrides: dates.map((date) => createCellOverride(date, '07:00-15:00')) };
}
