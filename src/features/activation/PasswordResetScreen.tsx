import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { requestPasswordReset } from '../../api/accounts';
import { createAccountFieldSchemas, describeFormFailure } from '../../services/account/account-forms';
import type { SignedOutScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FormFooter } from '../../shared/ui/FormFooter';
import { Screen } from '../../shared/ui/Screen';
import { TextField } from '../../shared/ui/TextField';
import { useRequestForm } from '../../shared/ui/use-request-form';
import { useRuntime } from '../../state/context';
import { EMAIL_INPUT_PROPS } from './input-props';

export function PasswordResetScreen({ navigation, route }: SignedOutScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation(['activation', 'account']);
  const { anonymousApi } = useRuntime();
  const form = useRequestForm({
    initialValues: { email: route.params.email },
    schema: z.object({ email: createAccountFieldSchemas().email }),
    async sendRequest({ email }) {
      await requestPasswordReset(anonymousApi, { email });
      navigation.navigate('NewPassword', { email, isCodeRequested: true });
    },
    describeFailure: (error) => describeFormFailure(error),
  });

  return (
    <Screen background="plain" footer={<FormFooter form={form} submitLabel={t('reset.sendCode')} />}>
      <EmptyState
        icon="key"
        title={t('reset.introductionTitle')}
        message={t('reset.introduction')}
        style={styles.introduction}
      />
      <TextField
        label={t('account:fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...form.bindField('email')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant="text"
        label={t('reset.haveCode')}
        onPress={() => navigation.navigate('NewPassword', { email: form.values.email, isCodeRequested: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0 },
});
