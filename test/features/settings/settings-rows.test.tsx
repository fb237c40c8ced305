import { screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { renderApp } from '../../support/render-app';
import { pressControl } from '../../support/user-actions';

async function openSetting(title: RegExp) {
  const testAccount = await renderApp();
  await pressControl(/^More/);
  await pressControl(title);
  return testAccount;
}

it('applies the chosen theme to native dialogs too', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openSetting(/^Theme/);

  await pressControl('Dark', 'radio');

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('switches the language at once', async () => {
  await openSetting(/^Language/);

  await pressControl('Português', 'radio');

  expect(await screen.findByText('Definições')).toBeOnTheScreen();
});

it('saves the text size with Done', async () => {
  const { account } = await openSetting(/^Calendar text size/);
  await pressControl('Increase Text size');

  await pressControl('Done');

  await waitFor(() => expect(account.store.getState().settings.textScale).toBe(1.1));
});
