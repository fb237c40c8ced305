import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useDayNotes } from '../../state/day-record-queries';

const PREVIEW_LINE_COUNT = 4;

export function NoteRows({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useRootNavigation();
  const { data: notes, isError, refetch } = useDayNotes(date);

  if (isError) {
    return (
      <ListRow
        icon="error"
        variant="danger"
        title={t('notes.loadFailed')}
        subtitle={t('common:actions.retry')}
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <>
      {notes?.map((note) => (
        <ListRow
          key={note.id}
          icon="sticky_note_2"
          title={note.text}
          titleLineCount={PREVIEW_LINE_COUNT}
          subtitle={t(`notes.kinds.${note.kind}`)}
          onPress={() => navigation.navigate('NoteForm', { date, note })}
        />
      ))}
    </>
  );
}
