import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { describeRotation, getOfferTitle } from '../../services/swaps/swap-texts';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { isAwaitingAnswer } from '../../state/swap-offers';
import { OfferStatusBadge } from './OfferStatusBadge';
import { useOffers } from './use-offers';

/** The user's latest offer for `date`, and the offers that the user accepted or has yet to answer. */
export function DayOfferRows({ date }: { date: IsoDate }): ReactElement {
  // Subscribes to language changes, which the titles follow.
  useTranslation();
  const navigation = useRootNavigation();
  const dayOffers = useOffers().filter((offer) => offer.date === date);
  const latestSentOffer = dayOffers.find(({ scope }) => scope === 'sent');
  const visibleOffers = dayOffers.filter((offer) => {
    if (offer === latestSentOffer || offer.activeRequest?.kind === 'accept-swap') return true;
    return offer.scope === 'received' && (isAwaitingAnswer(offer) || offer.status === 'accepted');
  });

  return (
    <>
      {visibleOffers.map((offer) => (
        <ListRow
          key={offer.id}
          icon="swap_horiz"
          title={getOfferTitle(offer)}
          subtitle={describeRotation(offer.senderRotation)}
          trailing={<OfferStatusBadge offer={offer} />}
          hasChevron={false}
          onPress={() => navigation.navigate('Swaps', { scope: offer.scope }, { pop: true })}
        />
      ))}
    </>
  );
}
