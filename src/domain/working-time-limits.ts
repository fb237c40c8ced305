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

export const WORKING_TIME_PRESET_NAMES = ['default', 'eu-cross-border', 'uk-rail'] as const;

export type WorkingTimePresetName = (typeof WORKING_TIME_PRESET_NAMES)[number];

export const WORKING_TIME_PRESETS: Record<WorkingTimePresetName, WorkingTimeLimits> = {
  default: DEFAULT_WORKING_TIME_LIMITS,
  // Directive 2005/47/EC.
  'eu-cross-border': { ...DEFAULT_WORKING_TIME_LIMITS, minAwayRestMinutes: 8 * 60, minWeeklyRestMinutes: 36 * 60 },
  'uk-rail': {
    ...DEFAULT_WORKING_TIME_LIMITS,
    maxShiftMinutes: 12 * 60,
    maxMinutesInSevenDays: 72 * 60,
    maxConsecutiveWorkDays: 13,
  },
};

/** Null when `limits` differ from every preset. */
export function findWorkingTimePreset(limits: WorkingTimeLimits): WorkingTimePresetName | null {
  const fields = Object.keys(DEFAULT_WORKING_TIME_LIMITS) as (keyof WorkingTimeLimits)[];
  return (
    WORKING_TIME_PRESET_NAMES.find((name) =>
      fields.every((field) => WORKING_TIME_PRESETS[name][field] === limits[field]),
    ) ?? null
  );
}
