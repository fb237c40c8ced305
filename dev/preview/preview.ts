import type { AppRuntime } from '../../src/state/runtime';
import type { SimulatedPlatform } from '../adapters/create-simulated-platform';
import type { AccountArrangement } from './arrange-account';

/** The controls that the panel and the end-to-end tests use, published as `window.preview`. */
export type Preview = SimulatedPlatform & {
  runtime: AppRuntime;
  arrangeAccount(arrangement: AccountArrangement): Promise<void>;
  runBackgroundFetch(): Promise<void>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface Window {
    preview: Preview;
  }
}

/** Dispatched on the parent window once `window.preview` exists. */
export const PREVIEW_READY_EVENT = 'preview-ready';

/** The localStorage key of the persisted PhoneState. */
export const PHONE_STATE_KEY = 'phone-state';
