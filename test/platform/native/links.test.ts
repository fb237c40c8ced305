import { AppState, Linking, NativeModules } from 'react-native';

import { createLinks } from '../../../src/platform/native/links';
import { describePlatform, selectByPlatform } from './support/platform';

const consumeUrl = jest.fn();
NativeModules.TurnoutLaunchUrl = { consumeUrl };
const readLaunchUrl = selectByPlatform({ ios: consumeUrl, android: Linking.getInitialURL as jest.Mock });

test("the launch URL comes from the platform's source", async () => {
  readLaunchUrl.mockResolvedValue('turnout://day/2026-03-04');

  expect(await createLinks().getLaunchUrl()).toBe('turnout://day/2026-03-04');
});

test('an ordinary launch has a null URL', async () => {
  readLaunchUrl.mockResolvedValue(undefined);

  expect(await createLinks().getLaunchUrl()).toBeNull();
});

test('a URL opened while the app runs reaches the subscriber', () => {
  const listener = jest.fn();
  createLinks().subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'turnout://day/2026-03-05' });

  expect(listener).toHaveBeenCalledWith('turnout://day/2026-03-05');
});

describePlatform('android', () => {
  beforeEach(() => readLaunchUrl.mockResolvedValue('turnout://day/2026-03-04'));

  test('the launch URL is reported once', async () => {
    const links = createLinks();
    await links.getLaunchUrl();

    expect(await links.getLaunchUrl()).toBeNull();
  });

  test('the URL of a later activity in the same process is reported', async () => {
    const links = createLinks();
    await links.getLaunchUrl();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

    expect(await links.getLaunchUrl()).toBe('turnout://day/2026-03-04');
  });
});
