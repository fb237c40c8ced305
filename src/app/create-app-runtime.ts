import type { Platform } from '../platform/platform';
import { cancelAllNotifications } from '../services/alarms/alarm-sync';
import { reportError } from '../services/report-error';
import { clearWidgets } from '../services/widgets/widget-sync';
import { type AppRuntime, createRuntime } from '../state/runtime';
import { restoreSession } from '../state/session-actions';
import { applyLanguage } from './apply-language';
import { subscribeToDataChanges } from './synchronize';

/** Starts everything that must work without React, and begins to open the stored account. */
export function createAppRuntime(platform: Platform): AppRuntime {
  const runtime = createRuntime(platform);
  applyLanguage(runtime);

  runtime.sessionStore.subscribe(({ account }, previousSession) => {
    if (account === null || account === previousSession.account) return;
    applyLanguage(runtime);
    account.store.subscribe(({ settings }, previousState) => {
      if (settings.language !== previousState.settings.language) applyLanguage(runtime);
    });
    subscribeToDataChanges(runtime, account);
  });

  // Covers a launch without an account too, which finishes an interrupted sign-out.
  runtime.sessionStore.subscribe(({ status }, previousSession) => {
    if (status !== 'signed-out' || previousSession.status === 'signed-out') return;
    applyLanguage(runtime);
    cancelAllNotifications(platform).catch(reportError);
    clearWidgets(platform).catch(reportError);
  });

  restoreSession(runtime).catch(reportError);
  return runtime;
}
