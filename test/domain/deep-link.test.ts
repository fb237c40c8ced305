import { formatDeepLink, parseDeepLink } from '../../src/domain/deep-link';

test.each([{ screen: 'day', date: '2026-03-04' }, { screen: 'alarms' }] as const)('parses a formatted %j', (link) => {
  expect(parseDeepLink(formatDeepLink(link))).toEqual(link);
});

test.each(['turnout://day/2026-02-30', 'turnout://day', 'turnout://unknown', 'https://example.com/alarms'])(
  'gives null for %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
