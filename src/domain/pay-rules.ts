import type { ClockTime, IsoDate } from './dates';

export type AllowanceUnit =
  'worked-day' | 'rest-away' | 'night-hour' | 'overtime-hour' | 'public-holiday-worked' | 'rest-day-worked';

/** `rate` is in minor currency units for one `unit`. */
export type Allowance = { id: string; name: string; unit: AllowanceUnit; rate: number; isTaxable: boolean };

export type PayRules = {
  validFrom: IsoDate;
  nightStart: ClockTime;
  nightEnd: ClockTime;
  dailyMinutes: number;
  allowances: Allowance[];
  /** Hundredths of a percent: 1500 is 15%. */
  withholdingBasisPoints: number;
};
