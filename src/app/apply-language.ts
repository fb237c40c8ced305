import { initializeI18n } from '../shared/i18n/i18n';
import { resolveLanguage } from '../shared/i18n/language';
import type { AppRuntime } from '../state/runtime';

/** Follows the open account's setting, or else the phone. Android keeps the process when its language changes. */
export function applyLanguage({ platform, sessionStore }: AppRuntime): void {
  const setting = sessionStore.getState().account?.store.getState().settings.language ?? 'system';
  initializeI18n(resolveLanguage(setting, platform.device.getLanguageTags()));
}
