import { t } from 'i18next';

import { ApiError, InvalidResponseError, NetworkError } from '../api/errors';
import { errors } from '../shared/i18n/en/errors';

/** The translated sentence that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return t('errors.offline');
  if (error instanceof InvalidResponseError) return t('errors.server');
  if (!(error instanceof ApiError)) return t('errors.generic');

  if (isTranslatedCode(error.code)) return t(error.code, { ns: 'errors' });
  if (error.status === 429) return t('errors.tooManyAttempts');
  if (error.status >= 500 || error.code === null) return t('errors.server');
  return error.detail;
}

/** The `failure` of a LoadFailureState, which as a shared component cannot import the API's errors. */
export function describeLoadFailure(error: unknown): { isOffline: boolean; message: string } {
  return { isOffline: error instanceof NetworkError, message: getErrorMessage(error) };
}

function isTranslatedCode(code: string | null): code is keyof typeof errors {
  return code !== null && Object.hasOwn(errors, code);
}
