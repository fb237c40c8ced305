import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { changePassword, createAuthSessionsQuery } from '../../api/accounts';
import {
  createAccountFieldSchemas,
  describeFormFailure,
  MIN_PASSWORD_LENGTH,
} from '../../services/account/account-forms';
import { useFormHeader } from '../../shared/navigation/use-form-header';
import { Banner } from '../../shared/ui/Banner';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useDiscardGuard } from '../../shared/ui/use-discard-guard';
import { useRequestForm } from '../../shared/ui/use-request-form';
import { useAccount } from '../../state/context';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { api, queryClient } = useAccount();
  const showToast = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const { password, newPassword } = createAccountFieldSchemas();
  const form = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: z.object({ currentPassword: password, newPassword }),
    async sendRequest(values): Promise<void> {
      await changePassword(api, values);
      void queryClient.invalidateQueries(createAuthSessionsQuery(api));
      showToast(t('changePassword.done'));
      leaveScreen();
    },
    describeFailure: (error) => describeFormFailure(error, { incorrect_password: 'currentPassword' }),
  });
  const leaveScreen = useDiscardGuard(form.dirty);
  useFormHeader({ title: t('fields.password'), onSave: form.submitForm, isSaving: form.isSubmitting });

  return (
    <Screen background="plain">
      {form.formError !== null && <Banner variant="danger" message={form.formError} />}
      <TextField
        label={t('fields.currentPassword')}
        {...form.bindField('currentPassword')}
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <TextField
        ref={newPasswordRef}
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        {...form.bindField('newPassword')}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Text variant="caption" color="secondary">
        {t('changePassword.otherPhones')}
      </Text>
    </Screen>
  );
}
