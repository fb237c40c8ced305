import type { Platform } from '../platform/platform';
import { cancelAllNotifications } from '../services/alarm-sync';
import { reportError } from '../services/report-error';
import { clearWidgets } from '../services/widget-sync';
import { initializeI18n } from '../shared/i18n/i18n';
import { type LanguageSetting, resolveLanguage } from '../shared/i18n/language';
import type { Account } from '../state/account';
import { type AppRuntime, createRuntime } from '../state/runtime';
import { restoreSession } from '../state/session-actions';
import { subscribeToDataChanges } from './synchronize';

/** Starts everything that must work without React, and begins to open the stored account. */
export function createAppRuntime(platform: Platform): AppRuntime {
  const runtime = createRuntime(platform);
  applyLanguage(platform, 'system');

  runtime.sessionStore.subscribe(({ account }, previousSession) => {
    if (account === null || account === previousSession.account) return;
    subscribeToLanguage(account);
    subscribeToDataChanges(runtime, account);
  });

  // Covers a launch without an account too, which finishes an interrupted sign-out.
  runtime.sessionStore.subscribe(({ status }, previousSession) => {
    if (status !== 'signed-out' || previousSession.status === 'signed-out') return;
    cancelAllNotifications(platform).catch(reportError);
    clearWidgets(platform).catch(reportError);
  });

  restoreSession(runtime).catch(reportError);
  return runtime;
}

function subscribeToLanguage({ platform, store }: Account): void {
  applyLanguage(platform, store.getState().settings.language);
  store.subscribe(({ settings }, previousState) => {
    if (settings.language !== previousState.settings.language) applyLanguage(platform, settings.language);
  });
}

function applyLanguage(platform: Platform, setting: LanguageSetting): void {
  initializeI18n(resolveLanguage(setting, platform.device.getLanguageTags()));
}
