import fc from 'fast-check';

import { acceptOffer } from '../../../src/state/swap-actions';
import { createHoliday, parseRotation } from '../../factories/calendar';
import { queueOffer } from '../../support/swaps';
import { cell, dayOffset, defineCommand, getDate, itemIndex, pickItem } from './define-command';
import { getSwappableCell } from './reference-model';
import { getPhone, publishVersion, synchronize } from './system';

const kind = fc.constantFrom('swap', 'replacement');

export const DEPOT_COMMANDS = [
  defineCommand('offerDay', { dayOffset, kind }, async (model, system, { dayOffset, kind }) => {
    const date = getDate(model, dayOffset);
    if (getSwappableCell(model.personal, date) === null) return;
    await queueOffer(getPhone(system).account, { date, kind });
    await synchronize(model, system);
  }),

  defineCommand('acceptAsColleague', { itemIndex, cell }, async (_, { server, user, colleague }, parameters) => {
    const openOffers = server.swaps.offers.filter(({ sender, status }) => sender === user && status === 'open');
    const offer = pickItem(openOffers, parameters.itemIndex);
    if (offer !== undefined) server.swaps.acceptOffer(offer, colleague, parseRotation(parameters.cell));
  }),

  defineCommand('queueAcceptance', { dayOffset, cell, kind }, async (model, system, { dayOffset, cell, kind }) => {
    const date = getDate(model, dayOffset);
    if (getSwappableCell(model.personal, date) === null) return;
    const senderRotation = parseRotation(cell);
    const offer = system.server.swaps.addOffer({ sender: system.colleague, date, kind, senderRotation });
    await acceptOffer(getPhone(system).account, offer);
  }),

  defineCommand('addHolidayOnAnotherPhone', { dayOffset }, async (model, { server, user }, { dayOffset }) => {
    const holiday = createHoliday({ startDate: getDate(model, dayOffset) });
    model.server.holidays.push(holiday);
    server.holidays.setPlan(user.id, [...server.holidays.getPlan(user.id), holiday]);
  }),

  defineCommand(
    'publishVersion',
    { dayOffset, cells: fc.array(cell, { minLength: 14, maxLength: 14 }) },
    async (model, system, { dayOffset, cells }) => {
      const version = { validFrom: getDate(model, dayOffset), cells };
      model.server.versions.push(version);
      publishVersion(system, version);
    },
  ),
];
