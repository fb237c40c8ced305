import { MINUTES_PER_HOUR } from '../../domain/dates';
import type { WorkingTimeLimits } from '../../domain/working-time-limits';

export type LimitName = keyof WorkingTimeLimits;

/** All values are minutes. The editor starts at `initial` while the limit is off. */
export type DurationField = { unit: 'minutes'; min: number; max: number; initial: number; presets: number[] };

export type DayCountField = { unit: 'days'; max: number };

export const REST_LIMIT_NAMES: LimitName[] = ['minHeadquartersRestMinutes', 'minAwayRestMinutes'];

export const OPTIONAL_LIMIT_NAMES: LimitName[] = [
  'maxShiftMinutes',
  'maxMinutesInSevenDays',
  'maxConsecutiveWorkDays',
  'maxConsecutiveNights',
  'minWeeklyRestMinutes',
];

const REST_FIELD = createDurationField({ min: 0, max: 24, initial: 12, presets: [8, 9, 11, 12, 14] });

export const LIMIT_FIELDS: Record<LimitName, DurationField | DayCountField> = {
  minHeadquartersRestMinutes: REST_FIELD,
  minAwayRestMinutes: REST_FIELD,
  maxShiftMinutes: createDurationField({ min: 1, max: 24, initial: 12, presets: [8, 9, 10, 12] }),
  maxMinutesInSevenDays: createDurationField({ min: 1, max: 168, initial: 48, presets: [40, 48, 60, 72] }),
  maxConsecutiveWorkDays: { unit: 'days', max: 21 },
  maxConsecutiveNights: { unit: 'days', max: 14 },
  minWeeklyRestMinutes: createDurationField({ min: 1, max: 96, initial: 36, presets: [24, 35, 36, 48] }),
};

function createDurationField(hours: Omit<DurationField, 'unit'>): DurationField {
  return {
    unit: 'minutes',
    min: hours.min * MINUTES_PER_HOUR,
    max: hours.max * MINUTES_PER_HOUR,
    initial: hours.initial * MINUTES_PER_HOUR,
    presets: hours.presets.map((preset) => preset * MINUTES_PER_HOUR),
  };
}
