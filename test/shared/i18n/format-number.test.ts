import { formatByteCount, formatDuration, formatMoney } from '../../../src/shared/i18n/format-number';
import { initializeI18n } from '../../../src/shared/i18n/i18n';

beforeEach(() => initializeI18n('en'));

test.each([
  [0, '0\u00a0min'],
  [45, '45\u00a0min'],
  [425, '7\u00a0h\u00a005'],
  [720, '12\u00a0h'],
  [109_080, '1,818\u00a0h'],
  [-90, '−1\u00a0h\u00a030'],
])('%i minutes are "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en', -735, 'EUR', '−€7.35'],
  ['en', 500, 'JPY', 'JP¥500'],
  ['pt', 2450, 'EUR', '24,50\u00a0€'],
] as const)('in %s, %i minor units of %s are "%s"', (language, minorUnits, currency, expected) => {
  initializeI18n(language);
  expect(formatMoney(minorUnits, currency)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1000, '1 kB'],
  [1_540_000, '1.5 MB'],
])('%i bytes are "%s"', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
