import { zAuthResponse } from '../../src/api/generated/zod.gen';
import { createFakePlatform } from '../fakes/create-fake-platform';

function sendActivation({ network }: ReturnType<typeof createFakePlatform>, code: string, signal?: AbortSignal) {
  const body = { code, name: 'Alex Morgan', email: 'alex@example.com', password: 'correct horse', deviceId: 'phone' };
  return network.fetch(`${network.apiUrl}/activate`, { method: 'POST', body: JSON.stringify(body), signal });
}

describe('the fake server', () => {
  it('answers an activation in the format of the contract', async () => {
    const platform = createFakePlatform();

    const response = await sendActivation(platform, platform.server.accounts.issueCode());

    expect(zAuthResponse.parse(await response.json()).user.initials).toBe('AM');
  });

  it('answers 500 while isFailing is set', async () => {
    const platform = createFakePlatform();
    platform.server.switches.isFailing = true;

    expect((await sendActivation(platform, 'CODE')).status).toBe(500);
  });

  it('rejects a request while isOffline is set', async () => {
    const platform = createFakePlatform();
    platform.server.switches.isOffline = true;

    await expect(sendActivation(platform, 'CODE')).rejects.toThrow('Network request failed');
  });

  it('rejects a delayed request that is aborted', async () => {
    const platform = createFakePlatform();
    platform.server.switches.delayMs = 60_000;
    const controller = new AbortController();
    const response = sendActivation(platform, 'CODE', controller.signal);

    controller.abort();

    await expect(response).rejects.toThrow('Aborted');
  });
});
