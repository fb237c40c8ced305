import type { DateRange } from './dates';

export type Holiday = DateRange & {
  id: string;
  status: 'planned' | 'confirmed';
  sharedWithDepot: boolean;
  /** A UUID that the client generates for each edit. */
  revision: string;
};
