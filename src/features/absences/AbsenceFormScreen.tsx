import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Absence } from '../../domain/absence';
import { findAbsenceViolation } from '../../domain/absence-checks';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { getFieldError } from '../../shared/ui/form';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useToast } from '../../shared/ui/Toast';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { deleteAbsence, saveAbsence } from '../../state/absence-actions';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccount } from '../../state/context';
import {
  ABSENCE_EXTENTS,
  createAbsenceSchema,
  createFormValues,
  describeViolation,
  toAbsence,
  toFormValues,
} from './absence-form';
import { AbsenceCodeField } from './AbsenceCodeField';
import { AbsenceEffectBanner } from './AbsenceEffectBanner';
import { AbsencePeriodFields } from './AbsencePeriodFields';

export function AbsenceFormScreen({ navigation, route }: RootScreenProps<'AbsenceForm'>): ReactElement {
  const { t } = useTranslation('absences');
  const account = useAccount();
  const inputs = useCalendarInputs();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { date, absence } = route.params;
  const [initialValues] = useState(() => (absence ? toFormValues(absence) : createFormValues(createUuid(), date)));

  const { form, writeAndClose } = useRecordForm({
    title: t('title'),
    initialValues,
    schema: createAbsenceSchema(inputs),
    async saveRecord(values) {
      await saveAbsence(account, toAbsence(values));
      showToast(t('saved'));
    },
  });
  const draft = toAbsence(form.values);
  const violation = findAbsenceViolation(inputs, draft);

  async function deleteWithUndo(deletedAbsence: Absence): Promise<void> {
    await deleteAbsence(account, deletedAbsence.id);
    showUndoToast(t('deleted'), () => saveAbsence(account, deletedAbsence));
  }

  return (
    <Screen background="plain">
      <SegmentedControl
        label={t('extent')}
        options={ABSENCE_EXTENTS.map((value) => ({ value, label: t(`extents.${value}`) }))}
        value={form.values.extent}
        onChange={(extent) => void form.setFieldValue('extent', extent)}
      />
      <AbsenceCodeField
        value={draft.code === '' ? null : draft}
        error={getFieldError(form, 'code')}
        onChange={(code) => void form.setValues({ ...form.values, ...code })}
      />
      <AbsencePeriodFields form={form} violation={violation} />
      {violation === null && <AbsenceEffectBanner absence={draft} />}
      {violation?.kind === 'overlap' && (
        <Banner
          variant="danger"
          title={describeViolation(violation)}
          action={{
            label: t('editOverlapping'),
            onPress: () => navigation.push('AbsenceForm', { date, absence: violation.absence }),
          }}
        />
      )}
      {absence && (
        <Button
          variant="danger"
          icon="delete"
          label={t('delete')}
          onPress={() => writeAndClose(() => deleteWithUndo(absence))}
        />
      )}
    </Screen>
  );
}
