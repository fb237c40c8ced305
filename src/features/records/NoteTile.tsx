import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ActionTile } from '../../shared/ui/ActionTile';

export function NoteTile({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useRootNavigation();
  return (
    <ActionTile
      icon="sticky_note_2"
      label={t('notes.kinds.note')}
      aria-label={t('notes.add')}
      onPress={() => navigation.navigate('NoteForm', { date })}
    />
  );
}
