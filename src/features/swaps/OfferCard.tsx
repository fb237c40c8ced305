import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getOfferTitle } from '../../services/swaps/swap-texts';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { type DisplayDay, toDisplayDay } from '../../shared/rotation/display-day';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { getNewRotation, isAwaitingAnswer, isOwnOpenOffer, type Offer } from '../../state/swap-offers';
import { CardHeader } from './CardHeader';
import { Exchange } from './Exchange';
import { AnswerActions, CancelOfferButton } from './OfferActions';
import { OfferAvatar } from './OfferAvatar';
import { OfferStatusBadge } from './OfferStatusBadge';
import { ActiveRequestBanner, FailedRequestBanner } from './RequestBanners';
import { SwapCheck } from './SwapCheck';

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const { clock } = useAccount().platform;
  const timeZone = useAccountState(selectTimeZone);
  const day = useResolvedDay(offer.date);

  const { date, activeRequest, failedRequest } = offer;
  const title = getOfferTitle(offer);
  const newRotation = getNewRotation(offer);
  const isUnsent = (failedRequest ?? activeRequest)?.kind === 'offer-swap';
  const time = formatTimestamp(Date.parse(offer.createdAt), clock.now(), timeZone);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <CardHeader
        avatar={<OfferAvatar offer={offer} />}
        title={title}
        subtitle={t(isUnsent ? 'savedAt' : 'sentAt', { time })}
        badge={isAwaitingAnswer(offer) ? null : <OfferStatusBadge offer={offer} />}
      />
      <Exchange
        date={date}
        givenDay={getGivenDay(offer, day.actual)}
        receivedDay={newRotation && toDisplayDay(newRotation)}
      />
      {failedRequest !== null && <FailedRequestBanner request={failedRequest} />}
      {activeRequest !== null && <ActiveRequestBanner request={activeRequest} />}
      {day.override?.swapId === offer.id && <SwapCheck date={date} rotation={day.override.rotation} />}
      {isAwaitingAnswer(offer) && <AnswerActions offer={offer} />}
      {isOwnOpenOffer(offer) && <CancelOfferButton offer={offer} />}
    </Card>
  );
}

function getGivenDay({ scope, senderRotation, recipientRotation }: Offer, currentDay: DisplayDay): DisplayDay {
  const storedRotation = scope === 'sent' ? senderRotation : recipientRotation;
  return storedRotation === null ? currentDay : toDisplayDay(storedRotation);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
