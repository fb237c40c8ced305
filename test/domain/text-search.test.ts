import { matchesSearchTerms, normalizeSearchText, toSearchTerms } from '../../src/domain/text-search';

test.each([
  ['sao bento', true],
  ['SÃO', true],
  ['bento  estac', true],
  ['Sa\u0303o', true],
  ['sao campanha', false],
  ['.*', false],
])('the query "%s" matching "Estação de São Bento" is %s', (query, expected) => {
  expect(matchesSearchTerms(normalizeSearchText('Estação de São Bento'), toSearchTerms(query))).toBe(expected);
});

test('a blank query has no terms', () => {
  expect(toSearchTerms('  ')).toEqual([]);
});
