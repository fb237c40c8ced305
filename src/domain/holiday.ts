import type { DateRange, IsoDate } from './dates';

export type Holiday = DateRange & {
  id: string;
  status: 'planned' | 'confirmed';
  sharedWithDepot: boolean;
  /** The server's revision, or 0 before the first upload. */
  revision: number;
};

export type PublicHoliday = { date: IsoDate; name: string };
