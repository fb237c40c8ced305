import { z } from 'zod';

import type { ApiClient } from './client';
import type {
  ActivateRequest,
  AuthResponse,
  AuthSessionResponse,
  ChangePasswordRequest,
  ConfirmPasswordResetRequest,
  DeleteAccountRequest,
  LoginRequest,
  PasswordResetRequest,
} from './generated/types.gen';
import { zAuthResponse, zAuthSessionResponse } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

export function activateAccount(api: ApiClient, body: ActivateRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/activate', body, schema: zAuthResponse });
}

export function logIn(api: ApiClient, body: LoginRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/login', body, schema: zAuthResponse });
}

/** Takes the token explicitly, because the keystore has already been cleared. */
export function logOut(anonymousApi: ApiClient, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  return anonymousApi.request({ method: 'POST', path: '/logout', headers, schema: z.void() });
}

export function refreshToken(api: ApiClient): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/refresh', schema: zAuthResponse });
}

export function requestPasswordReset(api: ApiClient, body: PasswordResetRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/password-reset', body, schema: z.void() });
}

export function confirmPasswordReset(api: ApiClient, body: ConfirmPasswordResetRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/password-reset/confirm', body, schema: zAuthResponse });
}

export function changePassword(api: ApiClient, body: ChangePasswordRequest): Promise<void> {
  return api.request({ method: 'PUT', path: '/me/password', body, schema: z.void() });
}

export function requestAccountDeletion(api: ApiClient, body: DeleteAccountRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/me/delete', body, schema: z.void() });
}

export function createAuthSessionsQuery(api: ApiClient): ResourceQuery<AuthSessionResponse[]> {
  return {
    queryKey: ['auth-sessions'],
    queryFn: () => api.request({ path: '/me/sessions', schema: zAuthSessionResponse.array() }),
    staleTime: 0,
  };
}

export function revokeAuthSession(api: ApiClient, authSessionId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/me/sessions/${authSessionId}`, schema: z.void() });
}
