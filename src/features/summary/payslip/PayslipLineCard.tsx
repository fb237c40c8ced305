import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, StyleSheet, View } from 'react-native';

import type { MonthAccounting } from '../../../domain/accounting';
import type { PayslipLine } from '../../../domain/payslip';
import { spacing } from '../../../shared/theme/tokens';
import { Badge, type BadgeVariant } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { bindTextField } from '../../../shared/ui/form';
import { RowContainer } from '../../../shared/ui/RowContainer';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { useAccountState } from '../../../state/context';
import { useCurrency } from '../../../state/pay-hooks';
import { AllowanceRow, AmountRow, EntryRow } from '../accounting/accounting-rows';
import { formatAmountField } from '../accounting/pay-texts';
import { AmountField } from '../number-fields';
import { useOutlineStyle } from '../use-outline-style';
import type { PayslipFormValues } from './payslip-form';
import { describeDifference, getLineTitle } from './payslip-texts';

/** Points at the default font scale. The result moves under the field when both do not fit. */
const MIN_WIDTHS = { field: 100, result: 125 };

type PayslipLineCardProps = { line: PayslipLine; accounting: MonthAccounting; form: FormikProps<PayslipFormValues> };

export function PayslipLineCard({ line, accounting, form }: PayslipLineCardProps): ReactElement {
  const { t } = useTranslation('pay');
  const currency = useCurrency();
  const outlineStyle = useOutlineStyle();
  const { fontScale } = useWindowDimensions();
  const field = bindTextField(form, line.id);
  const payRules = useAccountState((state) => state.payRules);
  const title = getLineTitle(line, payRules);

  return (
    <RowGroup style={outlineStyle}>
      <ExpectedRow line={line} accounting={accounting} title={title} />
      <RowContainer style={styles.paidRow}>
        <AmountField
          {...field}
          value={form.values[line.id] ?? ''}
          label={t('payslip.paid')}
          aria-label={t('payslip.paidFor', { line: title })}
          style={[styles.field, { flexBasis: MIN_WIDTHS.field * fontScale }]}
        />
        <View style={[styles.result, { flexBasis: MIN_WIDTHS.result * fontScale }]}>
          {line.paidAmount === null ? (
            <Button
              variant="text"
              icon="content_copy"
              size="small"
              label={t('payslip.same')}
              aria-label={t('payslip.sameFor', { line: title })}
              onPress={() => field.onChangeText(formatAmountField(line.expectedAmount, currency))}
            />
          ) : (
            <Badge label={describeDifference(line.difference, currency)} variant={getBadgeVariant(line.difference)} />
          )}
        </View>
      </RowContainer>
    </RowGroup>
  );
}

function getBadgeVariant(difference: number | null): BadgeVariant {
  if (difference === 0) return 'accent';
  return difference !== null && difference < 0 ? 'danger' : 'warning';
}

type ExpectedRowProps = { line: PayslipLine; accounting: MonthAccounting; title: string };

/** Turnout's own figure, which opens what it is made of. */
function ExpectedRow({ line, accounting, title }: ExpectedRowProps): ReactElement {
  const { t } = useTranslation('pay');
  switch (line.kind) {
    case 'allowance':
      return <AllowanceRow line={line.allowanceLine} month={accounting.month} />;
    case 'entry':
      return <EntryRow entry={line.entry} />;
    case 'removed-allowance':
    case 'removed-entry':
      return <AmountRow title={title} subtitle={t('payslip.notExpected')} amount={line.expectedAmount} />;
  }
}

const styles = StyleSheet.create({
  paidRow: { flexWrap: 'wrap', paddingVertical: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
  result: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
