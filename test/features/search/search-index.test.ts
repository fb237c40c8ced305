import { toSearchTerms } from '../../../src/domain/text-search';
import { createExcerpt } from '../../../src/features/search/excerpt';
import {
  indexNotes,
  indexPhotos,
  indexRotations,
  indexTags,
  searchEntries,
  type SearchEntry,
} from '../../../src/features/search/search-index';
import { createCalendarInputs, createOverride, createRotation } from '../../factories/calendar';
import { createNote, createPhoto, createTag } from '../../factories/day-records';

const TODAY = '2026-03-04';

function searchDates(entries: SearchEntry[], query: string) {
  return searchEntries(entries, toSearchTerms(query), TODAY).map(({ date }) => date);
}

test.each(['sao bento', 'SÃO', 'bento atra'])(
  '"%s" finds a note, whatever its case, accents and word order',
  (query) => {
    const entries = indexNotes([createNote({ text: 'Atraso em São Bento' }), createNote({ date: '2026-01-01' })]);

    expect(searchDates(entries, query)).toEqual([TODAY]);
  },
);

test('a photo is found by its caption', () => {
  expect(searchDates(indexPhotos([createPhoto({ caption: 'Pantógrafo' })]), 'pantografo')).toEqual([TODAY]);
});

test('a tag finds each day that has it', () => {
  const tags = [createTag({ id: 'a', name: 'Formação' }), createTag({ id: 'b', name: 'Late finish' })];
  const dayTags = [
    { date: '2026-03-05', tagId: 'a' },
    { date: '2026-03-06', tagId: 'b' },
    { date: '2026-03-07', tagId: 'a' },
  ];

  expect(searchDates(indexTags(tags, dayTags), 'formacao')).toEqual(['2026-03-05', '2026-03-07']);
});

test('a rotation code finds its next occurrences first', () => {
  const dates = searchDates(indexRotations(createCalendarInputs(), TODAY), '501');

  expect(dates.slice(0, 2)).toEqual(['2026-03-16', '2026-04-27']);
});

test('the code of a change recorded ten years ago is found', () => {
  const override = createOverride({ date: '2016-03-04', rotation: createRotation({ code: 'X9' }) });

  expect(searchDates(indexRotations(createCalendarInputs({ overrides: [override] }), TODAY), 'x9')).toEqual([
    '2016-03-04',
  ]);
});

test('past results follow the upcoming ones, newest first', () => {
  const notes = ['2025-01-01', '2026-04-01', '2026-02-01', TODAY].map((date) => createNote({ date }));

  expect(searchDates(indexNotes(notes), 'route')).toEqual([TODAY, '2026-04-01', '2026-02-01', '2025-01-01']);
});

test('the excerpt of a long note starts shortly before the match', () => {
  const [entry] = indexNotes([createNote({ text: `${'word '.repeat(50)}held at\nSão Bento` })]);

  const excerpt = createExcerpt(entry as SearchEntry, ['sao']);

  expect(excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ')).toBe(
    '… word held at [São] Bento',
  );
});
