import { View } from 'react-native';
import { Chip, ChipRow } from '../../../shared/ui/Chip';
import { FieldRow } from '../../../shared/ui/FieldRow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { AccountingEntry } from '../../../domain/accounting';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { useRecordForm } from '../../../shared/navigation/use-record-form';
import { Button } from '../../../shared/ui/Button';
import { DateField } from '../../../shared/ui/DateTimeField';
import { bindTextField } from '../../../shared/ui/form';
import { Screen } from '../../../shared/ui/Screen';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { TextField } from '../../../shared/ui/TextField';
import { useToast } from '../../../shared/ui/Toast';
import { useUndoToast } from '../../../shared/ui/use-undo-toast';
import { useAccount } from '../../../state/context';
import { deleteEntry, saveEntry } from '../../../state/pay-actions';
import { useCurrency } from '../../../state/pay-hooks';
import { AmountField, HoursField } from '../number-fields';
import { createEmptyEntryValues, createEntrySchema, ENTRY_TYPES, toEntryFormValues } from './entry-form';

export function EntryScreen({ route }: RootScreenProps<'Entry'>): ReactElement {
  const { t } = useTranslation('pay');
  const { date, entryId } = route.params;
  const account = useAccount();
  const currency = useCurrency();
  // Read once, so that the form does not change while it closes after a save or a deletion.
  const [savedEntry] = useState(() => account.store.getState().entries.find(({ id }) => id === entryId));
  const [id] = useState(() => entryId ?? createUuid());
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  const schema = createEntrySchema(currency);
  const { form, writeAndClose } = useRecordForm({
    title: t(savedEntry ? 'entry.editTitle' : 'entry.newTitle'),
    initialValues: savedEntry ? toEntryFormValues(savedEntry, currency) : createEmptyEntryValues(date),
    schema,
    async saveRecord(values) {
      await saveEntry(account, { id, ...schema.parse(values) });
      showToast(t('entry.saved'));
    },
  });

  function removeEntry(entry: AccountingEntry): void {
    writeAndClose(async () => {
      await deleteEntry(account, entry.id);
      showUndoToast(t('entry.deleted'), () => saveEntry(account, entry));
    });
  }

  const isDeduction = form.values.type === 'deduction';
  return (
    <Screen background="plain">
      <View role="radiogroup" aria-label={t('entry.type')}>
        <ChipRow>
          {ENTRY_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`entry.types.${type}`)}
              isSelected={type === form.values.type}
              onPress={() => void form.setFieldValue('type', type)}
            />
          ))}
        </ChipRow>
      </View>
      <FieldRow>
        <AmountField
          label={t('entry.amount')}
          hint={isDeduction ? t('entry.deductionHint') : null}
          {...bindTextField(form, 'amount')}
        />
        <HoursField label={t('entry.hours')} hint={t('entry.hoursHint')} {...bindTextField(form, 'hours')} />
      </FieldRow>
      <TextField label={t('entry.label')} returnKeyType="done" {...bindTextField(form, 'label')} />
      <DateField
        label={t('entry.date')}
        value={form.values.date}
        onChange={(value) => void form.setFieldValue('date', value)}
      />
      {!isDeduction && (
        <SwitchRow
          variant="field"
          title={t('taxable')}
          subtitle={t('entry.taxableHint')}
          value={form.values.isTaxable}
          onChange={(value) => void form.setFieldValue('isTaxable', value)}
        />
      )}
      {savedEntry && (
        <Button variant="danger" icon="delete" label={t('entry.delete')} onPress={() => removeEntry(savedEntry)} />
      )}
    </Screen>
  );
}
