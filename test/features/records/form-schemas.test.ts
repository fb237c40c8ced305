import { createNoteSchema, createTagSchema } from '../../../src/features/records/form-schemas';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { createTag } from '../../factories/day-records';

beforeAll(() => initializeI18n('en'));

function getNoteError(text: string) {
  return createNoteSchema().safeParse({ text }).error?.issues[0]?.message;
}

test.each(['a', '🚆'])('a note of 10,000 times "%s" is valid', (character) => {
  expect(getNoteError(character.repeat(10_000))).toBeUndefined();
});

test('a note of 10,001 characters gets an error that names the limit', () => {
  expect(getNoteError('a'.repeat(10_001))).toBe('Use at most 10,000 characters');
});

test('a blank note is rejected', () => {
  expect(getNoteError(' \n ')).toBe('Fill in this field');
});

test('a tag name that differs from another only in case and accents is rejected', () => {
  const result = createTagSchema([createTag({ name: 'Formação' })]).safeParse({ name: ' formacao ' });

  expect(result.error?.issues[0]?.message).toBe('You already have a tag with this name');
});
