import type { ClockTime, IsoDate } from './dates';

export const ALLOWANCE_UNITS = [
  'worked-day',
  'rest-away',
  'night-hour',
  'overtime-hour',
  'public-holiday-worked',
  'rest-day-worked',
] as const;

export type AllowanceUnit = (typeof ALLOWANCE_UNITS)[number];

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

/** In force until the `validFrom` of the user's first rules. */
export const DEFAULT_PAY_RULES: PayRules = {
  validFrom: '1970-01-01',
  nightStart: '22:00',
  nightEnd: '06:00',
  dailyMinutes: 480,
  allowances: [],
  withholdingBasisPoints: 0,
};

/** The rules with the latest `validFrom` on or before `date`. `payRules` may be in any order. */
export function getPayRulesOn(payRules: readonly PayRules[], date: IsoDate): PayRules {
  return payRules.reduce(
    (effective, rules) => (rules.validFrom <= date && rules.validFrom >= effective.validFrom ? rules : effective),
    DEFAULT_PAY_RULES,
  );
}

export function hasRates(rules: PayRules): boolean {
  return rules.allowances.length > 0 || rules.withholdingBasisPoints > 0;
}

export function isHourlyUnit(unit: AllowanceUnit): boolean {
  return unit === 'night-hour' || unit === 'overtime-hour';
}
