import { resolveDay } from '../../../src/domain/resolve-days';
import { REST_ROTATION, type Rotation } from '../../../src/domain/rotation';
import {
  changeTimes,
  createChangeFormSchema,
  getInitialValues,
  toRotation,
} from '../../../src/features/day/change-form';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { createInputsWithDays, parseRotation } from '../../factories/calendar';

const DATE = '2026-03-10';

function createValues(cell: string, fields: Partial<Rotation> = {}) {
  return getInitialValues(resolveDay(createInputsWithDays({ [DATE]: parseRotation(cell, fields) }), DATE));
}

function listErrors(values: object) {
  const { error } = createChangeFormSchema().safeParse(values);
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

beforeAll(() => initializeI18n('en'));

test('an end time before the start time moves the end to the next day', () => {
  expect(changeTimes(createValues('15:00-23:00'), { endTime: '01:00' }).endsNextDay).toBe(true);
});

test('moving the start of a night shift past midnight puts the end on the same day', () => {
  expect(changeTimes(createValues('22:00-06:00'), { startTime: '02:00' }).endsNextDay).toBe(false);
});

test('a next-day end that the user set survives a change of time', () => {
  const values = createValues('07:00-08:00', { endsNextDay: true });

  expect(changeTimes(values, { endTime: '09:00' }).endsNextDay).toBe(true);
});

test('a rest day keeps none of the work fields', () => {
  expect(toRotation({ ...createValues('07:00-15:00'), isRestDay: true })).toEqual(REST_ROTATION);
});

test('the default spare code is not offered as the code of a shift', () => {
  expect(createValues('SPARE', { code: 'Spare' }).code).toBe('');
});

test.each([
  ['a shift across midnight', { startTime: '22:00', endTime: '06:00' }, []],
  ['a spare day', { startTime: null, endTime: null }, []],
  ['equal times on two days', { endTime: '07:00', endsNextDay: true }, []],
  ['equal times on one day', { endTime: '07:00' }, ['endTime: The end must come after the start']],
  ['a missing start', { startTime: null }, ['startTime: Choose the start time']],
  ['a missing end', { endTime: null }, ['endTime: Choose the end time']],
  ['a code of 21 characters', { code: 'A'.repeat(21) }, ['code: Use at most 20 characters']],
  ['a rest day with invalid work fields', { isRestDay: true, endTime: null }, []],
])('validation of %s', (_name, fields, expectedErrors) => {
  expect(listErrors({ ...createValues('07:00-15:00'), ...fields })).toEqual(expectedErrors);
});
