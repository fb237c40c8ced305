import { renderAsync } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/app/create-app-runtime';
import { waitForSession } from '../../src/state/runtime';
import type { FakePlatform } from '../fakes/create-fake-platform';
import {
  closeAfterTest,
  getOpenAccount,
  openTestAccount,
  stopRuntime,
  type TestAccount,
  type TestAccountOptions,
} from './open-test-account';

function setActEnvironment(isActEnvironment: boolean) {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isActEnvironment });
}

afterEach(() => setActEnvironment(true));

/** Launches the whole app on `platform`, as its entry point does. */
export async function launchApp(platform: FakePlatform) {
  // Sync tasks, queries and timers update the screens between a test's steps, where no act() can enclose them and React
  // would warn. Testing Library clears the same flag during findBy and waitFor, and sets it for each render and event.
  // Await asynchronous results with findBy.
  setActEnvironment(false);
  const runtime = closeAfterTest(createAppRuntime(platform));
  await waitForSession(runtime);
  await renderAsync(<App runtime={runtime} />);
  return runtime;
}

type RenderAppOptions = TestAccountOptions & {
  /** Writes data before the launch. */
  arrange?: (testAccount: TestAccount) => Promise<unknown>;
  /** A deep link to open, e.g. "turnout://day/2026-03-04". */
  url?: string;
};

/** Launches the app for a signed-in user. */
export async function renderApp({ arrange, url, ...options }: RenderAppOptions = {}): Promise<TestAccount> {
  const testAccount = await openTestAccount(options);
  await arrange?.(testAccount);
  await stopRuntime(testAccount.runtime);

  const { platform } = testAccount;
  if (url !== undefined) jest.spyOn(platform.links, 'getLaunchUrl').mockResolvedValueOnce(url);
  const runtime = await launchApp(platform);
  return { platform, runtime, account: getOpenAccount(runtime) };
}
