import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NetworkError } from '../../api/errors';
import { createAccountFieldSchemas, describeFormFailure } from '../../services/account/account-forms';
import { signInWithActivationCode, signInWithPassword } from '../../services/account/sign-in';
import { type RequestForm, useRequestForm } from '../../shared/ui/use-request-form';
import { useRuntime } from '../../state/context';

export type ActivationMode = 'activate' | 'signIn';

const FIELDS_BY_ERROR_CODE = {
  invalid_code: 'code',
  code_already_used: 'code',
  email_already_used: 'email',
  invalid_credentials: 'password',
} as const;

export type ActivationForm = RequestForm<'code' | 'name' | 'email' | 'password'>;

/** Both modes share one set of values, so switching between them loses no text. */
export function useActivationForm(mode: ActivationMode, initialEmail: string): ActivationForm {
  const { t } = useTranslation('activation');
  const runtime = useRuntime();
  const { code, name, email, password, newPassword } = createAccountFieldSchemas();

  return useRequestForm({
    initialValues: { code: '', name: '', email: initialEmail, password: '' },
    schema:
      mode === 'activate'
        ? z.object({ code, name, email, password: newPassword })
        : z.object({ code: z.string(), name: z.string(), email, password }),
    sendRequest: (values) =>
      mode === 'activate'
        ? signInWithActivationCode(runtime, values)
        : signInWithPassword(runtime, { email: values.email, password: values.password }),
    describeFailure: (error) =>
      error instanceof NetworkError
        ? { field: null, message: t(`${mode}.offline`) }
        : describeFormFailure(error, FIELDS_BY_ERROR_CODE),
  });
}
