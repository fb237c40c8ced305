import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { openEventSocket } from '../services/event-socket';
import { startRequestSender } from '../services/request-sender';
import type { Account } from '../state/account';
import { useAccount, useRuntime } from '../state/context';
import { useIsOnline } from '../state/network-hooks';
import type { AppRuntime } from '../state/runtime';
import { EVENT_TASKS, REQUEST_EVENT_TYPES } from './live-tasks';
import { runTasks } from './synchronize';

/** Keeps the socket open and sends queued requests while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const runtime = useRuntime();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');

  useEffect(() => subscribeToSettledRequests(runtime, account), [runtime, account]);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const stopSender = startRequestSender(account);
    const closeSocket = openEventSocket(account, (type) => {
      void runTasks(runtime, account, type === 'ready' ? Object.values(EVENT_TASKS).flat() : EVENT_TASKS[type]);
    });
    return () => {
      stopSender();
      closeSocket();
    };
  }, [runtime, account, isOnline, isInForeground]);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function subscribeToSettledRequests(runtime: AppRuntime, account: Account): () => void {
  return account.requestQueue.subscribe(({ requests }, previousState) => {
    for (const { id, kind, outcome } of requests) {
      const previousStatus = previousState.requests.find((request) => request.id === id)?.outcome.status;
      if (previousStatus === 'pending' && outcome.status !== 'pending') {
        void runTasks(runtime, account, EVENT_TASKS[REQUEST_EVENT_TYPES[kind]]);
      }
    }
  });
}
