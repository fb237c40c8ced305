import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getActualRotation, resolveDay } from '../../domain/resolve-days';
import { reportError } from '../../services/report-error';
import { sendRestWarning } from '../../services/notifications/rest-warning';
import { formatDate } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { Banner } from '../../shared/ui/Banner';
import { bindTextField } from '../../shared/ui/form';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { saveOverride } from '../../state/override-actions';
import { selectCalendarInputs } from '../../state/selectors';
import { type ChangeFormValues, createChangeFormSchema, getInitialValues, toRotation } from './change-form';
import { ChangeShortcuts } from './ChangeShortcuts';
import { ChangeWarnings } from './ChangeWarnings';
import { ServiceFields } from './ServiceFields';
import { ShiftTimeFields } from './ShiftTimeFields';

export function RecordChangeScreen({ route }: RootScreenProps<'RecordChange'>): ReactElement {
  const { t } = useTranslation(['day', 'common']);
  const { date } = route.params;
  const account = useAccount();
  // Read once, so that the save does not render the closing form again.
  const [day] = useState(() => resolveDay(selectCalendarInputs(account.store.getState()), date));
  const showToast = useToast();
  const [initialValues] = useState(() => getInitialValues(day));
  const [schema] = useState(createChangeFormSchema);
  const { form } = useRecordForm({ title: t('form.title'), initialValues, schema, saveRecord: saveChange });

  async function saveChange(values: ChangeFormValues): Promise<void> {
    // On a day of leave the untouched form is a change too: it records that the planned rotation is worked.
    if (!form.dirty && getActualRotation(day) !== null) return;
    await saveOverride(account, {
      date,
      rotation: toRotation(values),
      reason: values.reason.trim(),
      swapId: account.store.getState().overridesByDate.get(date)?.swapId ?? null,
      createdAt: account.platform.clock.now(),
    });
    showToast(t('changeSaved'));
    // The form closes without waiting for the permission prompt.
    sendRestWarning(account, date).catch(reportError);
  }

  const { isRestDay } = form.values;
  return (
    <Screen background="plain">
      {day.actual.kind === 'absence' && <Banner variant="info" message={t('form.absenceNotice')} />}
      <SegmentedControl
        label={formatDate(date, 'full')}
        isLabelVisible
        options={[
          { value: 'work', label: t('form.work') },
          { value: 'rest', label: t('common:rotation.restDay') },
        ]}
        value={isRestDay ? 'rest' : 'work'}
        onChange={(kind) => void form.setFieldValue('isRestDay', kind === 'rest')}
      />
      <ChangeShortcuts date={date} form={form} />
      {!isRestDay && <ShiftTimeFields date={date} planned={day.planned?.rotation ?? null} form={form} />}
      <ChangeWarnings date={date} values={form.values} />
      {!isRestDay && <ServiceFields form={form} />}
      <TextField
        label={t('form.reason')}
        placeholder={t('form.reasonPlaceholder')}
        returnKeyType="done"
        {...bindTextField(form, 'reason')}
      />
    </Screen>
  );
}
