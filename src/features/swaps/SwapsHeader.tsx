import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useAccount, useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { getOffersQuery, type Offer, type SwapScope } from '../../state/swap-offers';
import { needsAttention } from './offer-list';
import { FailedRequestBanner } from './RequestBanners';
import { SwapConflictCard } from './SwapConflictCard';
import { useFailedRequests } from './use-offers';

const SCOPES: SwapScope[] = ['received', 'depot', 'sent'];

type SwapsHeaderProps = { offers: Offer[]; scope: SwapScope; onScopeChange: (scope: SwapScope) => void };

/** The choice of list, and what concerns every list. */
export function SwapsHeader({ offers, scope, onScopeChange }: SwapsHeaderProps): ReactElement {
  const { t } = useTranslation('swaps');
  const { data, dataUpdatedAt, isError } = useQuery({ ...getOffersQuery(useAccount()), enabled: false });
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  const conflictsByDate = useAccountState((state) => state.swapConflictsByDate);
  const unlistedFailures = useFailedRequests().filter(({ subjectId }) => !offers.some(({ id }) => id === subjectId));

  const options = SCOPES.map((value) => {
    const count = offers.filter((offer) => offer.scope === value && needsAttention(offer)).length;
    return { value, label: count === 0 ? t(`scope.${value}`) : `${t(`scope.${value}`)} · ${count}` };
  });

  return (
    <View style={styles.header}>
      <SegmentedControl label={t('scope.label')} options={options} value={scope} onChange={onScopeChange} />
      {data !== undefined && (!isOnline || isError) && <OfflineBanner updatedAt={dataUpdatedAt} timeZone={timeZone} />}
      {unlistedFailures.map((request) => (
        <FailedRequestBanner key={request.id} request={request} />
      ))}
      {[...conflictsByDate.keys()].map((date) => (
        <SwapConflictCard key={date} date={date} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
