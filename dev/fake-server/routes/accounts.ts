import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';
import { defineRoute, HttpError, requireFound, type Route } from '../route';

export const DEFAULT_PASSWORD = 'correct horse';
export const PASSWORD_RESET_CODE = 'RSET-CODE-2345';

type UserFields = Partial<Api.UserResponse> & { password?: string };

export type AccountsResource = {
  routes: Route[];
  /** Defaults to Alex Morgan of the default depot, with DEFAULT_PASSWORD. */
  addUser(fields?: UserFields): Api.UserResponse;
  /** Starts an auth session, as `POST /login` does. */
  signIn(user: Api.UserResponse, deviceName?: string | null): Api.AuthResponse;
  issueCode(depot?: Api.DepotResponse): string;
  /** Makes the user's next request get 401. */
  revokeTokens(user: Api.UserResponse): void;
};

function normalizeCode(code: string): string {
  return code.replaceAll(/[\s-]/g, '').toUpperCase();
}

export function createAccountsResource({
  clock,
  defaultDepot,
  users,
  authSessionsByToken,
}: ServerContext): AccountsResource {
  const passwordsByUserId = new Map<string, string>();
  const codes = new Map<string, { depot: Api.DepotResponse; isUsed: boolean }>();

  function addUser({
    name = 'Alex Morgan',
    password = DEFAULT_PASSWORD,
    ...fields
  }: UserFields = {}): Api.UserResponse {
    const initials = name.replaceAll(/(\S)\S*\s*/g, '$1').toUpperCase();
    const email = `worker${users.size + 1}@example.com`;
    const user = { id: crypto.randomUUID(), name, email, initials, depot: defaultDepot, ...fields };
    users.set(user.id, user);
    passwordsByUserId.set(user.id, password);
    return user;
  }

  function signIn(
    user: Api.UserResponse,
    deviceName: string | null = null,
    deviceId: string | null = null,
  ): Api.AuthResponse {
    if (deviceId !== null) revokeDeviceTokens(user, deviceId);
    const token = crypto.randomUUID();
    const createdAt = new Date(clock.now()).toISOString();
    authSessionsByToken.set(token, { id: crypto.randomUUID(), userId: user.id, deviceId, deviceName, createdAt });
    return { token, user };
  }

  function issueCode(depot = defaultDepot): string {
    const code = crypto.randomUUID().slice(4, 18).toUpperCase();
    codes.set(normalizeCode(code), { depot, isUsed: false });
    return code;
  }

  function revokeTokens(user: Api.UserResponse, keptToken?: string): void {
    for (const [token, { userId }] of authSessionsByToken) {
      if (userId === user.id && token !== keptToken) authSessionsByToken.delete(token);
    }
  }

  function revokeDeviceTokens(user: Api.UserResponse, deviceId: string): void {
    for (const [token, authSession] of authSessionsByToken) {
      if (authSession.userId === user.id && authSession.deviceId === deviceId) authSessionsByToken.delete(token);
    }
  }

  function findUserByEmail(email: string): Api.UserResponse | undefined {
    return [...users.values()].find((user) => user.email === email.toLowerCase());
  }

  function checkPassword(user: Api.UserResponse, password: string): void {
    if (passwordsByUserId.get(user.id) !== password)
      throw new HttpError(400, 'incorrect_password', 'Incorrect password');
  }

  const routes = [
    defineRoute<Api.ActivateAccountData, Api.AuthResponse>('POST', '/activate', ({ body }) => {
      const code = codes.get(normalizeCode(body.code));
      if (!code) throw new HttpError(400, 'invalid_code', 'Invalid code');
      if (code.isUsed) throw new HttpError(409, 'code_already_used', 'code already used');
      if (findUserByEmail(body.email)) throw new HttpError(409, 'email_already_used', 'E-mail address already used');
      code.isUsed = true;
      const { name, email, password, deviceName, deviceId } = body;
      return signIn(addUser({ name, email: email.toLowerCase(), password, depot: code.depot }), deviceName, deviceId);
    }),
    defineRoute<Api.LogInData, Api.AuthResponse>('POST', '/login', ({ body }) => {
      const user = findUserByEmail(body.email);
      if (!user || passwordsByUserId.get(user.id) !== body.password) {
        throw new HttpError(400, 'invalid_credentials', 'Incorrect e-mail address or password');
      }
      return signIn(user, body.deviceName, body.deviceId);
    }),
    defineRoute<Api.RequestPasswordResetData>('POST', '/password-reset', () => undefined),
    defineRoute<Api.ConfirmPasswordResetData, Api.AuthResponse>('POST', '/password-reset/confirm', ({ body }) => {
      const user = findUserByEmail(body.email);
      if (!user || normalizeCode(body.code) !== normalizeCode(PASSWORD_RESET_CODE)) {
        throw new HttpError(400, 'invalid_code', 'Invalid code');
      }
      passwordsByUserId.set(user.id, body.newPassword);
      revokeTokens(user);
      return signIn(user, body.deviceName, body.deviceId);
    }),
    defineRoute<Api.RefreshTokenData, Api.AuthResponse>('POST', '/refresh', ({ authenticate }) => authenticate()),
    defineRoute<Api.LogOutData>('POST', '/logout', ({ authenticate }) => {
      authSessionsByToken.delete(authenticate().token);
    }),
    defineRoute<Api.GetCurrentUserData, Api.UserResponse>('GET', '/me', ({ authenticate }) => authenticate().user),
    defineRoute<Api.ChangePasswordData>('PUT', '/me/password', ({ authenticate, body }) => {
      const { user, token } = authenticate();
      checkPassword(user, body.currentPassword);
      passwordsByUserId.set(user.id, body.newPassword);
      revokeTokens(user, token);
    }),
    defineRoute<Api.DeleteAccountData>('POST', '/me/delete', ({ authenticate, body }) => {
      const { user } = authenticate();
      checkPassword(user, body.password);
      users.delete(user.id);
    }),
    defineRoute<Api.ListAuthSessionsData, Api.AuthSessionResponse[]>('GET', '/me/sessions', ({ authenticate }) => {
      const current = authenticate();
      return [...authSessionsByToken]
        .filter(([, { userId }]) => userId === current.user.id)
        .map(([token, { id, deviceName, createdAt }]) => ({
          id,
          deviceName,
          createdAt,
          renewedAt: createdAt,
          isCurrent: token === current.token,
        }));
    }),
    defineRoute<Api.RevokeAuthSessionData>('DELETE', '/me/sessions/{auth_session_id}', ({ authenticate, path }) => {
      const { user } = authenticate();
      const [token] = requireFound(
        [...authSessionsByToken].find(([, { id, userId }]) => id === path.auth_session_id && userId === user.id),
      );
      authSessionsByToken.delete(token);
    }),
  ];

  return { routes, addUser, signIn, issueCode, revokeTokens };
}
