import type { ApiClient } from './client';
import type { AuthResponse } from './generated/types.gen';
import { zAuthResponse } from './generated/zod.gen';

export function refreshToken(api: ApiClient): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/refresh', schema: zAuthResponse });
}
