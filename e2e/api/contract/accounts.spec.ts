import {
  activateAccount,
  changePassword,
  confirmPasswordReset,
  createAuthSessionsQuery,
  logIn,
  logOut,
  refreshToken,
  requestAccountDeletion,
  requestPasswordReset,
  revokeAuthSession,
} from '../../../src/api/accounts';
import type { Backend } from './backends';
import {
  type Client,
  connectClient,
  createActivation,
  describeEachBackend,
  DEVICE,
  expect,
  expectRefusal,
  PASSWORD,
  test,
} from './fixtures';

const NEW_PASSWORD = 'battery staple';

async function logInOnSecondPhone(backend: Backend, { api, user }: Client) {
  const body = { deviceId: 'second-phone', deviceName: 'iPhone 15', email: user.email, password: PASSWORD };
  return connectClient(backend, await logIn(api, body));
}

describeEachBackend(() => {
  test('an activation code ignores case, spaces and hyphens', async ({ backend, anonymousApi }) => {
    const code = (await backend.issueCode('own')).toLowerCase().replaceAll('-', ' ');

    const { user } = await activateAccount(anonymousApi, createActivation(code));

    expect(user).toMatchObject({ name: 'Alex Morgan', initials: 'AM', depot: { timeZone: 'Europe/Lisbon' } });
  });

  test('an unknown activation code gets 400', async ({ anonymousApi }) => {
    await expectRefusal(activateAccount(anonymousApi, createActivation('AAAA-BBBB-CCCC')), 400, 'invalid_code');
  });

  test('a used activation code gets 409', async ({ backend, anonymousApi }) => {
    const code = await backend.issueCode('own');
    await activateAccount(anonymousApi, createActivation(code));

    await expectRefusal(activateAccount(anonymousApi, createActivation(code)), 409, 'code_already_used');
  });

  test('an e-mail address that is in use gets 409 in any case', async ({ backend, anonymousApi, client }) => {
    const body = createActivation(await backend.issueCode('own'), { email: client.user.email.toUpperCase() });

    await expectRefusal(activateAccount(anonymousApi, body), 409, 'email_already_used');
  });

  test('an incorrect password gets 400 at sign-in', async ({ anonymousApi, client }) => {
    const body = { ...DEVICE, email: client.user.email, password: NEW_PASSWORD };

    await expectRefusal(logIn(anonymousApi, body), 400, 'invalid_credentials');
  });

  test('a phone that signs in again is listed once', async ({ anonymousApi, backend, client }) => {
    const body = { ...DEVICE, email: client.user.email, password: PASSWORD };

    const { api } = connectClient(backend, await logIn(anonymousApi, body));

    expect(await createAuthSessionsQuery(api).queryFn()).toMatchObject([{ isCurrent: true }]);
  });

  test('a renewal leaves the previous token valid', async ({ client }) => {
    await refreshToken(client.api);

    expect((await refreshToken(client.api)).user).toEqual(client.user);
  });

  test('sign-out revokes the token', async ({ anonymousApi, client }) => {
    await logOut(anonymousApi, client.token);

    await expectRefusal(refreshToken(client.api), 401, 'unauthorized');
  });

  test('a password change signs the other phones out', async ({ backend, client }) => {
    await logInOnSecondPhone(backend, client);

    await changePassword(client.api, { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

    expect(await createAuthSessionsQuery(client.api).queryFn()).toMatchObject([{ isCurrent: true }]);
  });

  test('a phone can revoke the auth session of another', async ({ backend, client }) => {
    const secondPhone = await logInOnSecondPhone(backend, client);
    const authSessions = await createAuthSessionsQuery(client.api).queryFn();

    await revokeAuthSession(client.api, authSessions.find(({ deviceName }) => deviceName === 'iPhone 15')!.id);

    await expectRefusal(refreshToken(secondPhone.api), 401, 'unauthorized');
  });

  test('a reset request does not reveal that an address is unknown', async ({ anonymousApi }) => {
    await expect(requestPasswordReset(anonymousApi, { email: 'nobody@example.com' })).resolves.toBeUndefined();
  });

  test('an incorrect reset code gets 400', async ({ anonymousApi, client }) => {
    const body = { ...DEVICE, email: client.user.email, code: 'AAAA-BBBB-CCCC', newPassword: NEW_PASSWORD };

    await expectRefusal(confirmPasswordReset(anonymousApi, body), 400, 'invalid_code');
  });

  test('account deletion with an incorrect password gets 400', async ({ client }) => {
    await expectRefusal(requestAccountDeletion(client.api, { password: NEW_PASSWORD }), 400, 'incorrect_password');
  });

  test('the token of a deleted account gets 401', async ({ client }) => {
    await requestAccountDeletion(client.api, { password: PASSWORD });

    await expectRefusal(refreshToken(client.api), 401, 'unauthorized');
  });
});
