/** Null turns a limit off. */
export type WorkingTimeLimits = {
  minHeadquartersRestMinutes: number;
  minAwayRestMinutes: number;
  maxShiftMinutes: number | null;
  maxMinutesInSevenDays: number | null;
  maxConsecutiveWorkDays: number | null;
  maxConsecutiveNights: number | null;
  minWeeklyRestMinutes: number | null;
};

export const DEFAULT_WORKING_TIME_LIMITS: WorkingTimeLimits = {
  minHeadquartersRestMinutes: 720,
  minAwayRestMinutes: 720,
  maxShiftMinutes: null,
  maxMinutesInSevenDays: null,
  maxConsecutiveWorkDays: null,
  maxConsecutiveNights: null,
  minWeeklyRestMinutes: null,
};
