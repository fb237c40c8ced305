import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOutcome, describeRotation } from '../../services/swaps/swap-texts';
import { formatDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccountState } from '../../state/context';
import { getNewRotation, type Offer } from '../../state/swap-offers';
import { OfferAvatar } from './OfferAvatar';
import { OfferStatusBadge } from './OfferStatusBadge';

/** A closed offer. It opens its day. */
export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const navigation = useRootNavigation();
  const newRotation = offer.status === 'accepted' && offer.scope !== 'depot' ? getNewRotation(offer) : null;
  const isApplied = useAccountState((state) => state.overridesByDate.get(offer.date)?.swapId === offer.id);
  const rotation = newRotation ?? offer.senderRotation;
  return (
    <ListRow
      title={`${t(`kind.${offer.kind}`)} · ${formatDate(offer.date)}`}
      subtitle={isApplied ? describeOutcome(rotation) : describeRotation(rotation)}
      leading={<OfferAvatar offer={offer} />}
      trailing={<OfferStatusBadge offer={offer} />}
      hasChevron={false}
      onPress={() => navigation.push('DayDetail', { date: offer.date })}
    />
  );
}
