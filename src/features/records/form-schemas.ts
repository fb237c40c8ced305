import i18next from 'i18next';
import { z } from 'zod';

import type { Tag } from '../../domain/day-records';
import { normalizeSearchText } from '../../domain/text-search';
import { createTextSchema } from '../../shared/ui/form';

export const MAX_NOTE_LENGTH = 10_000;
const MAX_CAPTION_LENGTH = 200;
const MAX_TAG_NAME_LENGTH = 30;

/** Counts the code points of the text that is saved, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function createNoteSchema(): z.ZodType {
  return z.object({ text: createTextSchema(MAX_NOTE_LENGTH).min(1, i18next.t('validation.required')) });
}

export function createCaptionSchema(): z.ZodType {
  return z.object({ caption: createTextSchema(MAX_CAPTION_LENGTH) });
}

/** A name must differ from those of `otherTags` by more than case and accents. */
export function createTagSchema(otherTags: readonly Tag[]): z.ZodType {
  const usedNames = new Set(otherTags.map(({ name }) => normalizeSearchText(name)));
  return z.object({
    name: createTextSchema(MAX_TAG_NAME_LENGTH)
      .min(1, i18next.t('validation.required'))
      .refine((name) => !usedNames.has(normalizeSearchText(name)), i18next.t('records:tags.duplicateName')),
  });
}
