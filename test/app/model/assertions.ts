import { getRangeFrom } from '../../../src/domain/dates';
import { resolveDays } from '../../../src/domain/resolve-days';
import { calculateYearTotals } from '../../../src/domain/totals';
import { selectCalendarInputs } from '../../../src/state/selectors';
import { createTotalsInputs } from '../../factories/pay';
import { listPendingOfKind } from '../../support/notifications';
import {
  getDay,
  getScheduledCell,
  getToday,
  listAlarms,
  listDatesFrom,
  type Model,
  shiftDate,
  sumFigures,
} from './reference-model';
import { formatCell, getPhone, PENDING_LIMIT, type System } from './system';

const WIDGET_HEADLINES = { spare: 'Spare', rest: 'Rest', holiday: 'Leave', absence: 'Absence' };
const DATES_OF_2026 = listDatesFrom('2026-01-01', 365);

export async function expectAgreement(model: Model, system: System) {
  expectCalendar(model, system);
  expectSwapConflicts(model, system);
  await expectAlarms(model, system);
  expectWidgets(model, system);
  expectTotals(model, system);
}

function getState(system: System) {
  return getPhone(system).account.store.getState();
}

function expectCalendar(model: Model, system: System) {
  const days = resolveDays(selectCalendarInputs(getState(system)), getRangeFrom(shiftDate(getToday(model), -7), 35));
  expect(days).toMatchObject(days.map(({ date }) => ({ date, actual: getDay(model.personal, date) })));
}

function expectSwapConflicts(model: Model, system: System) {
  const conflicts = [...getState(system).swapConflictsByDate].map(([date, { rotation }]) => [
    date,
    formatCell(rotation),
  ]);
  expect(Object.fromEntries(conflicts)).toEqual(model.personal.swapConflicts);
}

/** The reminder to open the app takes one slot. */
async function expectAlarms(model: Model, { platform }: System) {
  const alarms = (await listPendingOfKind(platform, 'alarm')).map(({ date, fireAt }) => ({ date, fireAt }));
  expect(alarms).toEqual(listAlarms(model).slice(0, PENDING_LIMIT - 1));
}

function expectWidgets(model: Model, { platform }: System) {
  const [today, tomorrow] = listDatesFrom(getToday(model), 2).map((date) => {
    const { kind } = getDay(model.personal, date);
    const headline = kind === 'shift' ? getScheduledCell(model.personal, date).slice(0, 5) : WIDGET_HEADLINES[kind];
    return { headline, url: `turnout://day/${date}` };
  });
  expect(platform.widgetUpdater.getCurrentEntry()).toMatchObject({ today, tomorrow });
}

function expectTotals(model: Model, system: System) {
  const inputs = createTotalsInputs({ calendar: selectCalendarInputs(getState(system)) });
  const today = getToday(model);
  const elapsedDates = DATES_OF_2026.filter((date) => {
    const day = getDay(model.personal, date);
    return day.kind === 'shift' ? day.endAt <= model.now : date <= today;
  });
  const { planned, soFar } = calculateYearTotals(inputs, 2026, model.now);
  expect(planned.figures).toMatchObject(sumFigures(model.personal, DATES_OF_2026));
  expect(soFar.figures).toMatchObject(sumFigures(model.personal, elapsedDates));
}
