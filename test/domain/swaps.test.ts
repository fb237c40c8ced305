import { resolveDay } from '../../src/domain/resolve-days';
import { findSwapCandidates } from '../../src/domain/swap-candidates';
import { findAcceptanceRestriction, findOfferRestriction, type SwapKind } from '../../src/domain/swaps';
import { DEFAULT_WORKING_TIME_LIMITS } from '../../src/domain/working-time-limits';
import {
  createAbsence,
  createCalendarInputs,
  createHoliday,
  createInputsWithDays,
  parseRotation,
} from '../factories/calendar';

const TODAY = '2026-03-04';
const MONDAY = '2026-03-09';
const TUESDAY = '2026-03-10';
const SATURDAY = '2026-03-14';

describe('findOfferRestriction', () => {
  test.each([
    { date: '2026-03-03', kind: 'swap', expected: 'past' },
    { date: TODAY, kind: 'swap', expected: null },
    { date: '2028-03-03', kind: 'swap', expected: null },
    { date: '2028-03-04', kind: 'swap', expected: 'too-far' },
    { date: SATURDAY, kind: 'swap', expected: null },
    { date: SATURDAY, kind: 'replacement', expected: 'rest-day' },
  ] as const)('is $expected for a $kind on $date', ({ date, kind, expected }) => {
    expect(findOfferRestriction(resolveDay(createCalendarInputs(), date), kind, TODAY)).toBe(expected);
  });
});

describe.each([
  { name: 'an absence', fields: { absences: [createAbsence({ startDate: SATURDAY })] }, expected: 'unavailable' },
  {
    name: 'a confirmed holiday',
    fields: { holidays: [createHoliday({ startDate: SATURDAY })] },
    expected: 'unavailable',
  },
  {
    name: 'a planned holiday',
    fields: { holidays: [createHoliday({ startDate: SATURDAY, status: 'planned' })] },
    expected: null,
  },
  { name: 'no schedule', fields: { assignments: [] }, expected: 'unscheduled' },
])('a day with $name', ({ fields, expected }) => {
  const day = resolveDay(createCalendarInputs(fields), SATURDAY);

  test(`has the offer restriction ${expected}`, () => {
    expect(findOfferRestriction(day, 'swap', TODAY)).toBe(expected);
  });

  test(`has the acceptance restriction ${expected}`, () => {
    expect(findAcceptanceRestriction(day, 'swap')).toBe(expected);
  });
});

test.each([
  { cell: '07:00-15:00', expected: 'has-shift' },
  { cell: 'SPARE', expected: null },
  { cell: 'RD', expected: null },
])('accepting a replacement while working $cell has the restriction $expected', ({ cell, expected }) => {
  const day = resolveDay(createInputsWithDays({ [TUESDAY]: cell }), TUESDAY);

  expect(findAcceptanceRestriction(day, 'replacement')).toBe(expected);
});

describe('findSwapCandidates', () => {
  /** The sender works 07:00–15:00 from Monday to Friday and offers Tuesday. A null cell is an unavailable day. */
  function findCandidates(kind: SwapKind, cellsByInitials: Record<string, Record<string, string | null>>) {
    const calendars = Object.entries(cellsByInitials).map(([initials, cellsByDate]) => ({
      colleague: { id: initials, initials },
      days: Object.entries(cellsByDate).map(([date, cell]) => ({
        date,
        rotation: cell === null ? null : parseRotation(cell, { code: '402', description: '' }),
      })),
    }));
    return findSwapCandidates(createCalendarInputs(), { date: TUESDAY, kind }, calendars, DEFAULT_WORKING_TIME_LIMITS);
  }

  function findInitials(...parameters: Parameters<typeof findCandidates>) {
    return findCandidates(...parameters).map(({ colleague }) => colleague.initials);
  }

  test('omits a colleague who is unavailable', () => {
    expect(findInitials('swap', { AT: { [TUESDAY]: null }, MR: { [TUESDAY]: 'RD' } })).toEqual(['MR']);
  });

  test('omits a colleague who works the same rotation', () => {
    expect(findInitials('swap', { AT: { [TUESDAY]: '07:00-15:00' } })).toEqual([]);
  });

  test('lists only colleagues without a timed shift for a replacement', () => {
    const calendars = { AT: { [TUESDAY]: '09:00-17:00' }, JS: { [TUESDAY]: 'SPARE' }, MR: { [TUESDAY]: 'RD' } };

    expect(findInitials('replacement', calendars)).toEqual(['JS', 'MR']);
  });

  test.each([
    { cell: '11:00-19:00', expected: [] },
    { cell: '11:00-19:01', expected: [719] },
  ])('finds short rests of $expected minutes for a sender who gets $cell', ({ cell, expected }) => {
    const [candidate] = findCandidates('swap', { MR: { [TUESDAY]: cell } });

    expect(candidate?.senderCheck.conflicts.map(({ minutes }) => minutes)).toEqual(expected);
  });

  test.each([
    { cell: '11:00-19:00', expected: [] },
    { cell: '11:00-19:01', expected: [719] },
  ])('finds short rests of $expected minutes for a colleague who works $cell the day before', ({ cell, expected }) => {
    const [candidate] = findCandidates('replacement', { MR: { [MONDAY]: cell, [TUESDAY]: 'RD' } });

    expect(candidate?.recipientConflicts.map(({ minutes }) => minutes)).toEqual(expected);
  });

  test('lists first the colleagues with whom both sides keep their rest', () => {
    const calendars = { AT: { [TUESDAY]: '14:00-22:00' }, MR: { [TUESDAY]: '09:00-17:00' } };

    expect(findInitials('swap', calendars)).toEqual(['MR', 'AT']);
  });
});
