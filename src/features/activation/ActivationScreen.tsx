import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SignedOutScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { FormFooter } from '../../shared/ui/FormFooter';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';
import { useSession } from '../../state/context';
import { ActivationFields } from './ActivationFields';
import { ActivationHeader } from './ActivationHeader';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { type ActivationMode, useActivationForm } from './use-activation-form';

const MODES: ActivationMode[] = ['activate', 'signIn'];

export function ActivationScreen({ navigation }: SignedOutScreenProps<'Activation'>): ReactElement {
  const { t } = useTranslation(['activation', 'common']);
  const expiredUser = useSession().account?.store.getState().user ?? null;
  const [mode, setMode] = useState<ActivationMode>(expiredUser === null ? 'activate' : 'signIn');
  const form = useActivationForm(mode, expiredUser?.email ?? '');

  function changeMode(nextMode: ActivationMode): void {
    setMode(nextMode);
    form.clearErrors();
  }

  return (
    <Screen
      background="plain"
      hasTopInset
      footer={<FormFooter form={form} submitLabel={t(`${mode}.label`)} />}
      contentStyle={styles.content}
    >
      <ActivationHeader title={t(expiredUser === null ? 'title' : 'expired.title')} />
      {expiredUser !== null && <ExpiredSessionBanner />}
      <SegmentedControl
        label={t('modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`${value}.label`) }))}
        value={mode}
        onChange={changeMode}
      />
      <ActivationFields mode={mode} form={form} />
      {mode === 'signIn' && (
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
        />
      )}
      <Text variant="caption" color="secondary" style={styles.disclaimer}>
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  disclaimer: { marginTop: 'auto' },
});
