import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { DayNote } from '../../domain/day-records';
import { formatDate } from '../../shared/i18n/format-date';
import { formatNumber } from '../../shared/i18n/format-number';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { bindTextField, getFieldError } from '../../shared/ui/form';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { useAccount } from '../../state/context';
import { deleteNote, saveNote } from '../../state/note-actions';
import { countCharacters, createNoteSchema, MAX_NOTE_LENGTH } from './form-schemas';

const NOTE_KINDS = ['note', 'observation'] as const;
/** The character count shows only near the limit. */
const MIN_COUNTED_LENGTH = 0.9 * MAX_NOTE_LENGTH;

export function NoteFormScreen({ route }: RootScreenProps<'NoteForm'>): ReactElement {
  const { t } = useTranslation('records');
  const account = useAccount();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { date, note } = route.params;

  const { form, writeAndClose } = useRecordForm<Pick<DayNote, 'kind' | 'text'>>({
    title: formatDate(date, 'short'),
    initialValues: { kind: note?.kind ?? 'note', text: note?.text ?? '' },
    schema: createNoteSchema(),
    async saveRecord({ kind, text }) {
      const updatedAt = account.platform.clock.now();
      await saveNote(account, { id: note?.id ?? createUuid(), date, kind, text: text.trim(), updatedAt });
      showToast(t(`notes.saved.${kind}`));
    },
  });
  const { kind, text } = form.values;
  const characterCount = countCharacters(text);
  const lengths = { length: formatNumber(characterCount), limit: formatNumber(MAX_NOTE_LENGTH) };

  async function deleteWithUndo(deletedNote: DayNote): Promise<void> {
    await deleteNote(account, deletedNote.id);
    showUndoToast(t(`notes.deleted.${deletedNote.kind}`), () => saveNote(account, deletedNote));
  }

  return (
    <Screen background="plain">
      <SegmentedControl
        label={t('notes.kind')}
        options={NOTE_KINDS.map((value) => ({ value, label: t(`notes.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => void form.setFieldValue('kind', value)}
      />
      <TextField
        {...bindTextField(form, 'text')}
        label={t('notes.text')}
        placeholder={t(`notes.placeholders.${kind}`)}
        hint={characterCount >= MIN_COUNTED_LENGTH ? t('notes.length', lengths) : undefined}
        error={characterCount > MAX_NOTE_LENGTH ? t('notes.tooLong', lengths) : getFieldError(form, 'text')}
        multiline
        autoFocus={note === undefined}
        inputStyle={styles.input}
      />
      {note && (
        <Button
          variant="danger"
          icon="delete"
          label={t(`notes.delete.${note.kind}`)}
          onPress={() => writeAndClose(() => deleteWithUndo(note))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, which keeps its error within reach.
  input: { minHeight: 180, maxHeight: 320, marginTop: spacing.md, paddingTop: 0 },
});
