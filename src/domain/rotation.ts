import type { ClockTime, IsoDate } from './dates';

export type RestType = 'headquarters' | 'away' | 'none';

/** One day's service. A working day with null times is a spare day. Absent text is an empty string. */
export type Rotation = {
  code: string;
  startTime: ClockTime | null;
  startPlace: string;
  endTime: ClockTime | null;
  endPlace: string;
  endsNextDay: boolean;
  description: string;
  restType: RestType;
  isRestDay: boolean;
};

export type DayOverride = {
  date: IsoDate;
  rotation: Rotation;
  reason: string;
  /** The accepted swap offer that wrote this override. */
  swapId: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
};
