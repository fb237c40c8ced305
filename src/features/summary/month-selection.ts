import { createStore, type StoreApi, useStore } from 'zustand';

import { getMonth, type IsoMonth } from '../../domain/dates';
import { useToday } from '../../state/clock-hooks';

/**
 * The month that the Summary screen and its header share. Null follows the current month. It is a store because a
 * change of header options would render the whole tab navigator again.
 */
export type MonthStore = StoreApi<IsoMonth | null>;

export function createMonthStore(): MonthStore {
  return createStore<IsoMonth | null>(() => null);
}

export function useSelectedMonth(store: MonthStore): IsoMonth {
  const today = useToday();
  return useStore(store) ?? getMonth(today);
}
