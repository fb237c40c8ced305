import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { describeLoadFailure } from '../../services/error-message';
import { reportError } from '../../services/report-error';
import { synchronizeSwaps } from '../../services/swaps/swap-sync';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useHeaderAction } from '../../shared/navigation/use-header-action';
import { spacing } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { PullToRefresh } from '../../shared/ui/PullToRefresh';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { getOffersQuery, type Offer, type SwapScope } from '../../state/swap-offers';
import { buildOfferList, chooseInitialScope, type OfferListItem } from './offer-list';
import { OfferCard } from './OfferCard';
import { OfferRow } from './OfferRow';
import { SwapsHeader } from './SwapsHeader';
import { useOffers } from './use-offers';

export function SwapsScreen({ navigation, route }: RootScreenProps<'Swaps'>): ReactElement {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const offers = useOffers();
  const [initialScope] = useState(() => chooseInitialScope(offers));
  const scope = route.params?.scope ?? initialScope;
  const items = useOfferList(offers, scope);
  const refreshOffers = (): Promise<void> => synchronizeSwaps(account).catch(reportError);

  useEffect(() => {
    synchronizeSwaps(account).catch(reportError);
  }, [account]);

  useHeaderAction({ icon: 'add', label: t('offerDay'), onPress: openOfferForm });

  function openOfferForm(): void {
    navigation.navigate('OfferSwap');
  }

  return (
    <Screen variant="fixed">
      <FlatList
        data={items}
        keyExtractor={({ offer }) => offer.id}
        renderItem={({ item }) => <OfferListEntry item={item} />}
        initialNumToRender={8}
        contentContainerStyle={screenStyles.listContent}
        refreshControl={<PullToRefresh onRefresh={refreshOffers} />}
        ListHeaderComponent={
          <SwapsHeader offers={offers} scope={scope} onScopeChange={(scope) => navigation.setParams({ scope })} />
        }
        ListEmptyComponent={
          <EmptyOfferList scope={scope} onRetry={() => void refreshOffers()} onOffer={openOfferForm} />
        }
      />
    </Screen>
  );
}

function useOfferList(offers: Offer[], scope: SwapScope): OfferListItem[] {
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const today = useToday();
  return useMemo(() => {
    const scopedOffers = offers.filter((offer) => offer.scope === scope);
    return buildOfferList(scopedOffers, { inputs, limits, today });
  }, [offers, scope, inputs, limits, today]);
}

function OfferListEntry({ item }: { item: OfferListItem }): ReactElement {
  const { t } = useTranslation('swaps');
  if (item.variant === 'card') {
    return (
      <View style={styles.entry}>
        <OfferCard offer={item.offer} />
      </View>
    );
  }
  return (
    <View>
      {item.index === 0 && <SectionHeader variant="list" title={t('closedOffers')} />}
      <RowGroupItem index={item.index} count={item.count}>
        <OfferRow offer={item.offer} />
      </RowGroupItem>
    </View>
  );
}

type EmptyOfferListProps = { scope: SwapScope; onRetry: () => void; onOffer: () => void };

function EmptyOfferList({ scope, onRetry, onOffer }: EmptyOfferListProps): ReactElement {
  const { t } = useTranslation('swaps');
  const { data, error } = useQuery({ ...getOffersQuery(useAccount()), enabled: false });

  if (data === undefined && error !== null) {
    return (
      <LoadFailureState
        failure={describeLoadFailure(error)}
        errorTitle={t('loadFailed')}
        offlineTitle={t('offline.title')}
        offlineMessage={t('offline.message')}
        onRetry={onRetry}
      />
    );
  }
  if (data === undefined) {
    return (
      <View style={styles.entry}>
        <SkeletonList />
      </View>
    );
  }
  return (
    <EmptyState
      icon="swap_horiz"
      title={t(`empty.${scope}.title`)}
      message={t(`empty.${scope}.message`)}
      action={{ label: t('offerDay'), onPress: onOffer }}
    />
  );
}

const styles = StyleSheet.create({
  entry: { marginTop: spacing.md },
});
