import { t } from 'i18next';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import { zActivateRequest, zLoginRequest } from '../../api/generated/zod.gen';
import { getErrorMessage } from '../error-message';

export const MIN_PASSWORD_LENGTH = zActivateRequest.shape.password.minLength ?? 1;

type AccountFieldSchemas = Record<'code' | 'name' | 'email' | 'password' | 'newPassword', z.ZodType<string, string>>;

/** The limits of the API contract, with messages in the current language. Passwords are never trimmed. */
export function createAccountFieldSchemas(): AccountFieldSchemas {
  const { code, name, email, password } = zActivateRequest.shape;
  const requiredText = z.string().trim().min(1, t('validation.required'));
  const requiredPassword = z.string().min(1, t('validation.required'));
  const tooShortMessage = t('account:fields.passwordTooShort', { limit: MIN_PASSWORD_LENGTH });
  return {
    code: limitLength(requiredText, code),
    name: limitLength(requiredText, name),
    email: requiredText.refine((text) => email.safeParse(text).success, t('account:fields.emailInvalid')),
    password: limitLength(requiredPassword, zLoginRequest.shape.password),
    newPassword: limitLength(z.string().min(MIN_PASSWORD_LENGTH, tooShortMessage), password),
  };
}

/** `fieldsByErrorCode` names the field that each server error code concerns. Any other error concerns the whole form. */
export function describeFormFailure<const Field extends string = never>(
  error: unknown,
  fieldsByErrorCode: Partial<Record<string, Field>> = {},
): { field: Field | null; message: string } {
  const errorCode = error instanceof ApiError ? error.code : null;
  return { field: fieldsByErrorCode[errorCode ?? ''] ?? null, message: getErrorMessage(error) };
}

function limitLength(schema: z.ZodString, { maxLength }: z.ZodString): z.ZodString {
  return maxLength === null ? schema : schema.max(maxLength, t('validation.tooLong', { limit: maxLength }));
}
