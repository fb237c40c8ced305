import { Linking, NativeModules } from 'react-native';

import { links } from '../../../src/platform/native/links';
import { selectByPlatform } from './support/platform';

const consumeUrl = jest.fn();
NativeModules.TurnoutLaunchUrl = { consumeUrl };
const readLaunchUrl = selectByPlatform({ ios: consumeUrl, android: Linking.getInitialURL as jest.Mock });

test("the launch URL comes from the platform's source", async () => {
  readLaunchUrl.mockResolvedValue('turnout://day/2026-03-04');

  expect(await links.getLaunchUrl()).toBe('turnout://day/2026-03-04');
});

test('an ordinary launch has a null URL', async () => {
  readLaunchUrl.mockResolvedValue(undefined);

  expect(await links.getLaunchUrl()).toBeNull();
});

test('a URL opened while the app runs reaches the subscriber', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'turnout://day/2026-03-05' });

  expect(listener).toHaveBeenCalledWith('turnout://day/2026-03-05');
});
