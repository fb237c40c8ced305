import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../api/client';
import type { Platform } from '../platform/platform';
import { createSerialQueue, type SerialQueue } from '../storage/serial-queue';
import type { Account } from './account';

export type Session =
  | { status: 'loading' | 'signed-out'; account: null }
  /** The stored account could not be opened. */
  | { status: 'failed'; account: null }
  /** An expired session needs a new sign-in. Its account stays open, so alarms continue. */
  | { status: 'signed-in' | 'expired'; account: Account };

/** One for each process, shared by the screens and the background tasks. */
export type AppRuntime = {
  platform: Platform;
  /** For the routes that need no token. */
  anonymousApi: ApiClient;
  sessionStore: StoreApi<Session>;
  /** Session transitions run one at a time. */
  enqueueTransition: SerialQueue;
};

export function createRuntime(platform: Platform): AppRuntime {
  return {
    platform,
    anonymousApi: createApiClient(platform.network, null),
    sessionStore: createStore<Session>(() => ({ status: 'loading', account: null })),
    enqueueTransition: createSerialQueue(),
  };
}

/** Resolves once every earlier transition, such as the restore at launch, has ended. */
export function waitForSession(runtime: AppRuntime): Promise<Session> {
  return runtime.enqueueTransition(async () => runtime.sessionStore.getState());
}
