import { screen } from '@testing-library/react-native';

import { HttpError } from '../../../dev/fake-server/route';
import { DEFAULT_PASSWORD } from '../../../dev/fake-server/routes/accounts';
import { createFakePlatform } from '../../fakes/create-fake-platform';
import { launchApp, renderApp } from '../../support/render-app';
import { fillFields, pressControl } from '../../support/user-actions';

async function fillActivationForm(textsByLabel: Record<string, string> = {}) {
  const platform = createFakePlatform();
  await launchApp(platform);
  await fillFields({
    'Activation code': platform.server.accounts.issueCode(),
    Name: 'Alex Morgan',
    'E-mail': 'alex@example.com',
    Password: DEFAULT_PASSWORD,
    ...textsByLabel,
  });
  return platform;
}

it('accepts an address with the space that a keyboard suggestion appends', async () => {
  await fillActivationForm({ 'E-mail': 'alex@example.com ' });

  await pressControl('Activate');

  expect(await screen.findByText('Central has no schedules yet')).toBeOnTheScreen();
});

it('sends nothing while the password is too short', async () => {
  const platform = await fillActivationForm({ Password: 'short' });

  await pressControl('Activate');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(platform.server.requests).toEqual([]);
});

it('asks for a connection and keeps the values when offline', async () => {
  const platform = await fillActivationForm();
  platform.server.switches.isOffline = true;

  await pressControl('Activate');

  expect(await screen.findByText('Connection needed to activate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alex Morgan');
});

it.each([
  [409, 'code_already_used', /^Code already used/],
  [429, 'too_many_attempts', /^Too many attempts/],
  [403, 'account_deactivated', /^This account has been deactivated/],
])('explains a %i %s', async (status, code, expectedMessage) => {
  const platform = await fillActivationForm();
  platform.server.overrideRoute('POST', '/activate', () => {
    throw new HttpError(status, code, 'Refused');
  });

  await pressControl('Activate');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('clears "Invalid code" when the code is edited', async () => {
  await fillActivationForm({ 'Activation code': 'AAAA-BBBB-CCCC' });
  await pressControl('Activate');
  await screen.findByText('Invalid code');

  await fillFields({ 'Activation code': 'AAAA-BBBB-CCC' });

  expect(screen.queryByText('Invalid code')).toBeNull();
});

it('needs only the password to continue after a 401', async () => {
  await renderApp({
    arrange: async ({ account, platform }) => platform.server.accounts.revokeTokens(account.store.getState().user),
  });
  await screen.findByText('Sign in again');

  await fillFields({ Password: DEFAULT_PASSWORD });
  await pressControl('Sign in');

  expect(await screen.findByText('Week 3 of 6')).toBeOnTheScreen();
});
