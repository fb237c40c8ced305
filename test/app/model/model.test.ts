import fc from 'fast-check';

import { stopRuntime } from '../../support/open-test-account';
import { CELLS } from './define-command';
import { DEPOT_COMMANDS } from './depot-commands';
import { EDIT_COMMANDS } from './edit-commands';
import { PHONE_COMMANDS } from './phone-commands';
import type { Model } from './reference-model';
import { createSystem } from './system';

// For a longer search: TURNOUT_MODEL_RUNS=500 TURNOUT_MODEL_SEED=7 npx jest test/app/model
// The variables are destructured because Babel inlines `process.env.NAME`, and Jest caches the result.
const { TURNOUT_MODEL_RUNS = 6, TURNOUT_MODEL_SEED = 2026 } = process.env;
const RUN_COUNT = Number(TURNOUT_MODEL_RUNS);
const SEED = Number(TURNOUT_MODEL_SEED);
const TIMEOUT_PER_RUN_MS = 30_000;

/** A few days before each clock change, and before the end of the year. */
const startInstant = fc.constantFrom('2026-03-26T05:10Z', '2026-10-22T22:40Z', '2026-12-29T12:00Z');

const commands = fc.commands([...EDIT_COMMANDS, ...DEPOT_COMMANDS, ...PHONE_COMMANDS], {
  maxCommands: 60,
  size: 'max',
});

function createModel(instant: string): Model {
  const version = { validFrom: '2026-01-01', cells: [...CELLS, ...CELLS.slice(1, 7)] };
  return {
    now: Date.parse(instant),
    isOnline: true,
    personal: {
      versions: [version],
      overrides: {},
      swapConflicts: {},
      appliedSwapCount: 0,
      absences: [],
      holidays: [],
      defaultLeadMinutes: 60,
      alarmSettings: {},
    },
    backups: [],
    queuedHolidayEdits: [],
    server: { versions: [version], holidays: [] },
  };
}

beforeAll(
  () =>
    void jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date', 'performance', 'hrtime'],
    }),
);

test(
  'calendar, alarms, widgets and totals agree with the reference model after every command',
  async () => {
    const property = fc.asyncProperty(startInstant, commands, async (instant, sequence) => {
      const model = createModel(instant);
      const system = await createSystem(model);
      try {
        await fc.asyncModelRun(() => ({ model, real: system }), sequence);
      } finally {
        await stopRuntime(system.runtime);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
