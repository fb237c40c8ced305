import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInRange, type IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccountState } from '../../state/context';
import { formatAbsenceExtent } from './absence-texts';

export function AbsenceRows({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('absences');
  const navigation = useRootNavigation();
  const absences = useAccountState((state) => state.absences).filter((absence) => isInRange(date, absence));
  return (
    <>
      {absences.map((absence) => (
        <ListRow
          key={absence.id}
          icon="event_busy"
          title={absence.label}
          subtitle={t('rowSubtitle', { code: absence.code })}
          value={formatAbsenceExtent(absence)}
          onPress={() => navigation.navigate('AbsenceForm', { date, absence })}
        />
      ))}
    </>
  );
}
