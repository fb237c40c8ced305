import { createReferenceEntry, searchReference } from '../../src/domain/reference-search';

const entries = [
  ['E20', 'See E1'],
  ['E10', 'Antena avariada'],
  ['E1', 'Falha de comunicação'],
].map(([code, meaning]) => createReferenceEntry(code, code, code, meaning));

function searchCodes(query: string) {
  return searchReference(entries, query).map((entry) => entry.item);
}

test('ranks the exact code, then a code prefix, then other text', () => {
  expect(searchCodes('e1')).toEqual(['E1', 'E10', 'E20']);
});

test('ignores case, accents and word order', () => {
  expect(searchCodes('COMUNICACAO falha')).toEqual(['E1']);
});
