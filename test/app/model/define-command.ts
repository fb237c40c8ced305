import fc from 'fast-check';

import { expectAgreement } from './assertions';
import { getToday, type Model, shiftDate } from './reference-model';
import type { System } from './system';

/** Longer than the delay between a store change and the tasks that follow it. */
const SETTLING_TIME_MS = 1_000;

/** They include starts just after midnight, in the hour that daylight saving skips or repeats, and overnight shifts. */
export const CELLS = [
  '03:40-11:00',
  '07:00-15:00',
  '00:20-08:00',
  '01:30-09:00',
  '15:30-00:00',
  '22:00-06:00',
  'RD',
  'SPARE',
];

export const cell = fc.constantFrom(...CELLS);

/** Days from today. The range is small, so that commands often meet on one day. */
export const dayOffset = fc.integer({ min: -1, max: 5 });

/** `pickItem` reduces it to the length of a list. */
export const itemIndex = fc.nat(20);

export function getDate(model: Model, offset: number) {
  return shiftDate(getToday(model), offset);
}

/** Undefined for an empty list. */
export function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** After `run` has changed both the model and the system, the two must agree. */
export function defineCommand<Parameters>(
  name: string,
  arbitraries: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  run: (model: Model, system: System, parameters: Parameters) => Promise<unknown>,
): fc.Arbitrary<fc.AsyncCommand<Model, System>> {
  return fc.record(arbitraries).map((parameters) => ({
    check: () => true,
    async run(model, system) {
      await run(model, system, parameters as Parameters);
      await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
      await expectAgreement(model, system);
    },
    toString: () => `${name}(${JSON.stringify(parameters)})`,
  }));
}
