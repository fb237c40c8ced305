import type { IsoDate } from './dates';

export type AccountingEntry = {
  id: string;
  date: IsoDate;
  type: 'overtime' | 'allowance' | 'deduction' | 'other';
  /** Minor currency units, positive for a deduction too. */
  amount: number;
  minutes: number | null;
  label: string;
  isTaxable: boolean;
};
