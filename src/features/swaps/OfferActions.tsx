import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findAcceptanceRestriction } from '../../domain/swaps';
import { describeOutcome } from '../../services/swaps/swap-texts';
import { formatDate } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ButtonRow } from '../../shared/ui/ButtonRow';
import { type ConfirmOptions, useConfirm } from '../../shared/ui/ConfirmDialog';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { acceptOffer, cancelOffer, declineOffer } from '../../state/swap-actions';
import type { Offer } from '../../state/swap-offers';
import { SwapCheck } from './SwapCheck';
import { useReportDelivery } from './use-report-delivery';

type OfferAction = {
  question: ConfirmOptions;
  enqueue: () => Promise<void>;
  sentMessage: string;
};

/** The recipient's check and buttons. */
export function AnswerActions({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const runAction = useRunOfferAction(offer.id);
  const day = useResolvedDay(offer.date);
  const hasConflict = useAccountState((state) => state.swapConflictsByDate.has(offer.date));
  const restriction = hasConflict ? 'conflict' : findAcceptanceRestriction(day, offer.kind);

  function accept(): void {
    runAction({
      question: {
        title: t('accept.title', { date: formatDate(offer.date) }),
        message: t('accept.message', { outcome: describeOutcome(offer.senderRotation) }),
        confirmLabel: t('accept.confirm'),
      },
      enqueue: () => acceptOffer(account, offer),
      sentMessage: t('accept.done'),
    });
  }

  function decline(): void {
    runAction({
      question: {
        title: t('decline.title'),
        message: t(offer.isDepotWide ? 'decline.depotMessage' : 'decline.message'),
        confirmLabel: t('decline.confirm'),
        isDestructive: true,
      },
      enqueue: () => declineOffer(account, offer.id),
      sentMessage: t('decline.done'),
    });
  }

  return (
    <>
      {restriction === null ? (
        <SwapCheck date={offer.date} rotation={offer.senderRotation} />
      ) : (
        <Banner icon="block" message={t(`restriction.${restriction}`)} />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('decline.label')} onPress={decline} />
        <Button label={t('accept.label')} isDisabled={restriction !== null} onPress={accept} />
      </ButtonRow>
    </>
  );
}

export function CancelOfferButton({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const runAction = useRunOfferAction(offer.id);

  function cancel(): void {
    runAction({
      question: {
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      },
      enqueue: () => cancelOffer(account, offer.id),
      sentMessage: t('cancel.done'),
    });
  }

  return <Button variant="secondary" label={t('cancel.label')} onPress={cancel} />;
}

function useRunOfferAction(offerId: string): (action: OfferAction) => void {
  const confirm = useConfirm();
  const runWrite = useRunWrite();
  const reportDelivery = useReportDelivery();
  return ({ question, enqueue, sentMessage }) =>
    runWrite(async () => {
      if (!(await confirm(question))) return;
      await enqueue();
      await reportDelivery(offerId, sentMessage);
    });
}
