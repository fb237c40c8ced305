import { addDays } from '../../src/domain/dates';
import { checkDay } from '../../src/domain/day-checks';
import {
  DEFAULT_WORKING_TIME_LIMITS,
  findWorkingTimePreset,
  WORKING_TIME_PRESETS,
  type WorkingTimeLimits,
} from '../../src/domain/working-time-limits';
import { createInputsWithDays } from '../factories/calendar';

const FIRST_DATE = '2026-01-05';

/** `cells` are consecutive days from 5 January. */
function findViolations(cells: string[], limits: Partial<WorkingTimeLimits>, date = FIRST_DATE) {
  const inputs = createInputsWithDays(
    Object.fromEntries(cells.map((cell, index) => [addDays(FIRST_DATE, index), cell])),
  );
  return checkDay(inputs, date, { ...DEFAULT_WORKING_TIME_LIMITS, ...limits }).violations;
}

function repeatCell(cell: string, count: number) {
  return Array.from({ length: count }, () => cell);
}

test('the default limits report nothing for 20 long days', () => {
  expect(findViolations(repeatCell('06:00-20:00', 20), {})).toEqual([]);
});

describe('shift length of 12 h', () => {
  const limits = { maxShiftMinutes: 720 };

  test('passes at the limit', () => {
    expect(findViolations(['06:00-18:00'], limits)).toEqual([]);
  });

  test('is violated by one more minute', () => {
    expect(findViolations(['06:00-18:01'], limits)).toEqual([
      { kind: 'shift-length', unit: 'minutes', dates: [FIRST_DATE], figure: 721, limit: 720 },
    ]);
  });
});

describe('72 h in 7 days', () => {
  const limits = { maxMinutesInSevenDays: 4320 };

  test('passes at the limit', () => {
    expect(findViolations(repeatCell('06:00-18:00', 6), limits)).toEqual([]);
  });

  test('is violated by one more minute', () => {
    expect(findViolations([...repeatCell('06:00-18:00', 6), '06:00-06:01'], limits)).toMatchObject([
      { kind: 'seven-day-total', figure: 4321, limit: 4320 },
    ]);
  });

  test('counts only the part of a shift inside the 168 hours', () => {
    expect(findViolations([...repeatCell('06:00-18:00', 6), 'RD', '05:00-13:00'], limits)).toMatchObject([
      { figure: 4380 },
    ]);
  });

  test('reports only the largest total that includes a day', () => {
    const cells = [...repeatCell('06:00-18:00', 7), '06:00-20:00'];

    expect(findViolations(cells, limits, '2026-01-08')).toMatchObject([{ figure: 5160 }]);
  });
});

describe('13 consecutive working days', () => {
  const limits = { maxConsecutiveWorkDays: 13 };

  test('passes at the limit', () => {
    expect(findViolations([...repeatCell('06:00-14:00', 13), 'RD', '06:00-14:00'], limits)).toEqual([]);
  });

  test.each(['06:00-14:00', 'SPARE'])('is violated by one more day of %s', (cell) => {
    expect(findViolations([...repeatCell('06:00-14:00', 13), cell], limits)).toMatchObject([
      { kind: 'consecutive-days', figure: 14, limit: 13 },
    ]);
  });
});

describe('3 consecutive nights', () => {
  const limits = { maxConsecutiveNights: 3 };

  test('passes at the limit', () => {
    expect(findViolations([...repeatCell('22:00-06:00', 3), '18:00-02:00'], limits)).toEqual([]);
  });

  test.each(['22:00-06:00', '19:00-07:00'])('is violated by one more night of %s', (cell) => {
    expect(findViolations([...repeatCell('22:00-06:00', 3), cell], limits)).toMatchObject([
      { kind: 'consecutive-nights', figure: 4, limit: 3 },
    ]);
  });

  test('counts a start after midnight as the night of the previous day', () => {
    expect(findViolations([...repeatCell('22:00-06:00', 3), 'RD', '00:30-08:00'], limits)).toMatchObject([
      { figure: 4 },
    ]);
  });
});

describe('weekly rest of 36 h', () => {
  const limits = { minWeeklyRestMinutes: 2160 };

  test('passes at the limit', () => {
    expect(findViolations([...repeatCell('06:00-18:00', 6), 'RD', '06:00-14:00'], limits)).toEqual([]);
  });

  test('is violated by one minute less', () => {
    expect(findViolations([...repeatCell('06:00-18:01', 6), 'RD', '06:00-14:00'], limits)).toMatchObject([
      { kind: 'weekly-rest', figure: 2159, limit: 2160 },
    ]);
  });

  test('is violated by seven working days before a long rest', () => {
    expect(findViolations(repeatCell('06:00-14:00', 7), limits)).toMatchObject([{ kind: 'weekly-rest', figure: 960 }]);
  });
});

describe('presets', () => {
  test('limits equal to a preset are recognised', () => {
    const limits = {
      ...DEFAULT_WORKING_TIME_LIMITS,
      maxShiftMinutes: 720,
      maxMinutesInSevenDays: 4320,
      maxConsecutiveWorkDays: 13,
    };

    expect(findWorkingTimePreset(limits)).toBe('uk-rail');
  });

  test('an edited preset is no preset', () => {
    expect(findWorkingTimePreset({ ...WORKING_TIME_PRESETS['eu-cross-border'], maxConsecutiveNights: 4 })).toBeNull();
  });
});
