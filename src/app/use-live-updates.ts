import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { retryWithBackoff } from '../services/backoff';
import { openEventSocket, type SocketEventType } from '../services/event-socket';
import { startRequestSender } from '../services/request-sender';
import type { Account } from '../state/account';
import { useAccount, useRuntime } from '../state/context';
import { useIsOnline } from '../state/network-hooks';
import { subscribeToSettledRequests } from '../state/request-queue';
import type { AppRuntime } from '../state/runtime';
import { EVENT_TASKS, REQUEST_EVENT_TYPES } from './live-tasks';
import type { SyncTask } from './sync-tasks';
import { flushDataChanges } from './synchronize';

/** Keeps the socket open and sends queued requests while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const runtime = useRuntime();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');

  useEffect(() => {
    if (isOnline && isInForeground) return startLiveUpdates(runtime, account);
  }, [runtime, account, isOnline, isInForeground]);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function startLiveUpdates(runtime: AppRuntime, account: Account): () => void {
  const controller = new AbortController();

  async function runEventTask(task: SyncTask): Promise<void> {
    // The server sends an event once, so a failed fetch is retried.
    await retryWithBackoff(() => task(account, runtime), controller.signal);
    // The fetch can have ended after the app went to the background.
    if (controller.signal.aborted && !account.signal.aborted) await flushDataChanges(runtime);
  }

  function runEventTasks(type: SocketEventType): void {
    const tasks = type === 'ready' ? Object.values(EVENT_TASKS).flat() : EVENT_TASKS[type];
    for (const task of tasks) void runEventTask(task);
  }

  const unsubscribe = subscribeToSettledRequests(account, ({ kind }) => runEventTasks(REQUEST_EVENT_TYPES[kind]));
  const stopSender = startRequestSender(account);
  const closeSocket = openEventSocket(account, runEventTasks);

  function stopLiveUpdates(): void {
    account.signal.removeEventListener('abort', stopLiveUpdates);
    controller.abort();
    unsubscribe();
    stopSender();
    closeSocket();
  }

  account.signal.addEventListener('abort', stopLiveUpdates);
  return stopLiveUpdates;
}
