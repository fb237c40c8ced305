import i18next from 'i18next';

import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { resolveLanguage } from '../../../src/shared/i18n/language';

test('the system setting takes the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['fr-FR', 'pt-BR', 'en-GB'])).toBe('pt');
});

test('the system setting falls back to English', () => {
  expect(resolveLanguage('system', ['de-DE'])).toBe('en');
});

test('a chosen language overrides the language of the phone', () => {
  expect(resolveLanguage('en', ['pt-PT'])).toBe('en');
});

test('a second initialisation changes the language synchronously', () => {
  initializeI18n('en');
  initializeI18n('pt');
  expect(i18next.t('actions.save')).toBe('Guardar');
});

test('zero is plural in European Portuguese', () => {
  initializeI18n('pt');
  expect(i18next.t('dates.dayCount', { count: 0 })).toBe('0 dias');
});
