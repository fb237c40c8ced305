import { listChannelsByStop } from '../../src/domain/radio-channels';

test('matches a station without regard to case or accents', () => {
  const channels = [{ line: 'Douro', station: 'SAO BENTO', channel: '61' }];

  expect(listChannelsByStop(['São Bento', 'Harbour'], channels)).toEqual([['61'], []]);
});

test('at a junction, uses the line that covers most of the stops', () => {
  const channels = [
    { line: 'Valley', station: 'Central', channel: '70' },
    { line: 'Harbour', station: 'Central', channel: '61' },
    { line: 'Harbour', station: 'Dockyard', channel: '67' },
  ];

  expect(listChannelsByStop(['Central', 'Dockyard'], channels)).toEqual([['61'], ['67']]);
});
