import { useMemo } from 'react';

import { getEntitlementDays } from '../../domain/entitlement';
import { calculateLeaveBalance, type LeaveBalance } from '../../domain/leave';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';

/** Null until the user has set an entitlement for `year` or an earlier year. */
export function useEntitlementDays(year: number): number | null {
  return useAccountState((state) => getEntitlementDays(state.settings.leaveEntitlements, year));
}

export function useLeaveBalance(year: number): LeaveBalance {
  const inputs = useCalendarInputs();
  const entitlementDays = useEntitlementDays(year);
  return useMemo(() => calculateLeaveBalance(inputs, year, entitlementDays ?? 0), [inputs, year, entitlementDays]);
}
