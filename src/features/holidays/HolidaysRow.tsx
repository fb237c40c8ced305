import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { useToday } from '../../state/clock-hooks';
import { formatRemainingDays } from './holiday-texts';
import { useHolidayRequests } from './use-holiday-requests';
import { useEntitlementDays, useLeaveBalance } from './use-leave-balance';

export function HolidaysRow(): ReactElement {
  const { t } = useTranslation('holidays');
  const navigation = useRootNavigation();
  const year = getYear(useToday());
  const hasEntitlement = useEntitlementDays(year) !== null;
  const { remainingDayCount } = useLeaveBalance(year);
  const hasRefusedChange = [...useHolidayRequests().values()].some(({ outcome }) => outcome.status === 'failed');

  return (
    <ListRow
      icon="beach_access"
      title={t('title')}
      value={hasEntitlement && !hasRefusedChange ? formatRemainingDays(remainingDayCount) : undefined}
      trailing={hasRefusedChange && <Badge variant="danger" label={t('sync.failedBadge')} />}
      onPress={() => navigation.navigate('Holidays')}
    />
  );
}
