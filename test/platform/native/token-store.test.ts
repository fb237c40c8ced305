import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStore } from '../../../src/platform/native/token-store';
import { storedValues } from './support/async-storage-mock';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./support/async-storage-mock'));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => ({ password: 'stored-token' })),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'app.turnout.session' })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  storedValues.clear();
});

test('the token is stored so that a background task can read it', async () => {
  await tokenStore.setToken('new-token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'new-token', {
    service: 'app.turnout.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a token stored by this installation is returned', async () => {
  await tokenStore.setToken('stored-token');

  expect(await tokenStore.getToken()).toBe('stored-token');
});

test('a token left by an earlier installation is cleared', async () => {
  expect(await tokenStore.getToken()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.turnout.session' });
});

test('a locked keystore rejects and keeps the token', async () => {
  await tokenStore.setToken('stored-token');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(tokenStore.getToken()).rejects.toThrow('locked');

  expect(resetGenericPassword).not.toHaveBeenCalled();
});
