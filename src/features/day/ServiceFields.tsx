import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestType } from '../../domain/rotation';
import { spacing } from '../../shared/theme/tokens';
import { bindTextField } from '../../shared/ui/form';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { TextField } from '../../shared/ui/TextField';
import type { ChangeForm } from './change-form';

const REST_TYPES: RestType[] = ['headquarters', 'away', 'none'];

export function ServiceFields({ form }: { form: ChangeForm }): ReactElement {
  const { t } = useTranslation('day');
  return (
    <>
      <View style={styles.row}>
        <TextField
          label={t('form.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          {...bindTextField(form, 'code')}
          style={styles.code}
        />
        <TextField
          label={t('form.description')}
          returnKeyType="done"
          {...bindTextField(form, 'description')}
          style={styles.description}
        />
      </View>
      <SegmentedControl
        label={t('form.restType')}
        isLabelVisible
        options={REST_TYPES.map((value) => ({ value, label: t(`form.restTypes.${value}`) }))}
        value={form.values.restType}
        onChange={(restType) => void form.setFieldValue('restType', restType)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  code: { flex: 1 },
  description: { flex: 3 },
});
