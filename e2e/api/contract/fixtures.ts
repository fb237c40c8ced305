import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { activateAccount } from '../../../src/api/accounts';
import { type ApiClient, createApiClient } from '../../../src/api/client';
import type { AuthResponse } from '../../../src/api/generated/types.gen';
import { createUniqueEmail } from '../../support/server';
import { type Backend, BACKEND_FACTORIES, type BackendName, type DepotChoice } from './backends';

export const PASSWORD = 'correct horse';
export const DEVICE = { deviceId: randomUUID(), deviceName: 'Pixel 8' };

export type Client = AuthResponse & { api: ApiClient };

type Fixtures = {
  backendName: BackendName;
  backend: Backend;
  anonymousApi: ApiClient;
  /** Activates a new account. */
  createClient(options?: { name?: string; depot?: DepotChoice }): Promise<Client>;
  client: Client;
  colleague: Client;
};

// Each Playwright worker creates a backend once, since the real one takes a few seconds.
const backends = new Map<BackendName, Backend>();

export const test = base.extend<Fixtures>({
  backendName: ['real', { option: true }],
  async backend({ backendName }, use) {
    const backend = backends.get(backendName) ?? (await BACKEND_FACTORIES[backendName]());
    backends.set(backendName, backend);
    await use(backend);
  },
  anonymousApi: ({ backend }, use) => use(createApiClient(backend.network, null)),
  createClient: ({ backend, anonymousApi }, use) =>
    use(async ({ name = 'Alex Morgan', depot = 'own' } = {}) => {
      const body = createActivation(await backend.issueCode(depot), { name });
      return connectClient(backend, await activateAccount(anonymousApi, body));
    }),
  client: async ({ createClient }, use) => use(await createClient()),
  colleague: async ({ createClient }, use) => use(await createClient({ name: 'Marta Reis' })),
});

/** Declares the same tests for the dev/ fake and for the real server. */
export function describeEachBackend(declareTests: () => void) {
  for (const backendName of ['fake', 'real'] as const) {
    test.describe(`${backendName} server`, () => {
      test.use({ backendName });
      declareTests();
    });
  }
}

export function createActivation(code: string, fields: { name?: string; email?: string } = {}) {
  return { ...DEVICE, code, name: 'Alex Morgan', email: createUniqueEmail(), password: PASSWORD, ...fields };
}

export function connectClient({ network }: Backend, authResponse: AuthResponse): Client {
  const credentials = { getToken: async () => authResponse.token, handleUnauthorized: async () => {} };
  return { ...authResponse, api: createApiClient(network, credentials) };
}

export function expectRefusal(response: Promise<unknown>, status: number, code: string) {
  return expect(response).rejects.toMatchObject({ status, code });
}

export { expect };
