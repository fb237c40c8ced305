import { Text } from '../../../shared/ui/Text';
import { FieldRow } from '../../../shared/ui/FieldRow';
import type { FormikProps } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayRules } from '../../../domain/pay-rules';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { useRecordForm } from '../../../shared/navigation/use-record-form';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { DateField, TimeField } from '../../../shared/ui/DateTimeField';
import { bindTextField } from '../../../shared/ui/form';
import { Screen } from '../../../shared/ui/Screen';
import { TextField } from '../../../shared/ui/TextField';
import { useToast } from '../../../shared/ui/Toast';
import { useUndoToast } from '../../../shared/ui/use-undo-toast';
import { useAccount } from '../../../state/context';
import { deletePayRules, savePayRules } from '../../../state/pay-actions';
import { useCurrency } from '../../../state/pay-hooks';
import { getToday } from '../../../state/selectors';
import { HoursField } from '../number-fields';
import { AllowanceFields } from './AllowanceFields';
import { createPayRulesSchema, type PayRulesFormValues, proposePayRules, toPayRulesFormValues } from './pay-rules-form';

export function PayRulesFormScreen({ route }: RootScreenProps<'PayRulesForm'>): ReactElement {
  const { t } = useTranslation('pay');
  const account = useAccount();
  const currency = useCurrency();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  // Read once, so that saved rules do not become a duplicate of their own date while the form closes.
  const [payRules] = useState(() => account.store.getState().payRules);
  const savedRules = payRules.find(({ validFrom }) => validFrom === route.params?.validFrom);

  const schema = createPayRulesSchema(
    currency,
    payRules.filter((rules) => rules !== savedRules),
  );
  const { form, writeAndClose } = useRecordForm({
    title: t(savedRules ? 'rules.editTitle' : 'rules.newTitle'),
    initialValues: toPayRulesFormValues(savedRules ?? proposePayRules(payRules, getToday(account)), currency),
    schema,
    async saveRecord(values) {
      await savePayRules(account, schema.parse(values), savedRules?.validFrom);
      showToast(t('rules.saved'));
    },
  });

  function removeRules(rules: PayRules): void {
    writeAndClose(async () => {
      await deletePayRules(account, rules.validFrom);
      showUndoToast(t('rules.deleted'), () => savePayRules(account, rules));
    });
  }

  // The invalid field can be scrolled out of view.
  const errorBanner = form.submitCount > 0 && !form.isValid && (
    <Banner variant="danger" message={t('validation.form')} />
  );
  return (
    <Screen background="plain" footer={errorBanner}>
      {savedRules && <Banner variant="info" message={t('rules.editWarning')} />}
      {payRules.length === 0 && <Text color="secondary">{t('rules.introduction')}</Text>}
      <RuleFields form={form} />
      <AllowanceFields form={form} />
      {savedRules && (
        <Button variant="danger" icon="delete" label={t('rules.delete')} onPress={() => removeRules(savedRules)} />
      )}
    </Screen>
  );
}

function RuleFields({ form }: { form: FormikProps<PayRulesFormValues> }): ReactElement {
  const { t } = useTranslation('pay');
  const { values, errors } = form;
  return (
    <>
      <DateField
        label={t('rules.validFrom')}
        hint={t('rules.validFromHint')}
        value={values.validFrom}
        error={errors.validFrom}
        onChange={(date) => void form.setFieldValue('validFrom', date)}
      />
      <FieldRow>
        <TimeField
          label={t('rules.nightStart')}
          value={values.nightStart}
          onChange={(time) => void form.setFieldValue('nightStart', time)}
        />
        <TimeField
          label={t('rules.nightEnd')}
          value={values.nightEnd}
          error={errors.nightEnd}
          onChange={(time) => void form.setFieldValue('nightEnd', time)}
        />
      </FieldRow>
      <FieldRow>
        <HoursField
          label={t('rules.dailyHours')}
          hint={t('rules.dailyHoursHint')}
          {...bindTextField(form, 'dailyHours')}
        />
        <TextField
          label={t('rules.withholding')}
          hint={t('rules.withholdingHint')}
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          returnKeyType="done"
          {...bindTextField(form, 'withholdingRate')}
        />
      </FieldRow>
    </>
  );
}
