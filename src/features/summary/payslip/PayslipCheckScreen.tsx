import { FormSectionHeader } from '../FormSectionHeader';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reconcilePayslip } from '../../../domain/payslip';
import { formatMonth } from '../../../shared/i18n/format-date';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { useRecordForm } from '../../../shared/navigation/use-record-form';
import { Banner } from '../../../shared/ui/Banner';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { useToast } from '../../../shared/ui/Toast';
import { useAccount } from '../../../state/context';
import { savePayslipCheck } from '../../../state/pay-actions';
import { useCurrency, useMonthAccounting, usePayslipCheck } from '../../../state/pay-hooks';
import { createPayslipSchema, parsePaidAmounts, toPayslipFormValues } from './payslip-form';
import { PayslipLineCard } from './PayslipLineCard';
import { PayslipResult } from './PayslipResult';

export function PayslipCheckScreen({ route }: RootScreenProps<'PayslipCheck'>): ReactElement {
  const { t } = useTranslation('pay');
  const { month } = route.params;
  const account = useAccount();
  const currency = useCurrency();
  const showToast = useToast();
  const accounting = useMonthAccounting(month);
  const savedCheck = usePayslipCheck(month);
  const [initialValues] = useState(() => toPayslipFormValues(savedCheck?.paidAmounts ?? {}, currency));

  const { form } = useRecordForm({
    title: t('payslip.title'),
    initialValues,
    schema: createPayslipSchema(currency),
    async saveRecord(values) {
      await savePayslipCheck(account, month, parsePaidAmounts(values, currency));
      showToast(t('payslip.saved'));
    },
  });

  // The form's ids keep a removed line on the screen while its field is blank or invalid.
  const reconciliation = reconcilePayslip(
    accounting,
    parsePaidAmounts(form.values, currency),
    Object.keys(form.values),
  );
  if (reconciliation.lines.length === 0) {
    return (
      <Screen background="plain">
        <EmptyState icon="receipt_long" title={t('payslip.empty')} message={t('payslip.emptyMessage')} />
      </Screen>
    );
  }

  const footer =
    form.submitCount > 0 && !form.isValid ? (
      <Banner variant="danger" message={t('validation.form')} />
    ) : (
      <PayslipResult {...reconciliation} />
    );
  return (
    <Screen background="plain" footer={footer}>
      <FormSectionHeader title={formatMonth(month, 'withYear')} message={t('payslip.instructions')} />
      {reconciliation.lines.map((line) => (
        <PayslipLineCard key={line.id} line={line} accounting={accounting} form={form} />
      ))}
    </Screen>
  );
}
