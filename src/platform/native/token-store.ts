import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../token-store';
import { adapterStore } from './key-value-store';

const SERVICE = 'app.turnout.session';
const HAS_STORED_TOKEN_KEY = 'hasStoredToken';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

async function getToken(): Promise<string | null> {
  // The iOS keychain survives an uninstall and `adapterStore` does not, so without the key any token is an old one.
  if ((await adapterStore.getItem(HAS_STORED_TOKEN_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
}

async function setToken(token: string): Promise<void> {
  await adapterStore.setItem(HAS_STORED_TOKEN_KEY, 'true');
  // Both options let a background task read the token while the phone is locked.
  const result = await setGenericPassword('session', token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keystore refused the token of service "${SERVICE}"`);
}

export const tokenStore: TokenStore = { getToken, setToken, clearToken };
