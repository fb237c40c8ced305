import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MIN_PASSWORD_LENGTH } from '../../services/account/account-forms';
import { TextField } from '../../shared/ui/TextField';
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from './input-props';
import type { ActivationForm, ActivationMode } from './use-activation-form';

export function ActivationFields({ mode, form }: { mode: ActivationMode; form: ActivationForm }): ReactElement {
  const { t } = useTranslation(['activation', 'account']);
  const nameRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const isActivating = mode === 'activate';

  return (
    <>
      {isActivating && (
        <>
          <TextField
            label={t('activate.code')}
            hint={t('activate.codeHint')}
            {...CODE_INPUT_PROPS}
            {...form.bindField('code')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => nameRef.current?.focus()}
          />
          <TextField
            ref={nameRef}
            label={t('account:fields.name')}
            {...form.bindField('name')}
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailRef.current?.focus()}
          />
        </>
      )}
      <TextField
        ref={emailRef}
        label={t('account:fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...form.bindField('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('account:fields.password')}
        hint={isActivating ? t('account:fields.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
        {...form.bindField('password')}
        isPassword
        autoComplete={isActivating ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
