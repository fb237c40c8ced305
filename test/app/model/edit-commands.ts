import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Account } from '../../../src/state/account';
import { deleteAbsence, saveAbsence } from '../../../src/state/absence-actions';
import { updateAlarmSetting } from '../../../src/state/alarm-actions';
import { deleteHoliday, saveHoliday } from '../../../src/state/holiday-actions';
import { deleteOverride, saveOverride } from '../../../src/state/override-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { resolveSwapConflict } from '../../../src/state/swap-actions';
import { createAbsence, createHoliday } from '../../factories/calendar';
import { createCellOverride } from '../../factories/shifts';
import { cell, dayOffset, defineCommand, getDate, itemIndex, pickItem } from './define-command';
import { applyHolidayEdits, type HolidayEdit, type Model, setOverride } from './reference-model';
import { getPhone, restart } from './system';

const leadMinutes = fc.constantFrom(0, 30, 60, 240);
const extraDayCount = fc.nat(3);
const isRare = fc.constantFrom(false, false, false, true);

/** With `isKilled`, the process ends right after the write, before any task has reacted to it. */
function defineEdit<Parameters>(
  name: string,
  arbitraries: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  edit: (model: Model, account: Account, parameters: Parameters) => Promise<unknown>,
) {
  return defineCommand(
    name,
    { fields: fc.record(arbitraries), isKilled: isRare },
    async (model, system, parameters) => {
      await edit(model, getPhone(system).account, parameters.fields as Parameters);
      if (parameters.isKilled) await restart(model, system);
    },
  );
}

function queueHolidayEdit(model: Model, edit: HolidayEdit) {
  model.queuedHolidayEdits.push(edit);
  model.personal.holidays = applyHolidayEdits(model.personal.holidays, [edit]);
}

export const EDIT_COMMANDS = [
  defineEdit('recordChange', { dayOffset, cell }, (model, account, { dayOffset, cell }) => {
    const date = getDate(model, dayOffset);
    setOverride(model.personal, date, cell);
    return saveOverride(account, createCellOverride(date, cell));
  }),

  defineEdit('restorePlan', { dayOffset }, (model, account, { dayOffset }) => {
    const date = getDate(model, dayOffset);
    setOverride(model.personal, date, null);
    return deleteOverride(account, date);
  }),

  defineEdit(
    'addAbsence',
    { dayOffset, extraDayCount, minutes: fc.constantFrom(null, 90, 400) },
    (model, account, { dayOffset, extraDayCount, minutes }) => {
      const endDate = getDate(model, dayOffset + (minutes === null ? extraDayCount : 0));
      const absence = createAbsence({ id: randomUUID(), startDate: getDate(model, dayOffset), endDate, minutes });
      model.personal.absences.push(absence);
      return saveAbsence(account, absence);
    },
  ),

  defineEdit('deleteAbsence', { itemIndex }, async ({ personal }, account, { itemIndex }) => {
    const absence = pickItem(personal.absences, itemIndex);
    if (absence === undefined) return;
    personal.absences = personal.absences.filter((other) => other !== absence);
    await deleteAbsence(account, absence.id);
  }),

  defineEdit(
    'addHoliday',
    { dayOffset, extraDayCount, status: fc.constantFrom('confirmed', 'planned') },
    (model, account, { dayOffset, extraDayCount, status }) => {
      const endDate = getDate(model, dayOffset + extraDayCount);
      const holiday = createHoliday({ startDate: getDate(model, dayOffset), endDate, status });
      queueHolidayEdit(model, { id: holiday.id, holiday });
      return saveHoliday(account, holiday, null);
    },
  ),

  defineEdit('deleteHoliday', { itemIndex }, async (model, account, { itemIndex }) => {
    const id = pickItem(model.personal.holidays, itemIndex)?.id;
    if (id === undefined) return;
    queueHolidayEdit(model, { id, holiday: null });
    await deleteHoliday(
      account,
      account.store.getState().holidays.find((holiday) => holiday.id === id)!,
    );
  }),

  defineEdit('setDefaultLead', { leadMinutes }, ({ personal }, account, { leadMinutes }) => {
    personal.defaultLeadMinutes = leadMinutes;
    return updateSettings(account, { defaultLeadMinutes: leadMinutes });
  }),

  defineEdit(
    'setDayAlarm',
    { dayOffset, isEnabled: fc.boolean(), leadMinutes: fc.option(leadMinutes) },
    (model, account, { dayOffset, ...setting }) => {
      const date = getDate(model, dayOffset);
      model.personal.alarmSettings[date] = setting;
      return updateAlarmSetting(account, date, setting);
    },
  ),

  defineEdit(
    'resolveSwapConflict',
    { itemIndex, choice: fc.constantFrom('swap', 'edit') },
    async ({ personal }, account, { itemIndex, choice }) => {
      const date = pickItem(Object.keys(personal.swapConflicts), itemIndex);
      if (date === undefined) return;
      if (choice === 'swap') setOverride(personal, date, personal.swapConflicts[date]!);
      delete personal.swapConflicts[date];
      await resolveSwapConflict(account, account.store.getState().swapConflictsByDate.get(date)!, choice);
    },
  ),
];
