import type { TokenStore } from '../../src/platform/token-store';
import type { PhoneStore } from './phone-store';

export type FakeTokenStore = TokenStore & { setLocked(isKeystoreLocked: boolean): void };

export function createFakeTokenStore(store: PhoneStore): FakeTokenStore {
  return {
    async getToken() {
      const { isKeystoreLocked, token } = store.getState();
      if (isKeystoreLocked) throw new Error('The keystore is locked');
      return token;
    },
    setToken: async (token) => store.setState({ token }),
    clearToken: async () => store.setState({ token: null }),
    setLocked: (isKeystoreLocked) => store.setState({ isKeystoreLocked }),
  };
}
