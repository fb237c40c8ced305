import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { IconButton } from '../../shared/ui/IconButton';
import { useToday } from '../../state/clock-hooks';

/** For a header. A past day has no button. */
export function OfferDayButton({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('swaps');
  const navigation = useRootNavigation();
  const today = useToday();
  if (date < today) return null;
  return (
    <IconButton
      icon="swap_horiz"
      color="accent"
      label={t('offerThisDay')}
      onPress={() => navigation.navigate('OfferSwap', { date })}
    />
  );
}
