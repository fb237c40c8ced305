import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reportError } from '../services/report-error';
import { useRuntime, useSession } from '../state/context';
import { handleNotificationEvent } from './background-tasks';
import { flushDataChanges, synchronizeAll } from './synchronize';

/** Synchronises at launch, after sign-in, on foreground and on reconnection, and tells TanStack Query of the last two. */
export function useLifecycleSync(): void {
  const runtime = useRuntime();
  const session = useSession();

  // Not delayed: a change before the first alarm plan would raise no notice of an alarm that it moves into the past.
  useEffect(() => {
    if (session.account !== null) void synchronizeAll(runtime);
  }, [runtime, session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void synchronizeAll(runtime);
      else void flushDataChanges(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);

  useEffect(
    () =>
      runtime.platform.network.status.subscribe((isOnline) => {
        const isReconnection = isOnline && !onlineManager.isOnline();
        onlineManager.setOnline(isOnline);
        if (isReconnection) void synchronizeAll(runtime);
      }),
    [runtime],
  );

  useEffect(
    () =>
      runtime.platform.scheduler.subscribe((event) => void handleNotificationEvent(runtime, event).catch(reportError)),
    [runtime],
  );
}
