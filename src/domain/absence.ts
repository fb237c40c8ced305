import type { DateRange } from './dates';

export type Absence = DateRange & {
  id: string;
  code: string;
  /** The code's label when the absence was recorded. */
  label: string;
  /** Length of a partial absence, which covers one day. Null for full days. */
  minutes: number | null;
};
