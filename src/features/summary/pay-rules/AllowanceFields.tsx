import { FormSectionHeader } from '../FormSectionHeader';
import { FieldArray, type FormikProps, FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { ALLOWANCE_UNITS } from '../../../domain/pay-rules';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { bindTextField } from '../../../shared/ui/form';
import { IconButton } from '../../../shared/ui/IconButton';
import { OptionSheet } from '../../../shared/ui/OptionSheet';
import { SelectField } from '../../../shared/ui/SelectField';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { TextField } from '../../../shared/ui/TextField';
import { AmountField } from '../number-fields';
import { useOutlineStyle } from '../use-outline-style';
import type { AllowanceFormValues, PayRulesFormValues } from './pay-rules-form';

type PayRulesForm = FormikProps<PayRulesFormValues>;

export function AllowanceFields({ form }: { form: PayRulesForm }): ReactElement {
  const { t } = useTranslation('pay');
  return (
    <FormikProvider value={form}>
      <FormSectionHeader title={t('rules.allowances')} message={t('rules.allowancesHint')} />
      <FieldArray name="allowances">
        {({ push, remove }) => (
          <>
            {form.values.allowances.map((allowance, index) => (
              <AllowanceCard
                key={allowance.id}
                form={form}
                allowance={allowance}
                index={index}
                onRemove={() => void remove(index)}
              />
            ))}
            <Button
              variant="secondary"
              icon="add"
              label={t('rules.addAllowance')}
              onPress={() => push(createEmptyAllowance())}
            />
          </>
        )}
      </FieldArray>
    </FormikProvider>
  );
}

function createEmptyAllowance(): AllowanceFormValues {
  return { id: createUuid(), name: '', unit: 'worked-day', rate: '', isTaxable: true };
}

type AllowanceCardProps = { form: PayRulesForm; allowance: AllowanceFormValues; index: number; onRemove: () => void };

function AllowanceCard({ form, allowance, index, onRemove }: AllowanceCardProps): ReactElement {
  const { t } = useTranslation('pay');
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const outlineStyle = useOutlineStyle();
  const path = `allowances.${index}` as const;

  function openUnitSheet(): void {
    Keyboard.dismiss();
    setIsUnitSheetOpen(true);
  }

  return (
    <Card style={[styles.card, outlineStyle]}>
      <View style={styles.nameRow}>
        <TextField
          label={t('rules.allowanceName')}
          placeholder={t('rules.allowancePlaceholder')}
          returnKeyType="done"
          style={styles.name}
          {...bindTextField(form, `${path}.name`)}
        />
        <IconButton
          icon="delete"
          color="secondary"
          label={t('rules.removeAllowance', { name: allowance.name })}
          onPress={onRemove}
        />
      </View>
      <AmountField label={t('rules.allowanceRate')} {...bindTextField(form, `${path}.rate`)} />
      <SelectField
        label={t('rules.allowanceUnit')}
        value={t(`units.${allowance.unit}`)}
        isOpen={isUnitSheetOpen}
        onPress={openUnitSheet}
      />
      <SwitchRow
        variant="field"
        title={t('taxable')}
        value={allowance.isTaxable}
        onChange={(isTaxable) => void form.setFieldValue(`${path}.isTaxable`, isTaxable)}
      />
      <OptionSheet
        isVisible={isUnitSheetOpen}
        title={t('rules.allowanceUnit')}
        options={ALLOWANCE_UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
        value={allowance.unit}
        onSelect={(unit) => void form.setFieldValue(`${path}.unit`, unit)}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
