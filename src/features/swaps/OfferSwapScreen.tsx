import { useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Colleague } from '../../api/generated/types.gen';
import { addDays, type IsoDate, getRangeFrom } from '../../domain/dates';
import { resolveDays, isWorkingDay } from '../../domain/resolve-days';
import { REST_ROTATION } from '../../domain/rotation';
import { findOfferRestriction, type SwapKind, type SwapRestriction } from '../../domain/swaps';
import { reportError } from '../../services/report-error';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useFormHeader } from '../../shared/navigation/use-form-header';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { Banner } from '../../shared/ui/Banner';
import { DateField } from '../../shared/ui/DateTimeField';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useDiscardGuard } from '../../shared/ui/use-discard-guard';
import { type Account } from '../../state/account';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { getToday, selectCalendarInputs } from '../../state/selectors';
import { sendOffer } from '../../state/swap-actions';
import { isOwnOpenOffer } from '../../state/swap-offers';
import { Exchange } from './Exchange';
import { RecipientField } from './RecipientField';
import { SwapCheck } from './SwapCheck';
import { SwapFinder } from './SwapFinder';
import { useOffers } from './use-offers';
import { useReportDelivery } from './use-report-delivery';
import { useSwapCandidates } from './use-swap-candidates';

const KINDS: SwapKind[] = ['swap', 'replacement'];
const INITIAL_DATE_SEARCH_DAYS = 60;

/** A null recipient is the whole depot. */
type OfferValues = { date: IsoDate; kind: SwapKind; recipient: Colleague | null };

export function OfferSwapScreen({ navigation, route }: RootScreenProps<'OfferSwap'>): ReactElement {
  const { t } = useTranslation(['swaps', 'common']);
  const account = useAccount();
  const showToast = useToast();
  const reportDelivery = useReportDelivery();
  const [initialDate] = useState(() => route.params?.date ?? findNextWorkingDate(account));
  const [offerId] = useState(() => createUuid());
  // Stays true once the offer is queued, so a second tap does nothing.
  const hasSubmittedRef = useRef(false);

  const form = useFormik<OfferValues>({
    initialValues: { date: initialDate, kind: 'swap', recipient: null },
    onSubmit: submitOffer,
  });
  const { date, kind, recipient } = form.values;
  const leaveScreen = useDiscardGuard(form.dirty);
  const restriction = useOfferRestriction(offerId, form.values);
  const { actual } = useResolvedDay(date);
  const search = useSwapCandidates(date, kind);
  const candidate = search.candidates.find(({ colleague }) => colleague.id === recipient?.id);
  const newRotation = kind === 'replacement' ? REST_ROTATION : (candidate?.rotation ?? null);

  useFormHeader({
    title: t('offerDay'),
    saveLabel: t('form.send'),
    isSaving: form.isSubmitting || restriction !== null,
    onSave: () => void form.submitForm(),
  });

  async function submitOffer({ recipient, ...fields }: OfferValues): Promise<void> {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    try {
      await sendOffer(account, { ...fields, id: offerId, recipientId: recipient?.id ?? null });
    } catch (error) {
      hasSubmittedRef.current = false;
      reportError(error);
      showToast(t('common:errors.saveFailed'));
      return;
    }
    leaveScreen(() => navigation.popTo('Swaps', { scope: 'sent' }));
    await reportDelivery(offerId, t('form.done'));
  }

  function changeValues(changes: Partial<OfferValues>): void {
    void form.setValues({ ...form.values, ...changes });
  }

  return (
    <Screen background="plain">
      <SegmentedControl
        label={t('form.kind')}
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={(kind) => changeValues({ kind })}
      />
      <Text variant="caption" color="secondary">
        {t(`form.hint.${kind}`)}
      </Text>
      <DateField
        label={t('form.day')}
        value={date}
        hint={restriction === null ? t('form.dayHint') : undefined}
        onChange={(date) => changeValues({ date })}
      />
      {restriction !== null ? (
        <Banner icon="block" message={t(`restriction.${restriction}`)} />
      ) : (
        <>
          <RecipientField value={recipient} onChange={(recipient) => changeValues({ recipient })} />
          <Exchange date={date} givenDay={actual} receivedDay={newRotation && toDisplayDay(newRotation)} />
          {newRotation !== null && <SwapCheck date={date} rotation={newRotation} />}
          <SwapFinder
            search={search}
            selectedId={recipient?.id ?? null}
            onSelect={(recipient) => changeValues({ recipient })}
          />
        </>
      )}
    </Screen>
  );
}

/** The first working day after today, or tomorrow when none is in sight. */
function findNextWorkingDate(account: Account): IsoDate {
  const tomorrow = addDays(getToday(account), 1);
  const inputs = selectCalendarInputs(account.store.getState());
  return resolveDays(inputs, getRangeFrom(tomorrow, INITIAL_DATE_SEARCH_DAYS)).find(isWorkingDay)?.date ?? tomorrow;
}

function useOfferRestriction(
  offerId: string,
  { date, kind }: OfferValues,
): SwapRestriction | 'open-offer' | 'conflict' | null {
  const day = useResolvedDay(date);
  const today = useToday();
  const hasConflict = useAccountState((state) => state.swapConflictsByDate.has(date));
  const hasOpenOffer = useOffers().some(
    (offer) => offer.id !== offerId && offer.date === date && isOwnOpenOffer(offer),
  );
  if (hasConflict) return 'conflict';
  return hasOpenOffer ? 'open-offer' : findOfferRestriction(day, kind, today);
}
