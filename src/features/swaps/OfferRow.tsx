import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOutcome, describeRotation } from '../../services/swap-texts';
import { formatDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { getNewRotation, type Offer } from '../../state/swap-offers';
import { OfferAvatar } from './OfferAvatar';
import { OfferStatusBadge } from './OfferStatusBadge';

/** A closed offer. It opens its day. */
export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const navigation = useRootNavigation();
  const newRotation = offer.status === 'accepted' && offer.scope !== 'depot' ? getNewRotation(offer) : null;
  return (
    <ListRow
      title={`${t(`kind.${offer.kind}`)} · ${formatDate(offer.date)}`}
      subtitle={newRotation === null ? describeRotation(offer.senderRotation) : describeOutcome(newRotation)}
      leading={<OfferAvatar offer={offer} />}
      trailing={<OfferStatusBadge offer={offer} />}
      hasChevron={false}
      onPress={() => navigation.push('DayDetail', { date: offer.date })}
    />
  );
}
