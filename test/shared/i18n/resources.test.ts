import { enResources } from '../../../src/shared/i18n/en/resources';
import { ptResources } from '../../../src/shared/i18n/pt/resources';

function listTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources: object) {
  return Object.fromEntries(listTexts(resources).map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]));
}

function listKeys(resources: object) {
  return listTexts(resources)
    .map(([key]) => key)
    .sort();
}

test('Portuguese has exactly the English keys', () => {
  expect(listKeys(ptResources)).toEqual(listKeys(enResources));
});

test('each Portuguese text has the placeholders of its English text', () => {
  expect(getPlaceholdersByKey(ptResources)).toEqual(getPlaceholdersByKey(enResources));
});

test('no text is empty', () => {
  expect(listTexts({ enResources, ptResources }).filter(([, text]) => text.trim() === '')).toEqual([]);
});
