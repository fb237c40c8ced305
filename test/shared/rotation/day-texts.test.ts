import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { describeDay, getDayCode } from '../../../src/shared/rotation/day-texts';
import { toDisplayDay } from '../../../src/shared/rotation/display-day';
import { createAbsence, parseRotation } from '../../factories/calendar';

beforeEach(() => initializeI18n('en'));

test('a description lists date, code, times, indicators and conflict', () => {
  const day = toDisplayDay(parseRotation('13:40-23:00', { code: '210' }));

  expect(describeDay('2026-03-04', day, { indicators: { changed: true, note: true }, hasConflict: true })).toBe(
    'Wednesday 4 March 2026, 210, 13:40 to 23:00, changed, has a note, not enough rest',
  );
});

test('a description says that a night shift ends on the next day', () => {
  expect(describeDay('2026-03-04', toDisplayDay(parseRotation('22:00-06:00')))).toContain('22:00 to 06:00 next day');
});

test('an absence is described by its label', () => {
  const absence = createAbsence({ label: 'Sick leave' });

  expect(describeDay('2026-03-04', { kind: 'absence', absence })).toBe('Wednesday 4 March 2026, Sick leave');
});

test('the default code of a spare day is translated', () => {
  initializeI18n('pt');

  expect(getDayCode(toDisplayDay(parseRotation('SPARE', { code: 'Spare' })))).toBe('Reserva');
});
