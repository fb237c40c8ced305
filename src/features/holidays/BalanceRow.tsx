import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';
import { EntitlementSheet } from './EntitlementSheet';
import { useEntitlementDays, useLeaveBalance } from './use-leave-balance';

/** Shows the balance of `year`, and opens the sheet that sets its entitlement. */
export function BalanceRow({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entitlement = useEntitlementDays(year);
  const { confirmedDayCount, plannedDayCount, remainingDayCount } = useLeaveBalance(year);
  const bookedDayCount = confirmedDayCount + plannedDayCount;

  const texts =
    entitlement === null
      ? { title: t('balance.booked', { count: bookedDayCount }), subtitle: t('balance.setEntitlement', { year }) }
      : {
          title: t(remainingDayCount < 0 ? 'balance.overOf' : 'balance.leftOf', {
            count: Math.abs(remainingDayCount),
            entitlement,
          }),
          subtitle: t('balance.bookedInYear', { year, count: bookedDayCount }),
        };

  return (
    <>
      <ListRow
        {...texts}
        icon="beach_access"
        variant={entitlement !== null && remainingDayCount < 0 ? 'danger' : 'strong'}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EntitlementSheet year={year} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
