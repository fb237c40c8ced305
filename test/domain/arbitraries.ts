import fc from 'fast-check';

import { addDays, toClockTime } from '../../src/domain/dates';
import { REST_ROTATION } from '../../src/domain/rotation';
import {
  createAbsence,
  createAssignment,
  createCalendarInputs,
  createHoliday,
  createOverride,
  createRotation,
  createScheduleVersion,
  createTemplates,
  parseRotation,
} from '../factories/calendar';
import { createAllowance, createPayRules } from '../factories/pay';

export const PROPERTY_OPTIONS = { seed: 20260302, numRuns: 60 };

export const timeZoneArbitrary = fc.constantFrom(
  'Europe/Lisbon',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
);

/** A date in 2026. */
export const dateArbitrary = fc.nat(364).map((dayOffset) => addDays('2026-01-01', dayOffset));

export const clockTimeArbitrary = fc.nat(1439).map(toClockTime);

export const timedRotationArbitrary = fc
  .tuple(clockTimeArbitrary, clockTimeArbitrary, fc.constantFrom('headquarters', 'away', 'none'))
  .map(([startTime, endTime, restType]) =>
    createRotation({ startTime, endTime, restType, endsNextDay: endTime <= startTime }),
  );

export const rotationArbitrary = fc.oneof(
  { weight: 4, arbitrary: timedRotationArbitrary },
  { weight: 2, arbitrary: fc.constant(REST_ROTATION) },
  { weight: 1, arbitrary: fc.constant(parseRotation('SPARE')) },
);

/** A 2-week schedule. */
export const scheduleVersionArbitrary = fc.array(rotationArbitrary, { minLength: 14, maxLength: 14 }).map((rotations) =>
  createScheduleVersion({
    weekCount: 2,
    templates: createTemplates(2, (weekIndex, weekday) => rotations[weekIndex * 7 + weekday - 1] ?? REST_ROTATION),
  }),
);

const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(10))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));

const absenceArbitrary = fc.oneof(
  rangeArbitrary.map(createAbsence),
  fc.record({ startDate: dateArbitrary, minutes: fc.integer({ min: 1, max: 900 }) }).map(createAbsence),
);

const holidayArbitrary = fc
  .tuple(rangeArbitrary, fc.constantFrom('planned', 'confirmed'))
  .map(([range, status]) => createHoliday({ ...range, status }));

export const calendarInputsArbitrary = fc
  .record({
    timeZone: timeZoneArbitrary,
    assignments: fc.tuple(fc.record({ anchorDate: dateArbitrary, anchorWeekIndex: fc.nat(1) }).map(createAssignment)),
    scheduleVersions: fc.tuple(scheduleVersionArbitrary),
    overrides: fc.array(fc.record({ date: dateArbitrary, rotation: rotationArbitrary }).map(createOverride)),
    absences: fc.array(absenceArbitrary),
    holidays: fc.array(holidayArbitrary),
  })
  .map(createCalendarInputs);

export const payRulesArbitrary = fc
  .record({
    nightStart: clockTimeArbitrary,
    nightEnd: clockTimeArbitrary,
    dailyMinutes: fc.nat(720),
    withholdingBasisPoints: fc.nat(5000),
    allowances: fc.tuple(fc.nat(3000).map((rate) => createAllowance({ rate, unit: 'night-hour', isTaxable: true }))),
  })
  .map(createPayRules);
