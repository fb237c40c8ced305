import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import {
  createAccountFieldSchemas,
  describeFormFailure,
  MIN_PASSWORD_LENGTH,
} from '../../services/account/account-forms';
import { signInWithResetCode } from '../../services/account/sign-in';
import type { SignedOutScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { FormFooter } from '../../shared/ui/FormFooter';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useRequestForm } from '../../shared/ui/use-request-form';
import { useRuntime } from '../../state/context';
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from './input-props';

export function NewPasswordScreen({ route }: SignedOutScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation(['activation', 'account']);
  const runtime = useRuntime();
  const showToast = useToast();
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const { email, code, newPassword } = createAccountFieldSchemas();
  const form = useRequestForm({
    initialValues: { email: route.params.email, code: '', newPassword: '' },
    schema: z.object({ email, code, newPassword }),
    async sendRequest(values) {
      await signInWithResetCode(runtime, values);
      showToast(t('account:changePassword.done'));
    },
    describeFailure: (error) => describeFormFailure(error, { invalid_code: 'code' }),
  });

  return (
    <Screen background="plain" footer={<FormFooter form={form} submitLabel={t('reset.submit')} />}>
      {route.params.isCodeRequested ? (
        <Banner variant="info" icon="mail" title={t('reset.sentTitle')} message={t('reset.sentMessage')} />
      ) : (
        <Text color="secondary">{t('reset.codeIntroduction')}</Text>
      )}
      <TextField
        label={t('account:fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...form.bindField('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeRef.current?.focus()}
      />
      <TextField
        ref={codeRef}
        label={t('reset.code')}
        {...CODE_INPUT_PROPS}
        {...form.bindField('code')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('account:fields.newPassword')}
        hint={t('account:fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        {...form.bindField('newPassword')}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Text variant="caption" color="secondary">
        {t('account:changePassword.otherPhones')}
      </Text>
    </Screen>
  );
}
