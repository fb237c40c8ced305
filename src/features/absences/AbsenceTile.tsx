import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ActionTile } from '../../shared/ui/ActionTile';
import { useResolvedDay } from '../../state/calendar-hooks';

/** Edits the day's full-day absence when it has one, since no other absence can be added to such a day. */
export function AbsenceTile({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('absences');
  const navigation = useRootNavigation();
  const { actual } = useResolvedDay(date);
  const absence = actual.kind === 'absence' ? actual.absence : undefined;
  return (
    <ActionTile
      icon="event_busy"
      label={t('title')}
      aria-label={t(absence ? 'edit' : 'add')}
      onPress={() => navigation.navigate('AbsenceForm', { date, absence })}
    />
  );
}
